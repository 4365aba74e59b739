import { randomBytes } from "node:crypto";
import { billingApi, menuApi, productApi, sessionApi, venueApi } from "@cloche/domain";
import { sql } from "drizzle-orm";
import pg from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { runAsAdmin } from "../../../dev/database/admin-connection";
import { createDatabaseIfMissing } from "../../../dev/database/create-database";
import { replaceDatabaseName } from "../../../dev/database/database-url";
import { DatabaseProxy } from "../../../dev/testing/database-proxy";
import { writeVenue } from "./features/venues/venue-scope";
import { toApiError } from "./http/error-handler";
import { createLogger } from "./infrastructure/logger";
import { migrateDatabase } from "./migrate-database";
import { refuseConnections } from "./test/refuse-connections";
import { setUpServer } from "./test/set-up-server";
import { QueueWorker } from "./infrastructure/queue-worker";
import { connectDatabase, runTransaction } from "./infrastructure/database";
import { CHECK_INTERVAL_MS, MAX_UNANSWERED_CHECK_COUNT } from "./infrastructure/database-monitor";
import { enqueueMail, mailQueue } from "./features/mail/mail.queue";
import { modelQueue } from "./features/jobs/model.queue";

const logLines = [];
const logger = createLogger("info", { write: (line) => logLines.push(line) });
const server = await setUpServer({
  services: { logger, storeVerifiers: {} },
  configureApp(app, { services }) {
    app.get("/failing/:secret", { config: { access: "public" } }, async ({ params }) =>
      services.database.execute(sql`select missing_function(${params.secret})`),
    );
  },
});
const venue = await server.createVenue();

describe("errors", () => {
  test.each([
    ["malformed JSON", 400, "bad_request", { data: "{" }],
    ["a __proto__ key", 400, "bad_request", { data: '{"__proto__":{}}' }],
    [
      "a key that is no UUID",
      400,
      "bad_request",
      { data: "{}", headers: { "idempotency-key": "1" } },
    ],
    [
      "a venue ID that is no UUID",
      400,
      "bad_request",
      { data: "{}", headers: { "x-venue-id": "1" } },
    ],
    ["an unknown path", 404, "not_found", { data: "{}", url: "/unknown" }],
    ["a body over 1 MiB", 413, "payload_too_large", { data: `"${"a".repeat(2 ** 20)}"` }],
    [
      "XML",
      415,
      "unsupported_media_type",
      { data: "<a/>", headers: { "content-type": "text/xml" } },
    ],
    [
      "deep nesting",
      422,
      "validation_failed",
      { data: `{"name":${"[".repeat(1e5)}${"]".repeat(1e5)}}` },
    ],
  ])("%s gets %i %s", async (_, status, code, { url = "/venue", data, headers }) => {
    const response = await server.app.inject({
      method: "PUT",
      url,
      body: data,
      headers: {
        authorization: `Bearer ${venue.logins.owner.token}`,
        "x-venue-id": venue.id,
        "content-type": "application/json",
        ...headers,
      },
    });
    expect(response.statusCode).toBe(status);
    expect(response.json()).toMatchObject({ code, message: expect.any(String) });
  });

  test("a notification for a store that is off gets no 5xx", async () => {
    const body = { signedPayload: "text" };
    expect(
      (await server.anonymous.requestEndpoint(billingApi.receiveAppleNotification, { body }))
        .status,
    ).toBe(404);
  });

  test("an unexpected failure tells the client nothing of its cause", async () => {
    const { status, body } = await server.anonymous.sendRequest({ url: "/failing/1" });
    expect(status).toBe(500);
    expect(JSON.stringify(body)).not.toContain("missing_function");
  });

  test("logs hold no token, path value, query string or SQL parameter", async () => {
    await venue.owner.sendRequest({ url: "/failing/path-value?key=query-value" });
    const log = logLines.join("");
    expect(log).toContain("missing_function");
    for (const secret of [venue.logins.owner.token, "path-value", "query-value"])
      expect(log).not.toContain(secret);
  });
});

test("a plain-HTTP origin gets neither HSTS nor upgrade-insecure-requests", async () => {
  const { headers } = await server.anonymous.sendRequest({ url: "/health" });
  expect(headers["strict-transport-security"]).toBeUndefined();
  expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
});

describe("the database", () => {
  test("while it is down requests get 503, and afterwards they succeed with no restart", async () => {
    const { product } = await venue.createMenuTree();
    const sendRequests = async () =>
      (
        await Promise.all([
          server.anonymous.sendRequest({ url: "/ready" }),
          venue.owner.requestEndpoint(menuApi.listMenus),
          venue.staff.requestEndpoint(productApi.setAvailability, {
            params: product,
            body: { soldOut: true },
          }),
          server.anonymous.requestEndpoint(sessionApi.signInWithPassword, {
            body: { email: venue.logins.owner.email, password: venue.password },
          }),
        ])
      ).map(({ status }) => status);

    const allowConnections = await refuseConnections(server.databaseUrl);
    expect(await sendRequests().finally(allowConnections)).toEqual([503, 503, 503, 503]);
    expect(await sendRequests()).toEqual([200, 200, 200, 200]);
  });

  test("a connection lost inside a write gets 503 and stores nothing", async () => {
    const { revision } = await venue.getVenue();
    const error = await writeVenue(server.services, venue.id, ({ transaction }) =>
      transaction.execute("select pg_terminate_backend(pg_backend_pid())"),
    ).catch(toApiError);
    expect(error.status).toBe(503);
    expect(await venue.owner.callEndpoint(venueApi.updateVenue, { body: {} })).toMatchObject({
      revision: revision + 1,
    });
  });

  test("processes that start together all migrate it", async () => {
    const name = `cloche_test_${randomBytes(8).toString("hex")}`;
    const databaseUrl = replaceDatabaseName(server.databaseUrl, name);
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() =>
      runAsAdmin(databaseUrl, (client) => client.query(`drop database ${name}`)),
    );
    const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));
    expect(results).toMatchObject(Array(3).fill({ status: "fulfilled" }));
  });

  test.each([
    ["options", "--default_transaction_read_only=on", "DATABASE_URL: it is read-only"],
    ["sslrootcert", "missing.pem", "DATABASE_URL: ENOENT"],
  ])("the start names the cause for %s=%s", async (name, value, expectedMessage) => {
    const url = new URL(server.databaseUrl);
    url.searchParams.set(name, value);
    await expect(migrateDatabase(url.href)).rejects.toThrow(expectedMessage);
  });
});

