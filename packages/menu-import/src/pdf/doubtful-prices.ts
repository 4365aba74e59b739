import { FLAGGED_PRICE, type DraftCategory, type DraftProduct } from "@cloche/domain";
import { getMedian } from "./lists";

/** A bottle costs up to this many times as much as a glass. */
const MAX_VARIANT_RATIO = 8;
const MAX_UNNAMED_VARIANT_COUNT = 4;
/** How far a price may be from the menu's median, in either direction. */
const MAX_MEDIAN_RATIO = 100;

/** Whether the variants without a name are probably quantities, or other products' prices. */
function hasDoubtfulVariants({ variants }: DraftProduct): boolean {
  const unnamedCount = variants.filter(({ name }) => name === "").length;
  const amounts = variants.map(({ price }) => Number(price));
  return (
    unnamedCount > MAX_UNNAMED_VARIANT_COUNT ||
    (unnamedCount > 0 && Math.max(...amounts) > Math.min(...amounts) * MAX_VARIANT_RATIO)
  );
}

/** Whether the price is probably another number, such as a postcode. */
function isOutlier({ price }: DraftProduct, medianAmount: number): boolean {
  const ratio = Number(price) / medianAmount;
  return Math.max(ratio, 1 / ratio) > MAX_MEDIAN_RATIO;
}

function hasAmount({ price }: DraftProduct): boolean {
  return Number(price) > 0;
}

/** Removes the prices of `product`, and keeps them as text for the review to show. */
function flagProduct(product: DraftProduct): DraftProduct {
  const prices =
    product.variants.length > 0 ? product.variants : [{ name: "", price: product.price }];
  const unparsedPrice = prices.map(({ name, price }) => `${name} ${price}`.trim()).join(" / ");
  return { ...product, price: FLAGGED_PRICE, variants: [], flagged: true, unparsedPrice };
}

/** Flags the implausible prices. In a scan any digit may be misread, so it flags them all. */
export function flagDoubtfulPrices(
  categories: readonly DraftCategory[],
  isScan: boolean,
): DraftCategory[] {
  const products = categories.flatMap(({ items }) => items.filter(hasAmount));
  const medianAmount = getMedian(products.map(({ price }) => Number(price)));
  const isDoubtful = (product: DraftProduct): boolean =>
    hasAmount(product) &&
    (isScan || hasDoubtfulVariants(product) || isOutlier(product, medianAmount));
  return categories.map((category) => ({
    ...category,
    items: category.items.map((product) => (isDoubtful(product) ? flagProduct(product) : product)),
  }));
}
