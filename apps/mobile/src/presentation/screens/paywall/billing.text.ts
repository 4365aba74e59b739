import {
  CREDITS_BY_SKU,
  isSubscriptionSku,
  STORE_NAMES,
  type Sku,
  type Store,
  type SubscriptionSku,
} from "@cloche/domain";
import type { PurchaseFlowResult } from "@/application/billing";
import type { Tone } from "@/config/theme";
import type { StoreProduct } from "@/domain/billing/billing.interface";
import { formatCount } from "@/presentation/text/count.text";

const SUBSCRIPTION_TEXTS: Record<SubscriptionSku, { title: string; period: string }> = {
  premium_yearly: { title: "Premium, yearly", period: "year" },
  premium_monthly: { title: "Premium, monthly", period: "month" },
};

export interface PurchaseNotice {
  tone: Tone;
  message: string;
}

export function getSkuTitle(sku: Sku): string {
  return isSubscriptionSku(sku)
    ? SUBSCRIPTION_TEXTS[sku].title
    : formatCount(CREDITS_BY_SKU[sku], "credit");
}

/** Returns "€19.99 a month" for a subscription, and the price alone for a pack. */
export function formatBilledPrice({ sku, displayPrice }: StoreProduct): string {
  return isSubscriptionSku(sku)
    ? `${displayPrice} a ${SUBSCRIPTION_TEXTS[sku].period}`
    : displayPrice;
}

function describeOtherVenue(venueName: string | null, account: string): string {
  return venueName === null
    ? `Your ${account} still has a subscription for a venue that was deleted, and can hold only one. Cancel it and subscribe here once it has ended, or use another ${account}.`
    : `Your ${account} already pays for Premium at “${venueName}”, and can hold only one subscription. For this venue, use another ${account}, or ask another owner to subscribe.`;
}

export function describePurchaseResult(
  result: PurchaseFlowResult,
  store: Store,
): PurchaseNotice | null {
  const account = `${STORE_NAMES[store]} account`;
  switch (result.status) {
    case "granted":
    case "cancelled":
      return null;
    case "pending":
      return {
        tone: "accent",
        message: "Your payment is waiting for approval. Your purchase is added once it clears.",
      };
    case "unconfirmed":
      return {
        tone: "accent",
        message:
          "Your payment went through. Cloche adds your purchase as soon as it can confirm it, so don't buy it again.",
      };
    case "refused":
      return {
        tone: "danger",
        message: `The payment didn't go through. Check the payment method in your ${account} and try again.`,
      };
    case "already_owned":
      return {
        tone: "warning",
        message: `Your ${account} already has this. Tap Restore purchases, or check there for an unpaid subscription.`,
      };
    case "on_hold":
      return {
        tone: "warning",
        message: `Your subscription is on hold. Resume it, or update its payment method, in your ${account}. A second one could charge you twice.`,
      };
    case "not_subscriber":
      return {
        tone: "warning",
        message: `Another ${account} pays for this venue. Change the plan on that account's phone.`,
      };
    case "premium_required":
      return { tone: "warning", message: "Premium has ended. Renew it before you buy credits." };
    case "nothing_to_restore":
      return { tone: "neutral", message: `Your ${account} has no purchases to restore.` };
    case "other_venue":
      return { tone: "warning", message: describeOtherVenue(result.venueName, account) };
  }
}