describe("a pool that receives nothing", () => {
  async function connectThroughProxy(databaseUrl = server.databaseUrl) {
    vi.useFakeTimers({ toFake: ["setInterval"] });
    const proxy = new DatabaseProxy(databaseUrl);
    const database = connectDatabase(await proxy.startListening(), 1, logger);
    onTestFinished(async () => {
      vi.useRealTimers();
      proxy.close();
      await database.$client.end();
    });
    await database.execute("select 1");
    return { proxy, database };
  }

  /** Resolves to the errors of a running query, and of one that waits for the only connection. */
  async function queryDuringOutage({ proxy, database }) {
    proxy.setState("silent");
    const errors = [1, 2].map(() => database.execute("select 1").catch((error) => error));
    await expect.poll(() => database.$client.idleCount).toBe(0);
    vi.advanceTimersByTime((MAX_UNANSWERED_CHECK_COUNT + 1) * CHECK_INTERVAL_MS);
    return Promise.all(errors);
  }

  test("fails running and waiting queries with 503 if the network is silent", async () => {
    const errors = await queryDuringOutage(await connectThroughProxy());
    expect(errors.map(toApiError)).toMatchObject([{ status: 503 }, { status: 503 }]);
    for (const { cause } of errors) expect(cause.message).toContain("answers neither queries");
  });

  test("serves queries again once a probe is answered", async () => {
    const { proxy, database } = await connectThroughProxy();
    await queryDuringOutage({ proxy, database });
    proxy.setState("forwarding");
    vi.advanceTimersByTime(CHECK_INTERVAL_MS);
    await expect.poll(async () => (await database.execute("select 1")).rowCount).toBe(1);
  });

  test("fails a waiting query with 503 if new connections reach another server", async () => {
    const url = new URL(server.databaseUrl);
    url.searchParams.set("options", "--search_path=standby,pg_catalog");
    const { database } = await connectThroughProxy(url.href);
    await server.services.database.execute(`create schema standby;
      create function standby.pg_postmaster_start_time() returns timestamptz return now()`);
    const error = database.execute("select pg_sleep(10)").catch(toApiError);
    await expect.poll(() => database.$client.idleCount).toBe(0);
    vi.advanceTimersByTime(MAX_UNANSWERED_CHECK_COUNT * CHECK_INTERVAL_MS);
    expect((await error).status).toBe(503);
  });

  test("lets a slow query finish", async () => {
    const { database } = await connectThroughProxy();
    const connect = vi.spyOn(pg.Client.prototype, "connect");
    onTestFinished(() => connect.mockRestore());
    const lockStatement = "select pg_advisory_xact_lock(1)";
    let slowQuery;
    await runTransaction(server.services.database, async (transaction) => {
      await transaction.execute(lockStatement);
      slowQuery = database.$client.query(lockStatement);
      for (let index = 0; index < 2 * MAX_UNANSWERED_CHECK_COUNT; index++) {
        await vi.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);
        await connect.mock.results.at(-1)?.value;
      }
    });
    expect((await slowQuery).rowCount).toBe(1);
  });
});

describe("a worker with a running 3D job", () => {
  const { database, queue } = server.services;

  async function startBusyWorker(jobId) {
    const events = [];
    const worker = new QueueWorker(database, logger, { pollingIntervalMs: 20, stopTimeoutMs: 20 });
    worker.registerHandler(modelQueue, (payload) => new Promise(() => events.push(payload.jobId)));
    worker.registerHandler(mailQueue, async ({ to }) => void events.push(to));
    await database.execute("delete from pgboss.job");
    await runTransaction(database, (transaction) =>
      queue.enqueueJob(transaction, modelQueue, { venueId: venue.id, jobId }),
    );
    await worker.startPolling();
    onTestFinished(() => worker.close());
    await expect.poll(() => events, { timeout: 30_000 }).toContain(jobId);
    return { worker, events };
  }

  test("still sends mail", async () => {
    const { events } = await startBusyWorker("first");
    await runTransaction(database, (transaction) =>
      enqueueMail(queue, transaction, { to: "a@example.com", subject: "Hi", blocks: [] }),
    );
    await expect.poll(() => events, { timeout: 30_000 }).toContain("a@example.com");
  });

  test("returns the job to its queue when it stops", async () => {
    const { worker } = await startBusyWorker("second");
    await worker.close();
    expect(
      (await database.execute("select state from pgboss.job where name = 'model'")).rows,
    ).toEqual([{ state: "retry" }]);
  });
});
