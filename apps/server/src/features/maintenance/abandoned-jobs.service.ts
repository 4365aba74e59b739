import { and, sql } from "drizzle-orm";
import { runTransaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { IS_UNFINISHED_JOB, modelJobs } from "../jobs/jobs.table";
import { failedModelQueue, modelQueue } from "../jobs/model.queue";

const IS_IN_NO_QUEUE = sql`${modelJobs.id}::text not in (
  select data ->> 'jobId' from pgboss.job
  where name in (${modelQueue.name}, ${failedModelQueue.name}) and state < 'completed')`;

/**
 * Fails and refunds each unfinished 3D job that no queue holds any more: its refund ran out of
 * attempts too, or no worker ran for as long as the queue keeps a job.
 */
export function failAbandonedJobs({ database, queue }: Services): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const references = await transaction
      .select({ venueId: modelJobs.venueId, jobId: modelJobs.id })
      .from(modelJobs)
      .where(and(IS_UNFINISHED_JOB, IS_IN_NO_QUEUE));
    for (const reference of references) {
      await queue.enqueueJob(transaction, failedModelQueue, reference);
    }
  });
}
