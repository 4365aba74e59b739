import pg from "pg";
import { hasDatabase, runAsAdmin } from "./admin-connection";
import { getDatabaseName } from "./database-url";

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return runAsAdmin(databaseUrl, async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}
