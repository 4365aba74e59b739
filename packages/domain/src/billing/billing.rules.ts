export const STORES = ["apple", "google"] as const;

/** Product IDs in both stores. They are called SKUs because `productId` identifies a dish. */
export const SUBSCRIPTION_SKUS = ["premium_yearly", "premium_monthly"] as const;
export const CREDIT_PACK_SKUS = ["credits_5", "credits_15", "credits_40"] as const;
export const SKUS = [...SUBSCRIPTION_SKUS, ...CREDIT_PACK_SKUS] as const;

/** In `grace` and `on_hold`, the store is waiting for a payment. `expired` includes revocation. */
export const SUBSCRIPTION_STATUSES = ["active", "grace", "on_hold", "expired"] as const;

export type Store = (typeof STORES)[number];
export type SubscriptionSku = (typeof SUBSCRIPTION_SKUS)[number];
export type Sku = (typeof SKUS)[number];
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const CREDITS_BY_SKU: Record<Sku, number> = {
  premium_yearly: 0,
  premium_monthly: 0,
  credits_5: 5,
  credits_15: 15,
  credits_40: 40,
};

export const STORE_NAMES: Record<Store, string> = { apple: "App Store", google: "Google Play" };

export const MANAGE_SUBSCRIPTION_URLS: Record<Store, string> = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

/** The server's pages that the paywall links to. */
export const LEGAL_PATHS = { terms: "/terms", privacy: "/privacy" } as const;

export type LegalDocument = keyof typeof LEGAL_PATHS;

export function isSku(text: string | undefined): text is Sku {
  return SKUS.some((sku) => sku === text);
}

export function isSubscriptionSku(text: string): text is SubscriptionSku {
  return SUBSCRIPTION_SKUS.some((sku) => sku === text);
}

export function isPremiumStatus(status: SubscriptionStatus): boolean {
  return status === "active" || status === "grace";
}
