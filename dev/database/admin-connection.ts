import { StartupError } from "@cloche/server/config";
import pg from "pg";
import { replaceDatabaseName } from "./database-url";

const INSUFFICIENT_PRIVILEGE = "42501";
const URL_EXAMPLE = "DATABASE_URL=postgres://user:password@localhost:5432/cloche_dev";

function describeConnectionFailure(client: pg.Client, error: unknown): string {
  // Without a password, the driver itself abandons the SCRAM exchange.
  const isLoginRefused =
    error instanceof pg.DatabaseError
      ? error.code?.startsWith("28")
      : error instanceof Error && error.message.startsWith("SASL");
  if (isLoginRefused) {
    return `PostgreSQL refused the login of role "${client.user}": set ${URL_EXAMPLE}, or run \`sudo -u postgres createuser --createdb ${client.user}\`.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL refused the connection (${error.message}): fix that, or set ${URL_EXAMPLE} to another server.`;
  }
  return `No PostgreSQL server answers at ${client.host}:${client.port}: start one, or set ${URL_EXAMPLE}.`;
}

/**
 * Runs `operation` on the `postgres` database of the server at `databaseUrl`, to create or drop
 * databases. Rejects with a one-line fix when the server is unusable.
 */
export async function runAsAdmin<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw new StartupError(describeConnectionFailure(client, error));
    });
    return await operation(client);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new StartupError(
        `PostgreSQL role "${client.user}" cannot create databases: as a superuser, run \`ALTER ROLE "${client.user}" CREATEDB;\`.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const result = await client.query("select from pg_database where datname = $1", [databaseName]);
  return result.rowCount === 1;
}
