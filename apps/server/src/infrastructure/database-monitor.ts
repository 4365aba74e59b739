import { Socket } from "node:net";
import pg from "pg";

export const CHECK_INTERVAL_MS = 1000;

/** Checks are counted instead of time, so that a blocked event loop is not taken for an outage. */
export const MAX_UNANSWERED_CHECK_COUNT = 4;

/** Differs between two servers, and after a restart. */
async function readServerStartTime(client: pg.ClientBase): Promise<string | undefined> {
  const { rows } = await client.query<{ seconds: string }>(
    "select extract(epoch from pg_postmaster_start_time()) as seconds",
  );
  return rows[0]?.seconds;
}

/**
 * Tells a network that drops packets from a slow query. While a pool waits and receives nothing,
 * each check opens a new connection as a probe. If PostgreSQL answers none of them either, the
 * pool's queries fail at once, until a probe is answered. If another server answers, there has been
 * a failover, and the queries that still wait for the previous server fail.
 */
export class DatabaseMonitor {
  readonly #probeConfig: pg.ClientConfig;
  /** The pool's sockets, each with its `bytesRead` at the last check. */
  readonly #byteCountBySocket = new Map<Socket, number>();
  /** The clients in use, each with the number of checks since it left the pool. */
  readonly #checkCountByClient = new Map<pg.PoolClient, number>();
  readonly #serverStartTimeByClient = new WeakMap<pg.ClientBase, string | undefined>();
  #unansweredCheckCount = 0;

  constructor(probeConfig: pg.ClientConfig) {
    this.#probeConfig = probeConfig;
  }

  /** For the pool's `stream` option. */
  createSocket(): Socket {
    const socket = new Socket();
    this.#byteCountBySocket.set(socket, 0);
    socket.once("close", () => this.#byteCountBySocket.delete(socket));
    // The pool calls `connect` in this tick, which would reopen a socket that is destroyed now.
    if (this.#isUnreachable()) process.nextTick(() => this.#destroySockets());
    return socket;
  }

  /** For the pool's `onConnect` option. */
  async identifyServer(client: pg.ClientBase): Promise<void> {
    this.#serverStartTimeByClient.set(client, await readServerStartTime(client));
  }

  /** Runs until `pool` has ended. */
  watchPool(pool: pg.Pool): void {
    pool.on("acquire", (client) => this.#checkCountByClient.set(client, 0));
    pool.on("release", (_error, client) => this.#checkCountByClient.delete(client));
    const timer = setInterval(() => {
      if (pool.ended) clearInterval(timer);
      else this.#checkPool(pool);
    }, CHECK_INTERVAL_MS).unref();
  }

  #isUnreachable(): boolean {
    return this.#unansweredCheckCount >= MAX_UNANSWERED_CHECK_COUNT;
  }

  #checkPool(pool: pg.Pool): void {
    const isWaiting = pool.totalCount > pool.idleCount || this.#isUnreachable();
    const isSilent = this.#countNewBytes() === 0 && isWaiting;
    this.#unansweredCheckCount = isSilent ? this.#unansweredCheckCount + 1 : 0;
    if (this.#isUnreachable()) this.#destroySockets();

    for (const [client, checkCount] of this.#checkCountByClient) {
      this.#checkCountByClient.set(client, checkCount + 1);
    }
    if (isSilent || this.#listSlowClients().length > 0) void this.#sendProbe();
  }

  #listSlowClients(): pg.PoolClient[] {
    return [...this.#checkCountByClient]
      .filter(([, checkCount]) => checkCount >= MAX_UNANSWERED_CHECK_COUNT)
      .map(([client]) => client);
  }

  #countNewBytes(): number {
    let newByteCount = 0;
    for (const [socket, byteCount] of this.#byteCountBySocket) {
      newByteCount += socket.bytesRead - byteCount;
      this.#byteCountBySocket.set(socket, socket.bytesRead);
    }
    return newByteCount;
  }

  async #sendProbe(): Promise<void> {
    // Any byte is an answer. A busy server may refuse the login or take long over it, and hashing
    // the password waits for this process's thread pool.
    const socket = new Socket().once("data", () => {
      this.#unansweredCheckCount = 0;
    });
    const probe = new pg.Client({ ...this.#probeConfig, stream: (): Socket => socket });
    // An unhandled "error" event ends the process.
    probe.on("error", () => undefined);
    const serverStartTime = await probe
      .connect()
      .then(() => readServerStartTime(probe))
      .catch(() => undefined);
    if (serverStartTime) this.#endStaleClients(serverStartTime);
    await probe.end();
  }

  #endStaleClients(serverStartTime: string): void {
    for (const client of this.#listSlowClients()) {
      if (this.#serverStartTimeByClient.get(client) !== serverStartTime) void client.end();
    }
  }

  #destroySockets(): void {
    const error = new Error("PostgreSQL answers neither queries nor new connections");
    for (const socket of this.#byteCountBySocket.keys()) socket.destroy(error);
  }
}
