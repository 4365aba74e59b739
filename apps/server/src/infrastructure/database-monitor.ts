import { Socket } from "node:net";
import pg from "pg";

export const CHECK_INTERVAL_MS = 1000;

/** Checks are counted instead of time, so that a blocked event loop is not taken for an outage. */
export const MAX_UNANSWERED_CHECK_COUNT = 4;

/**
 * Tells a network that drops packets from a slow query. While a pool waits and receives nothing,
 * each check opens a new connection as a probe. If PostgreSQL answers none of them either, the
 * pool's queries fail at once, until a probe is answered.
 */
export class DatabaseMonitor {
  readonly #probeConfig: pg.ClientConfig;
  /** The pool's sockets, each with its `bytesRead` at the last check. */
  readonly #byteCountBySocket = new Map<Socket, number>();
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

  /** Runs until `pool` has ended. */
  watchPool(pool: pg.Pool): void {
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
    if (this.#countNewBytes() > 0 || !isWaiting) {
      this.#unansweredCheckCount = 0;
      return;
    }
    this.#unansweredCheckCount++;
    if (this.#isUnreachable()) this.#destroySockets();
    void this.#sendProbe();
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
    // An unhandled "error" event ends the process.
    const client = new pg.Client(this.#probeConfig).on("error", () => undefined);
    // A refusal by PostgreSQL itself, such as "too many connections", is an answer too.
    const isAnswered = await client.connect().then(
      () => true,
      (error: unknown) => error instanceof pg.DatabaseError,
    );
    if (isAnswered) this.#unansweredCheckCount = 0;
    await client.end();
  }

  #destroySockets(): void {
    const error = new Error("PostgreSQL answers neither queries nor new connections");
    for (const socket of this.#byteCountBySocket.keys()) socket.destroy(error);
  }
}
