import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Database } from "./database";
import type { AttemptListener } from "./queue-worker";

const REQUEST_BUCKETS_SECONDS = [0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];
const ATTEMPT_BUCKETS_SECONDS = [0.1, 1, 5, 15, 30, 60, 120, 300];

const QUEUE_BACKLOG_QUERY = sql`
  select name, count(*)::int as "jobCount",
    extract(epoch from now() - min(start_after))::float as "delaySeconds"
  from pgboss.job where state < 'active' and start_after <= now() group by name`;

type QueueBacklog = { name: string; jobCount: number; delaySeconds: number };

/** Holds the metrics that every process has. */
export function createMetricsRegistry({ $client: pool }: Database): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: "cloche_peak_resident_memory_bytes",
    help: "The largest resident set size since the process started",
    registers: [registry],
    collect(): void {
      this.set(process.resourceUsage().maxRSS * 1024);
    },
  });
  new Gauge({
    name: "cloche_database_clients",
    help: "Connections that are busy or idle, and callers that wait for one",
    labelNames: ["state"],
    registers: [registry],
    collect(): void {
      this.set({ state: "busy" }, pool.totalCount - pool.idleCount);
      this.set({ state: "idle" }, pool.idleCount);
      this.set({ state: "waiting" }, pool.waitingCount);
    },
  });
  return registry;
}

/** Labels hold the route pattern, never the URL, so their values are few and name no venue. */
export function registerRequestMetrics(registry: Registry, app: FastifyInstance): void {
  const durations = new Histogram({
    name: "cloche_http_request_duration_seconds",
    help: "The time from a request's arrival to the end of its response",
    labelNames: ["method", "route", "status"],
    buckets: REQUEST_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url ?? "unknown";
    durations.observe({ method, route, status: statusCode }, elapsedTime / 1000);
    done();
  });
}

/** Returns the listener that the worker must call after each attempt. */
export function registerQueueMetrics(registry: Registry, database: Database): AttemptListener {
  const backlogGauges = [
    { field: "jobCount", name: "cloche_queue_waiting_jobs", help: "Jobs that wait for a worker" },
    { field: "delaySeconds", name: "cloche_queue_delay_seconds", help: "The longest such wait" },
  ] as const;
  for (const { field, name, help } of backlogGauges) {
    new Gauge({
      name,
      help,
      labelNames: ["queue"],
      registers: [registry],
      // While the database is down, the other metrics must still be served.
      async collect(): Promise<void> {
        const result = await database.execute<QueueBacklog>(QUEUE_BACKLOG_QUERY).catch(() => null);
        this.reset();
        for (const row of result?.rows ?? []) this.set({ queue: row.name }, row[field]);
      },
    });
  }

  const durations = new Histogram({
    name: "cloche_job_attempt_duration_seconds",
    help: "The time that an attempt at a queued job took",
    labelNames: ["queue", "status"],
    buckets: ATTEMPT_BUCKETS_SECONDS,
    registers: [registry],
  });
  return (queue, status, durationMs) => durations.observe({ queue, status }, durationMs / 1000);
}
