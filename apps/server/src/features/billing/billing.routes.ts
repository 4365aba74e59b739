import { ApiError, billingApi, type Store, STORES } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../../http/register-endpoint";
import { runTransaction } from "../../infrastructure/database";
import type { RateLimit } from "../../infrastructure/rate-limiter";
import type { Services } from "../../services";
import { readVenue } from "../venues/venue-scope";
import { purchaseCheckQueue, refundCheckQueue } from "./billing.queue";
import { listBillingHistory } from "./history.service";
import { redeemReceipt } from "./purchases.service";
import { findCurrentSubscription } from "./subscriptions.service";

/** Each receipt spends a request of the store's quota. */
const RECEIPT_RATE_LIMIT: RateLimit = { name: "receipts", maxCount: 100, windowSeconds: 600 };

async function enqueueNotification(
  { storeVerifiers, database, queue }: Services,
  store: Store,
  payload: string,
  secret?: string,
): Promise<void> {
  const verifier = storeVerifiers[store];
  if (!verifier) throw new ApiError("not_found", `Store "${store}" is not configured`);
  const notification = await verifier.readNotification(payload, secret);
  if (notification.type === "ignored") return;
  await runTransaction(database, (transaction) =>
    notification.type === "refunds"
      ? queue.enqueueJob(transaction, refundCheckQueue, {})
      : queue.enqueueJob(transaction, purchaseCheckQueue, { store, reference: notification }),
  );
}

export function registerBillingRoutes(app: FastifyInstance, services: Services): void {
  registerEndpoint(app, billingApi.getOverview, ({ venueId }) =>
    readVenue(services, venueId, async (scope) => {
      const row = await findCurrentSubscription(scope);
      return {
        stores: STORES.filter((store) => services.storeVerifiers[store]),
        subscription: row ? { ...row, expiresAt: row.expiresAt.toISOString() } : null,
      };
    }),
  );

  registerEndpoint(app, billingApi.listHistory, ({ venueId, query }) =>
    readVenue(services, venueId, (scope) => listBillingHistory(scope, query.offset)),
  );

  registerEndpoint(app, billingApi.redeemReceipt, async ({ userId, body }) => {
    await services.rateLimiter.consumeQuota(RECEIPT_RATE_LIMIT, userId);
    return redeemReceipt(services, body);
  });

  registerEndpoint(app, billingApi.receiveAppleNotification, ({ body }) =>
    enqueueNotification(services, "apple", body.signedPayload),
  );

  registerEndpoint(app, billingApi.receiveGoogleNotification, ({ query, body }) =>
    enqueueNotification(services, "google", body.message.data, query.secret),
  );
}
