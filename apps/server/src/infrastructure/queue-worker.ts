import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import PgBoss from "pg-boss";
import type { Database } from "./database";
import type { Logger } from "./logger";
import { createQueue, type QueueDefinition, toBossDatabase } from "./queue";
import { enqueueDueJobs } from "./queue-schedule";

export type AttemptListener = (
  queueName: string,
  status: "completed" | "failed",
  durationMs: number,
) => void;

export interface QueueWorkerOptions {
  /** The pause after finding a queue empty. */
  pollingIntervalMs?: number;
  /** How often schedules are checked, and timed-out attempts returned to their queues. */
  maintenanceIntervalSeconds?: number;
  /** How long `close` waits for running jobs before it returns them to their queues. */
  stopTimeoutMs?: number;
  /** Raises every queue's `concurrency` to at least this. */
  minConcurrency?: number;
  onAttemptEnd?: AttemptListener;
}

interface Consumer {
  definition: QueueDefinition;
  handleJob: (data: unknown) => Promise<void>;
}

const DEFAULT_OPTIONS = {
  pollingIntervalMs: 1000,
  maintenanceIntervalSeconds: 15,
  stopTimeoutMs: 20_000,
  minConcurrency: 1,
};
/** Payloads can hold mail addresses and sign-in links, so finished jobs are kept briefly. */
const FINISHED_JOB_RETENTION_SECONDS = 3600;

/**
 * Polls with `fetch`, because pg-boss 10's own `work` does not await `complete` and `fail`: a
 * database outage there ends the process with an unhandled rejection.
 */
export class QueueWorker {
  readonly #boss: PgBoss;
  readonly #database: Database;
  readonly #logger: Logger;
  readonly #options: QueueWorkerOptions & typeof DEFAULT_OPTIONS;
  readonly #consumers: Consumer[] = [];
  readonly #loops: Promise<void>[] = [];
  readonly #pollingController = new AbortController();
  readonly #attemptAborters = new Set<() => void>();

  constructor(database: Database, logger: Logger, options: QueueWorkerOptions = {}) {
    this.#database = database;
    this.#logger = logger;
    this.#options = { ...DEFAULT_OPTIONS, ...options };
    this.#boss = new PgBoss({
      db: toBossDatabase(database.$client),
      migrate: false,
      schedule: false,
      maintenanceIntervalSeconds: this.#options.maintenanceIntervalSeconds,
      archiveCompletedAfterSeconds: FINISHED_JOB_RETENTION_SECONDS,
      deleteAfterSeconds: FINISHED_JOB_RETENTION_SECONDS,
    });
    this.#boss.on("error", (error) => logger.error({ err: error }, "Job queue error"));
    setMaxListeners(0, this.#pollingController.signal);
  }

  /** `handleJob` must be idempotent: an attempt that outlives its timeout runs beside its retry. */
  registerHandler<Payload extends object>(
    definition: QueueDefinition<Payload>,
    handleJob: (payload: Payload) => Promise<void>,
  ): void {
    this.#consumers.push({
      definition,
      handleJob: (data) => handleJob(definition.payload.parse(data)),
    });
  }

  async startPolling(): Promise<void> {
    await this.#boss.start();
    this.#loops.push(this.#pollSchedules());
    for (const consumer of this.#consumers) this.#loops.push(this.#pollQueue(consumer));
  }

  async close(): Promise<void> {
    this.#pollingController.abort();
    const timer = setInterval(() => {
      for (const abortAttempt of this.#attemptAborters) abortAttempt();
    }, this.#options.stopTimeoutMs);
    await Promise.all(this.#loops);
    clearInterval(timer);
    await this.#boss.stop({ graceful: false });
  }

  async #pollSchedules(): Promise<void> {
    const { signal } = this.#pollingController;
    const queue = createQueue(this.#database);
    const definitions = this.#consumers.map(({ definition }) => definition);
    const intervalMs = this.#options.maintenanceIntervalSeconds * 1000;
    while (!signal.aborted) {
      await enqueueDueJobs(this.#database, queue, definitions, new Date()).catch((error: unknown) =>
        this.#logger.error({ err: error }, "Scheduled jobs were not enqueued"),
      );
      await Promise.allSettled([sleep(intervalMs, undefined, { signal })]);
    }
  }

  async #pollQueue(consumer: Consumer): Promise<void> {
    const { signal } = this.#pollingController;
    const { pollingIntervalMs, minConcurrency } = this.#options;
    const concurrency = Math.max(consumer.definition.concurrency ?? 1, minConcurrency);
    const runningJobs = new Set<Promise<void>>();
    while (!signal.aborted) {
      // `fetch` resolves to no jobs when the database is unavailable.
      const [job] = await this.#boss.fetch<unknown>(consumer.definition.name);
      if (!job) {
        await Promise.allSettled([sleep(pollingIntervalMs, undefined, { signal })]);
        continue;
      }
      const runningJob = this.#runJob(consumer, job)
        .catch((error: unknown) => this.#logger.error({ err: error }, "Job result was not stored"))
        .finally(() => runningJobs.delete(runningJob));
      runningJobs.add(runningJob);
      if (runningJobs.size >= concurrency) await Promise.race(runningJobs);
    }
    await Promise.all(runningJobs);
  }

  async #runJob({ definition, handleJob }: Consumer, job: PgBoss.Job<unknown>): Promise<void> {
    const startMs = performance.now();
    try {
      await this.#runAttempt(handleJob(job.data), definition.timeoutSeconds);
    } catch (error) {
      this.#logger.error({ err: error, queue: job.name, queueJobId: job.id }, "Job attempt failed");
      this.#options.onAttemptEnd?.(job.name, "failed", performance.now() - startMs);
      await this.#boss.fail(job.name, job.id);
      return;
    }
    this.#options.onAttemptEnd?.(job.name, "completed", performance.now() - startMs);
    await this.#boss.complete(job.name, job.id);
  }

  /** Settles as `attempt` does, or rejects at its timeout or when the worker stops. */
  #runAttempt(attempt: Promise<void>, timeoutSeconds: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(abortAttempt, timeoutSeconds * 1000).unref();
      function abortAttempt(): void {
        reject(new Error(`The attempt exceeded ${timeoutSeconds} s, or the worker stopped`));
      }
      this.#attemptAborters.add(abortAttempt);
      void attempt.then(resolve, reject).finally(() => {
        clearTimeout(timer);
        this.#attemptAborters.delete(abortAttempt);
      });
    });
  }
}
