import { subtractDays } from "@cloche/domain";
import { lt, sql } from "drizzle-orm";
import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { Services } from "../../services";
import { eventCleanupQueue } from "./events.queue";
import { events } from "./events.table";

const EVENT_RETENTION_DAYS = 90;

/** Keeps each statement within the query timeout after the worker has been down. */
const DELETION_BATCH_SIZE = 50_000;

/** The rollups stay, so no report changes. */
export async function deleteOldEvents({ database, clock }: Services): Promise<void> {
  const isExpired = lt(events.at, subtractDays(clock.now(), EVENT_RETENTION_DAYS));
  for (;;) {
    const { rowCount } = await database.execute(sql`
      delete from ${events}
      where ctid = any(array(select ctid from ${events} where ${isExpired} limit ${DELETION_BATCH_SIZE}))`);
    if (rowCount !== DELETION_BATCH_SIZE) return;
  }
}

export function registerEventJobs(worker: QueueWorker, services: Services): void {
  worker.registerHandler(eventCleanupQueue, () => deleteOldEvents(services));
}
