import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import pg from "pg";

/** `silent` drops every byte, as a broken network does. `resetting` closes every connection. */
type ProxyState = "forwarding" | "silent" | "resetting";

/** A TCP proxy on 127.0.0.1 in front of the PostgreSQL server of `databaseUrl`. */
export class DatabaseProxy {
  readonly #databaseUrl: string;
  readonly #clientSockets = new Set<Socket>();
  readonly #server = createServer({ noDelay: true }, (socket) => this.#handleConnection(socket));
  #state: ProxyState = "forwarding";

  constructor(databaseUrl: string) {
    this.#databaseUrl = databaseUrl;
  }

  /** Resolves to the URL of the same database through the proxy. */
  async startListening(): Promise<string> {
    await once(this.#server.listen(0, "127.0.0.1"), "listening");
    const url = new URL(this.#databaseUrl);
    url.host = `127.0.0.1:${(this.#server.address() as AddressInfo).port}`;
    url.searchParams.delete("host");
    return url.href;
  }

  setState(state: ProxyState): void {
    this.#state = state;
    if (state === "resetting") for (const socket of this.#clientSockets) socket.destroy();
  }

  close(): void {
    this.setState("resetting");
    this.#server.close();
  }

  #handleConnection(clientSocket: Socket): void {
    if (this.#state === "resetting") {
      clientSocket.resetAndDestroy();
      return;
    }
    const { host, port } = new pg.Client(this.#databaseUrl);
    const serverSocket = host.startsWith("/")
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect({ host, port, noDelay: true });
    this.#clientSockets.add(clientSocket);
    clientSocket.on("close", () => this.#clientSockets.delete(clientSocket));
    this.#forwardBytes(clientSocket, serverSocket);
    this.#forwardBytes(serverSocket, clientSocket);
  }

  #forwardBytes(source: Socket, destination: Socket): void {
    source.on("data", (bytes) => this.#state === "forwarding" && destination.write(bytes));
    source.on("error", () => destination.destroy());
    source.on("close", () => destination.destroy());
  }
}
