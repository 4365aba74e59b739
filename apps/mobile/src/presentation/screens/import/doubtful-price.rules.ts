import type { DraftProduct } from "@cloche/domain";
import { parseTypedPrice } from "@/presentation/screens/product/product-form.patch";

/**
 * Returns the flagged `draft` with the prices in its `unparsedPrice`, such as `6.50` or
 * `Glass 6.50 / Bottle 24.00`. Returns `undefined` for any other text.
 */
export function acceptDoubtfulPrices(
  draft: DraftProduct,
  currency: string,
): DraftProduct | undefined {
  if (!draft.flagged || draft.variants.length > 0) return undefined;
  const variants: DraftProduct["variants"] = [];
  for (const variantText of draft.unparsedPrice?.split(" / ") ?? []) {
    const [, name = "", priceText = ""] = /^(?:(.*\p{L}.*) )?(\S+)$/u.exec(variantText) ?? [];
    const result = parseTypedPrice(priceText, currency);
    if (result.status !== "valid") return undefined;
    variants.push({ name, price: result.price });
  }
  const [firstVariant] = variants;
  if (!firstVariant) return undefined;
  const { price } = firstVariant;
  return { ...draft, flagged: false, price, variants: variants.length > 1 ? variants : [] };
}
