import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

const BUCKET = "cloche";
const ACCESS_KEY_ID = "fake-access-key";

/** The four S3 operations that Cloche uses, on 127.0.0.1. It does not verify signatures. */
export class FakeS3Server {
  readonly objects = new Map<string, Buffer>();
  /** `failing` answers 500, and `unresponsive` never answers. */
  state: "available" | "failing" | "unresponsive" = "available";
  readonly #server = createServer((request, response) => {
    buffer(request).then(
      (body) => this.#handleRequest(request, body, response),
      () => response.destroy(),
    );
  });

  /** Resolves to the settings that name this server. */
  async startListening(): Promise<Record<string, string>> {
    await once(this.#server.listen(0, "127.0.0.1"), "listening");
    return {
      S3_ENDPOINT: `http://127.0.0.1:${(this.#server.address() as AddressInfo).port}`,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: "fake-secret-key",
    };
  }

  close(): void {
    this.#server.close().closeAllConnections();
  }

  #handleRequest(request: IncomingMessage, body: Buffer, response: ServerResponse): unknown {
    const sendError = (status: number, code: string): unknown =>
      response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
    const { pathname, searchParams } = new URL(request.url ?? "", "http://127.0.0.1");
    const [, bucket, ...segments] = pathname.split("/");
    const key = segments.join("/");

    if (this.state === "unresponsive") return undefined;
    if (this.state === "failing") return sendError(500, "InternalError");
    if (!request.headers.authorization?.includes(`Credential=${ACCESS_KEY_ID}/`)) {
      return sendError(403, "InvalidAccessKeyId");
    }
    if (bucket !== BUCKET) return sendError(404, "NoSuchBucket");
    if (key === "") return response.end(this.#listObjects(searchParams.get("prefix") ?? ""));
    if (request.method === "GET") {
      const object = this.objects.get(key);
      return object ? response.end(object) : sendError(404, "NoSuchKey");
    }
    if (request.method === "PUT") this.objects.set(key, body);
    else this.objects.delete(key);
    return response.end();
  }

  #listObjects(prefix: string): string {
    const entries = [...this.objects.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => `<Contents><Key>${key}</Key></Contents>`);
    return `<ListBucketResult><Name>${BUCKET}</Name>${entries.join("")}</ListBucketResult>`;
  }
}
