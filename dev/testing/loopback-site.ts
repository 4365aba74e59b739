import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

/** A response body, or a function that writes the response. */
export type SiteResource = string | Uint8Array | ((response: ServerResponse) => void);

export interface LoopbackSite {
  url: string;
  port: number;
  /** The path and query of every request so far. */
  requestedPaths: string[];
  getConnectionCount(): number;
  close(): void;
}

/** Serves `resourcesByPath` on a free port of 127.0.0.1, as a restaurant's web site to import from. */
export async function startLoopbackSite(
  resourcesByPath: Record<string, SiteResource>,
): Promise<LoopbackSite> {
  const requestedPaths: string[] = [];
  const server = createServer(({ url = "" }, response) => {
    requestedPaths.push(url);
    const resource = resourcesByPath[url];
    if (typeof resource === "function") resource(response);
    else response.writeHead(resource === undefined ? 404 : 200).end(resource);
  });
  let connectionCount = 0;
  server.on("connection", () => connectionCount++);
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    requestedPaths,
    getConnectionCount: () => connectionCount,
    close: () => server.close().closeAllConnections(),
  };
}
