import { STORES } from "@cloche/domain";
import { lte } from "drizzle-orm";
import { runTransaction } from "../../infrastructure/database";
import type { QueueWorker } from "../../infrastructure/queue-worker";
import type { Services } from "../../services";
import { dueSubscriptionsQueue, purchaseCheckQueue, refundCheckQueue } from "./billing.queue";
import { syncPurchase, syncRefunds } from "./purchases.service";
import { OVERDUE_CHECK_INTERVAL_MS } from "./subscriptions.service";
import { subscriptions } from "./subscriptions.table";

/** Follows subscriptions whose notifications were lost. A successful check sets the next one. */
export function enqueueDueChecks({ database, queue, clock }: Services): Promise<void> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const dueRows = await transaction
      .update(subscriptions)
      .set({ nextCheckAt: new Date(now.getTime() + OVERDUE_CHECK_INTERVAL_MS) })
      .where(lte(subscriptions.nextCheckAt, now))
      .returning({ store: subscriptions.store, id: subscriptions.externalId });
    for (const { store, id } of dueRows) {
      // The schedule repeats a failed check, so retries would only pile up during an outage.
      await queue.enqueueJob(
        transaction,
        { ...purchaseCheckQueue, retryLimit: 0 },
        { store, reference: { type: "subscription", id } },
      );
    }
  });
}

export function registerBillingJobs(worker: QueueWorker, services: Services): void {
  worker.registerHandler(purchaseCheckQueue, async ({ store, reference }) => {
    await syncPurchase(services, store, reference);
  });
  worker.registerHandler(dueSubscriptionsQueue, () => enqueueDueChecks(services));
  worker.registerHandler(refundCheckQueue, async () => {
    for (const store of STORES) await syncRefunds(services, store);
  });
}
