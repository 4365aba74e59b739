import { CREDITS_BY_SKU, type Store } from "@cloche/domain";
import { and, desc, eq, sum } from "drizzle-orm";
import type { Queryable } from "../../infrastructure/database";
import { inVenue } from "../venues/records.repository";
import type { VenueWrite } from "../venues/venue-scope";
import { updateVenueRow } from "../venues/venues.service";
import { purchaseLedger, type PurchaseLedgerRow } from "./purchase-ledger.table";
import type { StoreTransaction } from "./store-verifier";

/** Test purchases cost nothing. This lets a store's reviewer buy each pack twice for one venue. */
const MAX_TEST_CREDITS = 120;

/** One request to a store. Answers can arrive out of order, so an older one is ignored. */
export interface StoreCheck {
  store: Store;
  checkedAt: Date;
}

export async function findLatestEntry(
  database: Queryable,
  store: Store,
  transactionId: string,
): Promise<PurchaseLedgerRow | undefined> {
  const [entry] = await database
    .select()
    .from(purchaseLedger)
    .where(and(eq(purchaseLedger.store, store), eq(purchaseLedger.transactionId, transactionId)))
    .orderBy(desc(purchaseLedger.sequence))
    .limit(1);
  return entry;
}

async function getCreditsToGrant(
  write: VenueWrite,
  { sku, quantity, isTest }: StoreTransaction,
): Promise<number> {
  const creditCount = CREDITS_BY_SKU[sku] * quantity;
  if (!isTest) return creditCount;
  const [granted] = await write.transaction
    .select({ creditCount: sum(purchaseLedger.creditChange).mapWith(Number) })
    .from(purchaseLedger)
    .where(inVenue(write, purchaseLedger, eq(purchaseLedger.isTest, true)));
  return Math.min(creditCount, Math.max(0, MAX_TEST_CREDITS - (granted?.creditCount ?? 0)));
}

/** Returns the change that brings the ledger to the store's state, if they differ. */
async function getLedgerChange(
  write: VenueWrite,
  latestEntry: PurchaseLedgerRow | undefined,
  storeTransaction: StoreTransaction,
): Promise<Pick<PurchaseLedgerRow, "kind" | "creditChange"> | undefined> {
  const { isRefunded } = storeTransaction;
  const unspentCredits = write.venue.credits;
  if (!latestEntry) {
    return isRefunded
      ? undefined
      : { kind: "charge", creditChange: await getCreditsToGrant(write, storeTransaction) };
  }
  if (latestEntry.kind !== "refund" && isRefunded === true) {
    return { kind: "refund", creditChange: -Math.min(latestEntry.creditChange, unspentCredits) };
  }
  if (latestEntry.kind === "refund" && isRefunded === false) {
    return { kind: "refund_reversal", creditChange: -latestEntry.creditChange };
  }
  return undefined;
}

/** Grants, refunds or restores a transaction. The venue's lock makes a repeated call harmless. */
export async function recordTransaction(
  write: VenueWrite,
  check: StoreCheck,
  storeTransaction: StoreTransaction,
): Promise<void> {
  const { transaction, venue, now } = write;
  const { id: transactionId, sku, price, currency, isTest, purchasedAt = now } = storeTransaction;
  const latestEntry = await findLatestEntry(transaction, check.store, transactionId);
  if (
    latestEntry &&
    (latestEntry.venueId !== venue.id || latestEntry.checkedAt > check.checkedAt)
  ) {
    return;
  }
  const change = await getLedgerChange(write, latestEntry, storeTransaction);
  if (!change) return;

  await transaction.insert(purchaseLedger).values({
    ...check,
    ...change,
    venueId: venue.id,
    transactionId,
    sku,
    price,
    currency,
    isTest,
    sequence: latestEntry ? latestEntry.sequence + 1 : 0,
    createdAt: latestEntry ? now : purchasedAt,
  });
  await updateVenueRow(write, { credits: venue.credits + change.creditChange });
}
