import type pg from "pg";
import PgBoss from "pg-boss";
import type { z } from "zod";
import type { Database, Transaction } from "./database";
import { ServiceUnavailableError } from "./service-unavailable.error";

/** Each queue has its own workers, so a job never waits behind a job of another kind. */
export interface QueueDefinition<Payload extends object = object> {
  name: string;
  payload: z.ZodType<Payload>;
  retryLimit: number;
  /** The delay before the first retry; each later one doubles it. */
  retryDelaySeconds: number;
  /** An attempt that runs longer counts as failed. This recovers the job of a killed worker. */
  timeoutSeconds: number;
  /** Jobs that one worker process runs at a time. Default: 1. */
  concurrency?: number;
  /** Receives the payload once every attempt has failed or timed out. */
  deadLetter?: QueueDefinition<Payload>;
  /** Enqueues `{}` on this schedule, in UTC, once across all workers. A missed run is made up. */
  cron?: string;
}

export interface Queue {
  /** The job exists only if `transaction` commits. */
  enqueueJob<Payload extends object>(
    transaction: Transaction,
    definition: QueueDefinition<Payload>,
    payload: Payload,
    options?: { startAfter?: Date },
  ): Promise<void>;
}

export function toBossDatabase(client: pg.Pool | pg.ClientBase): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

/** Creates pg-boss's schema and every queue that is missing. */
export async function installQueues(
  client: pg.ClientBase,
  definitions: readonly QueueDefinition[],
): Promise<void> {
  const boss = new PgBoss({ db: toBossDatabase(client), supervise: false, schedule: false });
  await boss.start();
  for (const { name } of definitions) await boss.createQueue(name);
  await boss.stop({ graceful: false });
}

export function createQueue(database: Database): Queue {
  const boss = new PgBoss({ db: toBossDatabase(database.$client) });
  return {
    async enqueueJob(transaction, definition, payload, options): Promise<void> {
      const jobId = await boss
        .send(definition.name, payload, {
          ...options,
          ...(definition.deadLetter && { deadLetter: definition.deadLetter.name }),
          db: toBossDatabase(transaction.$client),
          retryLimit: definition.retryLimit,
          retryDelay: definition.retryDelaySeconds,
          retryBackoff: definition.retryDelaySeconds > 0,
          expireInSeconds: definition.timeoutSeconds,
        })
        .catch((cause: unknown) => {
          throw new ServiceUnavailableError("The job queue", cause);
        });
      if (jobId === null) throw new Error(`Queue "${definition.name}" is not listed in QUEUES`);
    },
  };
}
