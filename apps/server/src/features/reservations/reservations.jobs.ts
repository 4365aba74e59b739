import { RESERVATION_RETENTION_DAYS, subtractDays } from "@cloche/domain";
import { lte } from "drizzle-orm";
import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { Services } from "../../services";
import { reservationErasureQueue } from "./reservations.queue";
import { reservations } from "./reservations.table";

export function registerReservationJobs(worker: QueueWorker, { database, clock }: Services): void {
  worker.registerHandler(reservationErasureQueue, async () => {
    const cutoff = subtractDays(clock.now(), RESERVATION_RETENTION_DAYS);
    await database.delete(reservations).where(lte(reservations.at, cutoff));
  });
}
