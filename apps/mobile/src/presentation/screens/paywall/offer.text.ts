import {
  FREE_PLAN_LIMITS,
  GENERATION_PERIOD_DAYS,
  GENERATIONS_PER_PERIOD,
  STORE_NAMES,
  type PremiumFeature,
  type Store,
} from "@cloche/domain";
import type { IconName } from "@/presentation/components";
import { formatCount, formatProductCount } from "@/presentation/text/count.text";

/** A free venue is offered Premium, and a Premium venue credit packs. */
export type OfferType = "premium" | "credits";

export interface OfferHeading {
  title: string;
  message: string;
}

const ALLOWANCE = `${GENERATIONS_PER_PERIOD} new 3D models every ${GENERATION_PERIOD_DAYS} days`;

export const PREMIUM_BENEFITS: { icon: IconName; text: string }[] = [
  { icon: "qr-code-outline", text: "Your menu live on every table" },
  { icon: "restaurant-outline", text: "Room for all your menus and items" },
  { icon: "link-outline", text: "Import from a link or a file" },
  { icon: "cube-outline", text: ALLOWANCE },
];

const HEADINGS_BY_FEATURE: Record<PremiumFeature, OfferHeading> = {
  menus: {
    title: "Add more menus with Premium",
    message: `The free plan holds ${formatCount(FREE_PLAN_LIMITS.menus, "menu")}.`,
  },
  categories: {
    title: "Add more categories with Premium",
    message: `The free plan holds ${formatCount(FREE_PLAN_LIMITS.categories, "category", "categories")}.`,
  },
  products: {
    title: "Add more items with Premium",
    message: `The free plan holds ${formatProductCount(FREE_PLAN_LIMITS.products)}.`,
  },
  publishing: {
    title: "Publish your menu with Premium",
    message: "On the free plan, your menu stays a draft.",
  },
  import: {
    title: "Import your menu with Premium",
    message: "Bring in categories, items, prices and photos at once.",
  },
  generation: {
    title: "Make 3D dishes with Premium",
    message: "Three photos become a dish that guests place on their table.",
  },
};

export function getOfferHeading(type: OfferType, feature?: PremiumFeature): OfferHeading {
  if (type === "credits") {
    return {
      title: "Make more 3D dishes",
      message: `Premium includes ${ALLOWANCE}. After those, each one takes a credit, which you get back if the model fails.`,
    };
  }
  return feature
    ? HEADINGS_BY_FEATURE[feature]
    : {
        title: "Put your menu on every table",
        message: "One subscription covers your whole team.",
      };
}

export function getOfferTerms(type: OfferType, store: Store, venueName: string): string {
  const account = `your ${STORE_NAMES[store]} account`;
  return type === "premium"
    ? `The subscription is for ${venueName}, and is charged to ${account}. It renews automatically for the same period and price, unless you cancel it there at least 24 hours before the period ends.`
    : `A single payment, charged to ${account}. Credits belong to ${venueName} and never expire. They can be used while it has Premium.`;
}
