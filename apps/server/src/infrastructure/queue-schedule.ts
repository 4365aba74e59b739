import cronParser from "cron-parser";
import { and, eq, lt } from "drizzle-orm";
import { type Database, runTransaction } from "./database";
import type { Queue, QueueDefinition } from "./queue";
import { queueSchedules } from "./queue-schedules.table";

/**
 * Enqueues one job for each queue whose `cron` has come due since any process last called this.
 * pg-boss's own schedules are not used: they skip a run unless a worker is up in that very minute.
 */
export async function enqueueDueJobs(
  database: Database,
  queue: Queue,
  definitions: QueueDefinition[],
  now: Date,
): Promise<void> {
  for (const definition of definitions) {
    const { name: queueName, cron } = definition;
    if (!cron) continue;
    const times = cronParser.parseExpression(cron, { currentDate: now, utc: true });
    const lastDueAt = times.prev().toDate();
    await runTransaction(database, async (transaction) => {
      await transaction
        .insert(queueSchedules)
        .values({ queueName, lastDueAt })
        .onConflictDoNothing();
      const { rowCount } = await transaction
        .update(queueSchedules)
        .set({ lastDueAt })
        .where(
          and(eq(queueSchedules.queueName, queueName), lt(queueSchedules.lastDueAt, lastDueAt)),
        );
      if (rowCount === 1) await queue.enqueueJob(transaction, definition, {});
    });
  }
}
