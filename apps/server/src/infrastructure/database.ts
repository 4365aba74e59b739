import type { Socket } from "node:net";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import { DatabaseMonitor } from "./database-monitor";
import type { Logger } from "./logger";
import { ServiceUnavailableError } from "./service-unavailable.error";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** What a repository function takes: the pool, or an open transaction. */
export type Queryable = NodePgDatabase;

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
/** Releases the row locks of a process that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** SQLSTATE classes: connection, login, catalog, resources, object state, intervention, I/O. */
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|55|57|58)/;

export function connectDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  };
  const monitor = new DatabaseMonitor(config);
  const pool = new pg.Pool({
    ...config,
    stream: (): Socket => monitor.createSocket(),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits this hook.
    onConnect: (client): Promise<void> => monitor.identifyServer(client),
    max: poolSize,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  monitor.watchPool(pool);
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, "Database connection lost");
  };
  // An unhandled "error" event ends the process. The pool listens on idle clients only.
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) => client.off("error", logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Closing the connection rolls back too, and does not wait for a server that has gone silent. */
async function abandonTransaction(client: pg.PoolClient, error: unknown): Promise<void> {
  if (isDatabaseUnavailable(error)) return client.release(true);
  const [rollback] = await Promise.allSettled([client.query("rollback")]);
  client.release(rollback.status === "rejected");
}

/** Unlike Drizzle's `transaction`, this exposes the client, which the queue needs to enqueue on. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
  mode: "read write" | "isolation level repeatable read read only" = "read write",
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ServiceUnavailableError("The database", cause);
  });
  const transaction = drizzle(client, DRIZZLE_OPTIONS);
  try {
    await transaction.execute(`begin ${mode}`);
    const result = await operation(transaction);
    await transaction.execute("commit");
    client.release();
    return result;
  } catch (error) {
    await abandonTransaction(client, error);
    throw error;
  }
}

/** Runs several reads against one consistent state of the database. */
export function readConsistently<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, operation, "isolation level repeatable read read only");
}

export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** A failed query without a SQLSTATE got no answer from PostgreSQL. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const sqlState = getSqlState(error);
  return sqlState ? UNAVAILABLE_SQL_STATE.test(sqlState) : error instanceof DrizzleQueryError;
}

/** For a statement that always returns a row, such as `insert ... returning` or `count`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected 1 row, received 0");
  return row;
}
