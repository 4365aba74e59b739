import { afterAll, describe, expect, test, vi } from "vitest";
import { getClientAddress } from "../../http/client-address";
import { runTransaction } from "../../infrastructure/database";
import { createLogger } from "../../infrastructure/logger";
import {
  createMetricsRegistry,
  registerQueueMetrics,
  registerRequestMetrics,
} from "../../infrastructure/metrics";
import { ServiceUnavailableError } from "../../infrastructure/service-unavailable.error";
import { startMetricsServer } from "../../start-metrics-server";
import { setUpServer } from "../../test/set-up-server";
import { enqueueMail } from "../mail/mail.queue";

const logEntries = [];
const logger = createLogger("info", { write: (line) => logEntries.push(JSON.parse(line)) });
let registry;
const server = await setUpServer({
  services: { logger, trustedProxies: ["127.0.0.2"] },
  configureApp(app, { services }) {
    registry = createMetricsRegistry(services.database);
    registerRequestMetrics(registry, app);
    app.get("/address", { config: { access: "public" } }, getClientAddress);
  },
});
const { database, queue, storage } = server.services;
const onAttemptEnd = registerQueueMetrics(registry, database);
const metricsApp = await startMetricsServer(server.services, registry, {
  host: "127.0.0.1",
  port: 0,
  portVariable: "METRICS_PORT",
});
afterAll(() => metricsApp.close());

async function readMetrics() {
  return (await metricsApp.inject("/metrics")).body;
}

describe("GET /ready", () => {
  test("answers 200 on both ports", async () => {
    expect((await server.app.inject("/ready")).statusCode).toBe(200);
    expect((await metricsApp.inject("/ready")).statusCode).toBe(200);
  });

  test("answers 503 and names storage that is down", async () => {
    vi.spyOn(storage, "readFile").mockRejectedValueOnce(
      new ServiceUnavailableError("File storage", undefined),
    );
    const response = await server.app.inject("/ready");
    expect(response.statusCode).toBe(503);
    expect(response.json().message).toBe("File storage is unavailable");
  });
});

describe("metrics", () => {
  test("are not on the public port", async () => {
    expect((await server.app.inject("/metrics")).statusCode).toBe(404);
  });

  test("count a request under its route pattern", async () => {
    await server.app.inject("/t/secretcode");
    const metrics = await readMetrics();
    expect(metrics).toContain('_count{method="GET",route="/t/:code",status="404"} 1');
    expect(metrics).not.toContain("secretcode");
  });

  test("follow a job from waiting to completed", async () => {
    await runTransaction(database, (transaction) =>
      enqueueMail(queue, transaction, { to: "a@example.com", subject: "Hi", blocks: [] }),
    );
    expect(await readMetrics()).toContain('cloche_queue_waiting_jobs{queue="mail"} 1');
    await server.startWorker({ onAttemptEnd });
    await expect
      .poll(readMetrics, { timeout: 30_000 })
      .toContain('_count{queue="mail",status="completed"} 1');
  });
});

test("X-Request-Id is the ID in the request's log entries, whatever the client sent", async () => {
  const response = await server.app.inject({ url: "/me", headers: { "x-request-id": "chosen" } });
  const reqId = response.headers["x-request-id"];
  expect(reqId).not.toBe("chosen");
  expect(logEntries).toContainEqual(
    expect.objectContaining({ reqId, req: { method: "GET", route: "/me" } }),
  );
});

test.each([
  ["the configured proxy", "127.0.0.2", "127.0.0.9"],
  ["any other client", "127.0.0.3", "127.0.0.3"],
])("X-Forwarded-For from %s", async (_, remoteAddress, expectedAddress) => {
  const headers = { "x-forwarded-for": "127.0.0.8, 127.0.0.9" };
  const response = await server.app.inject({ url: "/address", remoteAddress, headers });
  expect(response.body).toBe(expectedAddress);
});
