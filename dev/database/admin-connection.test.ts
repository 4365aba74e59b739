import { once } from "node:events";
import { createServer } from "node:net";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { runAsAdmin } from "./admin-connection";
import { getDatabaseUrl, replaceDatabaseName } from "./database-url";

test("a port without PostgreSQL gets a one-line fix", async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const databaseUrl = `postgres://cloche@127.0.0.1:${server.address().port}/cloche`;
  await expect(runAsAdmin(databaseUrl, async () => {})).rejects.toThrow(
    /^No PostgreSQL server answers at 127.0.0.1:\d+: start one.*$/,
  );
});

test("a refused login gets a one-line fix that omits the password", async () => {
  const url = new URL(getDatabaseUrl());
  url.searchParams.delete("user");
  Object.assign(url, { username: "cloche_missing_role", password: "hunter2" });
  const { message } = await runAsAdmin(url.href, async () => {}).catch((error) => error);
  expect(message).toMatch(/^PostgreSQL refused the login of role "cloche_missing_role".*$/);
  expect(message).not.toContain("hunter2");
});

test("a role that cannot create databases gets a one-line fix", async () => {
  const permissionError = Object.assign(new pg.DatabaseError("permission denied", 0, "error"), {
    code: "42501",
  });
  await expect(runAsAdmin(getDatabaseUrl(), () => Promise.reject(permissionError))).rejects.toThrow(
    /^.*ALTER ROLE .* CREATEDB.*$/,
  );
});

test.each(["postgres://ann:p#ss@localhost/cloche", "postgres://localhost:5432"])(
  "DATABASE_URL=%s gets a one-line fix",
  (databaseUrl) => {
    vi.stubEnv("DATABASE_URL", databaseUrl);
    expect(getDatabaseUrl).toThrow(/^DATABASE_URL is not the URL of a database: write .*$/);
  },
);

test("another database's URL keeps the password and options", () => {
  expect(
    replaceDatabaseName("postgres://ann:p%40ss@localhost:5433/cloche?sslmode=require", "other"),
  ).toBe("postgres://ann:p%40ss@localhost:5433/other?sslmode=require");
});
