import {
  createPriceAdjustmentPatch,
  getLocalizedText,
  normalizeDigits,
  priceChangePercentSchema,
  type Language,
  type Product,
} from "@cloche/domain";
import type { ZodSafeParseResult } from "zod";

export type PriceDirection = "raise" | "lower";

export interface PriceChange {
  key: string;
  product: Product;
  name: string;
  oldPrice: string;
  newPrice: string;
}

const TYPED_PERCENT = /^([+\-−])?(\d+\.?\d{0,2}|\.\d{1,2})$/;

/** Reads "10", "7,5 %" or "-5". A typed minus sign lowers prices, whatever `direction` is. */
export function parsePercent(text: string, direction: PriceDirection): ZodSafeParseResult<number> {
  const compactText = normalizeDigits(text)
    .replace(/[\s%٪]/g, "")
    .replace(",", ".");
  const [, sign = "+", magnitude] = TYPED_PERCENT.exec(compactText) ?? [];
  const isNegative = sign !== "+" || direction === "lower";
  return priceChangePercentSchema.safeParse(isNegative ? -Number(magnitude) : Number(magnitude));
}

/** Lists each price that guests see on `products`, before and after a change by `percent`. */
export function listPriceChanges(
  products: Product[],
  percent: number,
  language: Language,
): PriceChange[] {
  return products
    .filter(({ marketPrice }) => !marketPrice)
    .flatMap((product) => {
      const patch = createPriceAdjustmentPatch(product, percent);
      const name = getLocalizedText(product.names, language);
      const candidates =
        product.variants.length === 0
          ? [{ key: product.id, name, oldPrice: product.price, newPrice: patch.price }]
          : product.variants.map((variant, index) => ({
              key: `${product.id} ${variant.id}`,
              name: `${name} · ${getLocalizedText(variant.names, language)}`,
              oldPrice: variant.price,
              newPrice: patch.variants?.[index]?.price,
            }));
      return candidates.flatMap(({ oldPrice, newPrice, ...labels }) =>
        oldPrice && newPrice ? [{ ...labels, product, oldPrice, newPrice }] : [],
      );
    });
}
