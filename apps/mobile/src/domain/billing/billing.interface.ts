import type { Receipt, Sku, Store } from "@cloche/domain";

export interface StoreProduct {
  sku: Sku;
  /** The store's own text for the price, in the store account's currency. */
  displayPrice: string;
  /** For comparing products only. */
  amount: number | null;
}

/** A `pending` purchase waits for an approval or a cash payment, and completes later. */
export type PurchaseResult =
  | { status: "purchased"; receipt: Receipt }
  | { status: "pending" | "cancelled" | "refused" | "already_owned" };

/**
 * `premium` holds the store account's latest subscription. The phone cannot tell an expired one from
 * one that awaits a payment, so its status, like the venue's plan, is the server's decision.
 */
export type Entitlement = { plan: "free" } | { plan: "premium"; receipt: Receipt };

/** The phone's store. Methods reject with the error of `createStoreError` if it is unreachable. */
export interface Billing {
  readonly store: Store;
  getProducts(): Promise<StoreProduct[]>;
  /**
   * The store records `venueId` with the purchase, and the server grants to that venue. Google Play
   * ends the subscription of `replacedReceipt`, and credits its remaining time.
   */
  purchase(sku: Sku, venueId: string, replacedReceipt?: Receipt): Promise<PurchaseResult>;
  /** Reloads the account's purchases, for which the store may ask the user to sign in. */
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
  /** Returns what was paid for and not passed to `finishPurchase`, also after a restart. */
  getUnfinishedPurchases(): Promise<Receipt[]>;
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchase`. Returns its removal. */
  addPurchaseListener(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
