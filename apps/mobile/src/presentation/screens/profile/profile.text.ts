import {
  formatPrice,
  STORE_NAMES,
  type BillingHistoryEntry,
  type Subscription,
  type Venue,
} from "@cloche/domain";
import moment from "moment";
import { getSkuTitle } from "@/presentation/screens/paywall/billing.text";
import { formatCount } from "@/presentation/text/count.text";

const TITLE_PREFIX_BY_KIND = {
  charge: "",
  refund: "Refund: ",
  refund_reversal: "Refund reversed: ",
};

export function formatDate(date: string | Date): string {
  return moment(date).format("D MMMM YYYY");
}

/** `subscription` is known to owners only, and only with a connection. */
export function describeRenewal(
  venue: Venue,
  subscription?: Subscription | null,
): string | undefined {
  if (venue.planRenewsAt) return `Renews on ${formatDate(venue.planRenewsAt)}`;
  if (venue.plan === "free") {
    return subscription
      ? "Premium has ended. Your menus are kept, and are published again when you renew."
      : "Publishing, import and 3D dishes need Premium.";
  }
  return subscription ? `Ends on ${formatDate(subscription.expiresAt)}` : undefined;
}

export function describePaymentProblem({ status, store }: Subscription): string | undefined {
  const account = `your ${STORE_NAMES[store]} account`;
  if (status === "grace") {
    return `The last payment didn't go through. Update the payment method in ${account} to keep your menus published.`;
  }
  if (status === "on_hold") {
    return `Your subscription is on hold. Check it and its payment method in ${account}.`;
  }
  return undefined;
}

export interface HistoryEntryText {
  title: string;
  /** Money, credits or both. */
  amounts: string[];
}

export function describeHistoryEntry(entry: BillingHistoryEntry): HistoryEntryText {
  const { kind, creditChange } = entry;
  const prefix = TITLE_PREFIX_BY_KIND[kind];
  const credits = `${creditChange > 0 ? "+" : "−"}${formatCount(Math.abs(creditChange), "credit")}`;

  if (entry.type === "generation") {
    const allowance = kind === "charge" ? "−1 model" : "+1 model";
    return {
      title: `${prefix}3D model${entry.productName ? ` of ${entry.productName}` : ""}`,
      amounts: [entry.source === "credit" ? credits : allowance],
    };
  }
  const { price, currency } = entry;
  const amounts = price && currency ? [formatPrice(price, currency, "en")] : [];
  if (creditChange !== 0) amounts.push(credits);
  return { title: prefix + getSkuTitle(entry.sku), amounts };
}
