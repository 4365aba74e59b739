import { STORES } from "@cloche/domain";
import { z } from "zod";
import type { QueueDefinition } from "../../infrastructure/queue";
import { purchaseReferenceSchema } from "./store-verifier";

const purchaseCheckSchema = z.object({ store: z.enum(STORES), reference: purchaseReferenceSchema });

/** Eleven doubling retries outlast a store outage of a day. */
export const purchaseCheckQueue: QueueDefinition<z.infer<typeof purchaseCheckSchema>> = {
  name: "purchase-check",
  payload: purchaseCheckSchema,
  retryLimit: 11,
  retryDelaySeconds: 60,
  timeoutSeconds: 120,
  concurrency: 2,
};

export const dueSubscriptionsQueue: QueueDefinition = {
  name: "due-subscriptions",
  payload: z.object({}),
  retryLimit: 0,
  retryDelaySeconds: 0,
  timeoutSeconds: 300,
  cron: "*/10 * * * *",
};

export const refundCheckQueue: QueueDefinition = {
  name: "refund-check",
  payload: z.object({}),
  retryLimit: 3,
  retryDelaySeconds: 60,
  timeoutSeconds: 600,
  cron: "20 3 * * *",
};

export const BILLING_QUEUES = [purchaseCheckQueue, dueSubscriptionsQueue, refundCheckQueue];
