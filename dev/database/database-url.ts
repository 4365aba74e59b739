import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { StartupError } from "@cloche/server/config";

/** Linux packages of PostgreSQL use peer authentication on this socket, and a password on TCP. */
const SOCKET_DIRECTORY = "/var/run/postgresql";

function getDefaultDatabaseUrl(): string {
  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return `postgres://localhost:5432/cloche_dev${hasSocket ? `?host=${SOCKET_DIRECTORY}` : ""}`;
}

/** `DATABASE_URL`, or `cloche_dev` on the local server. The role defaults to the system user. */
export function getDatabaseUrl(): string {
  const text = process.env.DATABASE_URL || getDefaultDatabaseUrl();
  if (!URL.canParse(text) || !getDatabaseName(text)) {
    throw new StartupError(
      "DATABASE_URL is not the URL of a database: write postgres://user:password@host:5432/cloche_dev, with the password percent-encoded.",
    );
  }
  const url = new URL(text);
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
