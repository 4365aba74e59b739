import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { Services } from "../../services";
import { venues } from "../venues/venues.table";
import { failAbandonedJobs } from "./abandoned-jobs.service";
import { deleteExpiredRows } from "./expired-rows.service";
import { deleteOldIdempotencyKeys } from "./idempotency-keys.service";
import { dailyMaintenanceQueue, hourlyMaintenanceQueue } from "./maintenance.queue";
import { deleteUnreferencedUploads } from "./unreferenced-uploads.service";

/** Keeps each statement short, however many venues there are. */
const VENUES_PER_BATCH = 100;

export async function runHourlyMaintenance(services: Services): Promise<void> {
  await deleteExpiredRows(services.database);
  await failAbandonedJobs(services);
}

export async function runDailyMaintenance(services: Services): Promise<void> {
  const rows = await services.database.select({ id: venues.id }).from(venues);
  for (let start = 0; start < rows.length; start += VENUES_PER_BATCH) {
    const venueIds = rows.slice(start, start + VENUES_PER_BATCH).map(({ id }) => id);
    await deleteUnreferencedUploads(services, venueIds);
    await deleteOldIdempotencyKeys(services, venueIds);
  }
}

export function registerMaintenanceJobs(worker: QueueWorker, services: Services): void {
  worker.registerHandler(hourlyMaintenanceQueue, () => runHourlyMaintenance(services));
  worker.registerHandler(dailyMaintenanceQueue, () => runDailyMaintenance(services));
}
