import { hash, randomBytes } from "node:crypto";
import { getMigrationsHash, migrateDatabase } from "@cloche/server";
import type pg from "pg";
import { hasDatabase, runAsAdmin } from "./admin-connection";
import { getDatabaseUrl, replaceDatabaseName } from "./database-url";

const TEMPLATE_PREFIX = "cloche_template_";

export interface TemporaryDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

async function dropOwnTemplates(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ datname: string }>(
    "select datname from pg_database where starts_with(datname, $1) and pg_get_userbyid(datdba) = current_user",
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of rows) {
    await client.query(`drop database ${client.escapeIdentifier(datname)}`);
  }
}

/** The template gets its name last, so an interrupted run leaves no half-migrated one. */
async function createTemplate(client: pg.Client, serverUrl: string, name: string): Promise<void> {
  const draftName = `${name}_draft`;
  await dropOwnTemplates(client);
  await client.query(`create database ${draftName}`);
  await migrateDatabase(replaceDatabaseName(serverUrl, draftName));
  await client.query(`alter database ${draftName} rename to ${name}`);
}

/** A migrated, empty database on the server of `DATABASE_URL`, cloned from a cached template. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = getDatabaseUrl();
  const name = `cloche_test_${randomBytes(8).toString("hex")}`;

  await runAsAdmin(serverUrl, async (client) => {
    const templateKey = hash("sha256", `${client.user}:${getMigrationsHash()}`).slice(0, 16);
    const templateName = TEMPLATE_PREFIX + templateKey;
    // Held until the connection ends; concurrent test runs take turns.
    await client.query("select pg_advisory_lock(hashtext($1))", [TEMPLATE_PREFIX]);
    if (!(await hasDatabase(client, templateName))) {
      await createTemplate(client, serverUrl, templateName);
    }
    await client.query(`create database ${name} template ${templateName}`);
  });

  return {
    url: replaceDatabaseName(serverUrl, name),
    dropDatabase: (): Promise<void> =>
      runAsAdmin(serverUrl, async (client) => {
        // `with (force)` fails for a role that may not signal an autovacuum worker.
        await client.query(
          "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
          [name],
        );
        await client.query(`drop database if exists ${name}`);
      }),
  };
}
