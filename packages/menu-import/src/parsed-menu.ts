import { concatLists } from "./collections";

/** A price as the source wrote it. It is parsed once the document's currency is known. */
export interface ParsedPrice {
  /** The size or option that the price is for, or an empty string. */
  label: string;
  /** The amount, or `null` for a market price. */
  amountText: string | null;
  /** The currency symbol, word or code written with the amount, or an empty string. */
  currencySymbol: string;
}

export interface ParsedProduct {
  name: string;
  description: string;
  prices: ParsedPrice[];
  imageUrl: string | null;
  /** Set for schema.org data, whose text has no page decoration to remove. */
  isVerbatim?: boolean;
}

export interface ParsedCategory {
  name: string;
  products: ParsedProduct[];
}

/** Returns an amount for comparing with the document's others, or `NaN` for a market price. */
export function estimateAmount({ amountText }: Pick<ParsedPrice, "amountText">): number {
  return Number(amountText?.replace(/\D(?=\d{3})/g, "").replace(",", "."));
}

export function listProducts(categories: readonly ParsedCategory[]): ParsedProduct[] {
  return concatLists(categories.map((category) => category.products));
}

export function countPriced(categories: readonly ParsedCategory[]): number {
  return categories.reduce(
    (count, { products }) => count + products.filter(({ prices }) => prices.length > 0).length,
    0,
  );
}

/** Appends `product` to the last category if that is named `categoryName`, else to a new one. */
export function appendProduct(
  categories: ParsedCategory[],
  categoryName: string,
  product: ParsedProduct,
): void {
  const lastCategory = categories.at(-1);
  if (lastCategory?.name === categoryName) lastCategory.products.push(product);
  else categories.push({ name: categoryName, products: [product] });
}
