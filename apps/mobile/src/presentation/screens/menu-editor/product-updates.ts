import { isSoldOut, type BulkAction, type Product } from "@cloche/domain";
import type { IconName } from "@/presentation/components";

export interface ProductUpdate {
  label: string;
  subtitle?: string;
  icon: IconName;
  patch: Extract<BulkAction, { type: "update" }>["patch"];
  /** Completes "3 items ...". */
  resultText: string;
  /** Whether `patch` would change `product`. */
  appliesTo: (product: Product, now: Date) => boolean;
}

/** The one-tap updates of one or many products. */
export const PRODUCT_UPDATES: ProductUpdate[] = [
  {
    label: "Confirm without a price",
    subtitle: "Puts withheld items on the guest menu",
    icon: "checkmark-done-outline",
    patch: { flagged: false },
    resultText: "confirmed",
    appliesTo: ({ flagged }) => flagged,
  },
  {
    label: "Mark sold out",
    icon: "close-circle-outline",
    patch: { soldOut: true },
    resultText: "marked sold out",
    appliesTo: (product, now) => !isSoldOut(product, now),
  },
  {
    label: "Mark in stock",
    icon: "checkmark-circle-outline",
    patch: { soldOut: false },
    resultText: "back in stock",
    appliesTo: isSoldOut,
  },
  {
    label: "Hide from guests",
    icon: "eye-off-outline",
    patch: { hidden: true },
    resultText: "hidden",
    appliesTo: ({ hidden }) => !hidden,
  },
  {
    label: "Show to guests",
    icon: "eye-outline",
    patch: { hidden: false },
    resultText: "no longer hidden",
    appliesTo: ({ hidden }) => hidden,
  },
  {
    label: "Mark as alcohol",
    icon: "wine-outline",
    patch: { containsAlcohol: true },
    resultText: "marked as alcohol",
    appliesTo: ({ containsAlcohol }) => !containsAlcohol,
  },
  {
    label: "Mark as alcohol-free",
    icon: "water-outline",
    patch: { containsAlcohol: false },
    resultText: "marked as alcohol-free",
    appliesTo: ({ containsAlcohol }) => containsAlcohol,
  },
];
