import { hash } from "node:crypto";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { StartupError } from "./config";
import { installQueues } from "./infrastructure/queue";
import { QUEUES } from "./registry";

/** The same relative path from src/ and from dist/. */
const MIGRATION_CONFIG = { migrationsFolder: join(import.meta.dirname, "../migrations") };

/** Applies pending migrations and creates missing queues. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
    });
    await client.query("select pg_advisory_lock(hashtext('cloche_migrations'))");
    await migrate(drizzle(client), MIGRATION_CONFIG);
    await installQueues(client, QUEUES);
  } finally {
    await client.end();
  }
}

/** Changes whenever `migrateDatabase` would produce another schema. */
export function getMigrationsHash(): string {
  const migrations = readMigrationFiles(MIGRATION_CONFIG);
  return hash("sha256", JSON.stringify([migrations, QUEUES.map(({ name }) => name)]));
}
