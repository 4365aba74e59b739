// Converts Google Play's resources. Its library types every field as optional.
import {
  CREDIT_PACK_SKUS,
  normalizePrice,
  SUBSCRIPTION_SKUS,
  type SubscriptionStatus,
} from "@cloche/domain";
import type { androidpublisher_v3 as Play } from "@googleapis/androidpublisher";
import { z } from "zod";
import { parseVenueId, type StorePurchase } from "../../features/billing/store-verifier";

const NANOS_PER_UNIT = 1e9;

const STATUS_BY_STATE: Partial<Record<string, SubscriptionStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: "active",
  // Renewal is off, and the paid period still runs.
  SUBSCRIPTION_STATE_CANCELED: "active",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace",
  SUBSCRIPTION_STATE_ON_HOLD: "on_hold",
  SUBSCRIPTION_STATE_PAUSED: "on_hold",
  SUBSCRIPTION_STATE_EXPIRED: "expired",
};

const moneySchema = z.object({
  currencyCode: z.string(),
  units: z.coerce.number().default(0),
  nanos: z.number().default(0),
});

const subscriptionItemSchema = z.object({
  productId: z.enum(SUBSCRIPTION_SKUS),
  expiryTime: z.coerce.date(),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean().optional(), recurringPrice: moneySchema.optional() })
    .default({}),
});

const creditPackItemSchema = z.object({
  productId: z.enum(CREDIT_PACK_SKUS),
  productOfferDetails: z.object({ quantity: z.int().optional() }).default({}),
});

export function toSubscriptionPurchase(
  token: string,
  resource: Play.Schema$SubscriptionPurchaseV2,
): StorePurchase {
  const state = String(resource.subscriptionState);
  if (state === "SUBSCRIPTION_STATE_PENDING") return { transactions: [], isPending: true };
  if (state === "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED") return { transactions: [] };
  const status = STATUS_BY_STATE[state];
  if (!status) throw new Error(`Google Play returned the unknown subscriptionState "${state}"`);

  const item = subscriptionItemSchema.parse(resource.lineItems?.[0]);
  const { productId: sku, latestSuccessfulOrderId: orderId } = item;
  const { autoRenewEnabled: willRenew = false, recurringPrice: money } = item.autoRenewingPlan;
  const account =
    resource.externalAccountIdentifiers ??
    resource.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const venueId = parseVenueId(account?.obfuscatedExternalAccountId);
  const price = money ? normalizePrice(money.units + money.nanos / NANOS_PER_UNIT) : null;
  const currency = money?.currencyCode ?? null;
  return {
    transactions: orderId ? [{ id: orderId, venueId, sku, quantity: 1, price, currency }] : [],
    subscription: {
      id: token,
      replacedId: resource.linkedPurchaseToken ?? null,
      isReplaced: Boolean(resource.canceledStateContext?.replacementCancellation),
      venueId,
      sku,
      status,
      expiresAt: item.expiryTime,
      willRenew,
    },
  };
}

export function toCreditPackPurchase(
  token: string,
  resource: Play.Schema$ProductPurchaseV2,
): StorePurchase {
  const state = resource.purchaseStateContext?.purchaseState;
  if (state !== "PURCHASED" && state !== "CANCELLED") return { transactions: [], isPending: true };

  const item = creditPackItemSchema.parse(resource.productLineItem?.[0]);
  const transaction = {
    // A purchase with a promotional code has no order.
    id: resource.orderId ?? token,
    venueId: parseVenueId(resource.obfuscatedExternalAccountId),
    sku: item.productId,
    quantity: item.productOfferDetails.quantity ?? 1,
    price: null,
    currency: null,
    // Play reverses no refund, so PURCHASED must not undo one from the list of voided purchases.
    isRefunded: state === "CANCELLED" ? true : undefined,
    isTest: Boolean(resource.testPurchaseContext),
  };
  return { transactions: [transaction] };
}
