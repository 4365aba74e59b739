import { hash } from "node:crypto";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { StartupError } from "./config";
import { getSqlState } from "./infrastructure/database";
import { installQueues } from "./infrastructure/queue";
import { QUEUES } from "./registry";

/** The same relative path from src/ and from dist/. */
const MIGRATION_CONFIG = { migrationsFolder: join(import.meta.dirname, "../migrations") };

const ADVICE_BY_SQL_STATE: Partial<Record<string, string>> = {
  "25006": "it is read-only, so name the primary server",
  "42501": "its role must own the database",
};

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    // The constructor parses the URL, and reads the certificate files that it names.
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 15_000,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const advice = code === "ERR_INVALID_URL" ? "; percent-encode its password" : "";
    throw new StartupError(`Cannot connect to DATABASE_URL: ${message || code}${advice}`);
  }
}

/** Applies pending migrations and creates missing queues. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('cloche_migrations'))");
    await migrate(drizzle(client), MIGRATION_CONFIG);
    await installQueues(client, QUEUES);
  } catch (error) {
    const advice = ADVICE_BY_SQL_STATE[getSqlState(error) ?? ""];
    throw advice ? new StartupError(`Cannot migrate DATABASE_URL: ${advice}`) : error;
  } finally {
    await client.end();
  }
}

/** Changes whenever `migrateDatabase` would produce another schema. */
export function getMigrationsHash(): string {
  const migrations = readMigrationFiles(MIGRATION_CONFIG);
  return hash("sha256", JSON.stringify([migrations, QUEUES.map(({ name }) => name)]));
}
