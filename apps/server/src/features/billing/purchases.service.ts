import {
  DAY_MS,
  type Receipt,
  type Redemption,
  type Store,
  type SubscriptionStatus,
} from "@cloche/domain";
import { eq } from "drizzle-orm";
import type { Services } from "../../services";
import { writeVenue } from "../venues/venue-scope";
import { venues } from "../venues/venues.table";
import { findLatestEntry, recordTransaction, type StoreCheck } from "./purchase-ledger.service";
import {
  getVerifier,
  type PurchaseReference,
  type StoreSubscription,
  type StoreTransaction,
} from "./store-verifier";
import {
  expireSubscription,
  listRelatedSubscriptions,
  recordSubscription,
} from "./subscriptions.service";

const INACTIVE: Redemption = { status: "inactive", venue: null };
const UNASSIGNED: Redemption = { status: "unassigned", venue: null };

const REDEMPTION_STATUSES: Record<SubscriptionStatus, Redemption["status"]> = {
  active: "granted",
  grace: "granted",
  on_hold: "on_hold",
  expired: "inactive",
};

/** Google refunds a replacement that has not been acknowledged within three days. */
const REPLACEMENT_TIMEOUT_MS = 3 * DAY_MS;

/** Ending a subscription before its replacement is recorded would unpublish the venue's menus. */
function isAwaitingReplacement({ isReplaced, expiresAt }: StoreSubscription, now: Date): boolean {
  return isReplaced === true && now.getTime() < expiresAt.getTime() + REPLACEMENT_TIMEOUT_MS;
}

async function findVenue(
  { database }: Services,
  venueId: string | null | undefined,
): Promise<Redemption["venue"]> {
  if (!venueId) return null;
  const [venue] = await database
    .select({ id: venues.id, name: venues.name })
    .from(venues)
    .where(eq(venues.id, venueId));
  return venue ?? null;
}

async function applySubscription(
  services: Services,
  check: StoreCheck,
  subscription: StoreSubscription,
): Promise<Redemption> {
  if (isAwaitingReplacement(subscription, check.checkedAt)) return INACTIVE;
  const relatedRows = await listRelatedSubscriptions(services.database, check.store, subscription);
  // A subscription restarted in the store's own settings may name no venue.
  const venue = await findVenue(services, subscription.venueId ?? relatedRows[0]?.venueId);
  const state =
    venue &&
    (await writeVenue(services, venue.id, (write) =>
      recordSubscription(write, check, subscription),
    ));

  for (const row of relatedRows) {
    const isCurrent = row.externalId === subscription.id && row.venueId === venue?.id;
    if (isCurrent || row.status === "expired") continue;
    await writeVenue(services, row.venueId, (write) => expireSubscription(write, check, row.id));
  }
  if (state) return { status: REDEMPTION_STATUSES[state.status], venue };
  return subscription.status === "expired" ? INACTIVE : UNASSIGNED;
}

async function applyTransaction(
  services: Services,
  check: StoreCheck,
  transaction: StoreTransaction,
): Promise<Redemption> {
  const venue = await findVenue(services, transaction.venueId);
  if (!venue) return UNASSIGNED;
  await writeVenue(services, venue.id, (write) => recordTransaction(write, check, transaction));
  return { status: transaction.isRefunded ? "inactive" : "granted", venue };
}

/**
 * Reads a purchase from its store, and brings its venue to that state. Receipts, notifications and
 * scheduled checks all end here, so none of them is trusted for more than which purchase to read.
 */
export async function syncPurchase(
  services: Services,
  store: Store,
  reference: PurchaseReference,
): Promise<Redemption> {
  const check = { store, checkedAt: services.clock.now() };
  const purchase = await getVerifier(services.storeVerifiers, store).getPurchase(reference);
  if (purchase.isPending) return { status: "pending", venue: null };

  let redemption =
    purchase.subscription && (await applySubscription(services, check, purchase.subscription));
  for (const transaction of purchase.transactions) {
    const venueId = transaction.venueId ?? redemption?.venue?.id ?? null;
    const result = await applyTransaction(services, check, { ...transaction, venueId });
    redemption ??= result;
  }
  if (redemption?.status === "granted") await purchase.acknowledgePurchase?.();
  return redemption ?? INACTIVE;
}

export async function redeemReceipt(services: Services, receipt: Receipt): Promise<Redemption> {
  const reference = await getVerifier(services.storeVerifiers, receipt.store).readReceipt(receipt);
  return syncPurchase(services, receipt.store, reference);
}

/** Records the refunds that `store` lists. A revoked subscription ends at its own next check. */
export async function syncRefunds(services: Services, store: Store): Promise<void> {
  const check = { store, checkedAt: services.clock.now() };
  const transactionIds = await services.storeVerifiers[store]?.listRefundedTransactionIds?.();
  for (const id of transactionIds ?? []) {
    const entry = await findLatestEntry(services.database, store, id);
    if (!entry || entry.kind === "refund") continue;
    await applyTransaction(services, check, { ...entry, id, quantity: 1, isRefunded: true });
  }
}
