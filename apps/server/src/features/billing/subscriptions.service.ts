import { HOUR_MS, isPremiumStatus, type Store } from "@cloche/domain";
import { and, desc, eq, inArray, lte } from "drizzle-orm";
import type { Queryable } from "../../infrastructure/database";
import type { VenueScope, VenueWrite } from "../venues/venue-scope";
import { updateVenueRow } from "../venues/venues.service";
import { sendExpiryNotice, sendExpiryWarning } from "./billing.mail";
import type { StoreCheck } from "./purchase-ledger.service";
import type { StoreSubscription } from "./store-verifier";
import { type SubscriptionRow, subscriptions } from "./subscriptions.table";

const CHECK_INTERVAL_MS = 24 * HOUR_MS;
const WARNING_PERIOD_MS = 7 * 24 * HOUR_MS;

/** The interval while a renewal is overdue, or while the store gives no answer. */
export const OVERDUE_CHECK_INTERVAL_MS = HOUR_MS;

type SubscriptionState = Pick<SubscriptionRow, "status" | "expiresAt" | "willRenew">;

function isRenewing({ status, willRenew }: SubscriptionState): boolean {
  return status === "active" && willRenew;
}

function getNextCheckAt({ status, expiresAt }: SubscriptionState, now: Date): Date | null {
  if (status === "expired") return null;
  const dailyCheckAt = new Date(now.getTime() + CHECK_INTERVAL_MS);
  if (status === "on_hold" || expiresAt > dailyCheckAt) return dailyCheckAt;
  return expiresAt > now ? expiresAt : new Date(now.getTime() + OVERDUE_CHECK_INTERVAL_MS);
}

function needsWarning(subscription: SubscriptionRow, now: Date): boolean {
  const { status, expiresAt, warnedExpiresAt } = subscription;
  if (isRenewing(subscription) || warnedExpiresAt?.getTime() === expiresAt.getTime()) return false;
  return status === "grace" || expiresAt.getTime() - now.getTime() <= WARNING_PERIOD_MS;
}

/** Returns the subscription that keeps the venue Premium longest, or else its latest one. */
export async function findCurrentSubscription({
  transaction,
  venue,
}: VenueScope): Promise<SubscriptionRow | undefined> {
  const rows = await transaction
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.venueId, venue.id))
    .orderBy(desc(subscriptions.expiresAt));
  return rows.find(isRenewing) ?? rows.find(({ status }) => isPremiumStatus(status)) ?? rows[0];
}

/** The plan follows verified statuses and never the clock, so a store outage changes nothing. */
async function updatePlan(write: VenueWrite): Promise<void> {
  const subscription = await findCurrentSubscription(write);
  if (!subscription) return;
  const wasPremium = write.venue.plan === "premium";
  const isPremium = isPremiumStatus(subscription.status);
  await updateVenueRow(write, {
    plan: isPremium ? "premium" : "free",
    planRenewsAt: isRenewing(subscription) ? subscription.expiresAt : null,
  });

  if (wasPremium && !isPremium) await sendExpiryNotice(write, subscription);
  if (isPremium && needsWarning(subscription, write.now)) {
    await sendExpiryWarning(write, subscription);
    await write.transaction
      .update(subscriptions)
      .set({ warnedExpiresAt: subscription.expiresAt })
      .where(eq(subscriptions.id, subscription.id));
  }
}

/** Returns the rows, in any venue, of `subscription` and of the one that it replaces. */
export function listRelatedSubscriptions(
  database: Queryable,
  store: Store,
  { id, replacedId }: StoreSubscription,
): Promise<SubscriptionRow[]> {
  const externalIds = replacedId === null ? [id] : [id, replacedId];
  return database
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.store, store), inArray(subscriptions.externalId, externalIds)))
    .orderBy(desc(subscriptions.expiresAt));
}

export async function recordSubscription(
  write: VenueWrite,
  { store, checkedAt }: StoreCheck,
  { id, replacedId, sku, status, expiresAt, willRenew }: StoreSubscription,
): Promise<SubscriptionState> {
  const { transaction, venue, now } = write;
  const replacementCount = await transaction.$count(
    subscriptions,
    and(eq(subscriptions.store, store), eq(subscriptions.replacedExternalId, id)),
  );
  const hasEnded = replacementCount > 0 || (!willRenew && expiresAt <= now);
  const state: SubscriptionState = { status: hasEnded ? "expired" : status, expiresAt, willRenew };
  const fields = { ...state, sku, checkedAt, nextCheckAt: getNextCheckAt(state, now) };

  await transaction
    .insert(subscriptions)
    .values({ ...fields, venueId: venue.id, store, externalId: id, replacedExternalId: replacedId })
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.externalId, subscriptions.venueId],
      set: fields,
      setWhere: lte(subscriptions.checkedAt, checkedAt),
    });
  await updatePlan(write);
  return state;
}

/** Ends a subscription that was replaced, or that now pays for another venue. */
export async function expireSubscription(
  write: VenueWrite,
  { checkedAt }: StoreCheck,
  id: string,
): Promise<void> {
  await write.transaction
    .update(subscriptions)
    .set({ status: "expired", willRenew: false, checkedAt, nextCheckAt: null })
    .where(and(eq(subscriptions.id, id), lte(subscriptions.checkedAt, checkedAt)));
  await updatePlan(write);
}
