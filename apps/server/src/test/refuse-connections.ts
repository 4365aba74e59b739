import { runAsAdmin } from "../../../../dev/database/admin-connection";
import { getDatabaseName } from "../../../../dev/database/database-url";

/** Ends the database's connections, and refuses new ones until the returned function is called. */
export async function refuseConnections(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  await runAsAdmin(databaseUrl, async (client) => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      "select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1 and usename = current_user",
      [name],
    );
  });
  return () =>
    runAsAdmin(databaseUrl, (client) =>
      client.query(`alter database ${name} allow_connections true`),
    );
}
