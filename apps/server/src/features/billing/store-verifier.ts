import {
  ApiError,
  idSchema,
  type Receipt,
  type Sku,
  type Store,
  type SubscriptionSku,
  type SubscriptionStatus,
} from "@cloche/domain";
import { z } from "zod";

/** What a verifier needs to look a purchase up in its store. */
export const purchaseReferenceSchema = z.object({
  type: z.enum(["subscription", "credit_pack"]),
  id: z.string(),
});

export type PurchaseReference = z.infer<typeof purchaseReferenceSchema>;

/** One payment: a credit pack, or one period of a subscription. */
export interface StoreTransaction {
  id: string;
  venueId: string | null;
  sku: Sku;
  quantity: number;
  price: string | null;
  currency: string | null;
  /** Absent where the store's answer does not say. */
  purchasedAt?: Date;
  /** Absent where the store's answer does not say; `false` reverses a recorded refund. */
  isRefunded?: boolean;
  /** Made without payment, by a store's reviewer or by a tester. */
  isTest?: boolean;
}

export interface StoreSubscription {
  /** Stays the same across renewals, and serves as a `PurchaseReference.id`. */
  id: string;
  /** The subscription that this one replaces. */
  replacedId: string | null;
  /** The store ended it because the buyer changed to another, which it does not name. */
  isReplaced?: boolean;
  venueId: string | null;
  sku: SubscriptionSku;
  status: SubscriptionStatus;
  expiresAt: Date;
  willRenew: boolean;
}

/** The present state of a purchase in its store. */
export interface StorePurchase {
  transactions: StoreTransaction[];
  subscription?: StoreSubscription;
  /** The buyer has not paid yet. */
  isPending?: boolean;
  /** Present while the store waits to be told of the grant. */
  acknowledgePurchase?: () => Promise<unknown>;
}

/** A notification only says what to read from the store, so its order and count do not matter. */
export type StoreNotification = PurchaseReference | { type: "refunds" } | { type: "ignored" };

/**
 * Methods reject with `invalid_receipt` or `forbidden` for input that the store did not issue, and
 * with `ServiceUnavailableError` when the store gives no answer.
 */
export interface StoreVerifier {
  readReceipt(receipt: Receipt): PurchaseReference | Promise<PurchaseReference>;
  readNotification(
    payload: string,
    secret?: string,
  ): StoreNotification | Promise<StoreNotification>;
  getPurchase(reference: PurchaseReference): Promise<StorePurchase>;
  /** For a store whose `getPurchase` does not report every refund. */
  listRefundedTransactionIds?(): Promise<string[]>;
}

export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

export function getVerifier(verifiers: StoreVerifiers, store: Store): StoreVerifier {
  const verifier = verifiers[store];
  if (!verifier) throw new ApiError("service_unavailable", `Store "${store}" is not configured`);
  return verifier;
}

/** Reads `appAccountToken` or `obfuscatedAccountId`, which the phone set to any text. */
export function parseVenueId(accountToken: string | null | undefined): string | null {
  return idSchema.safeParse(accountToken).data ?? null;
}
