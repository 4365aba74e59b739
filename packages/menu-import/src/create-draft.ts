import {
  FLAGGED_PRICE,
  getCurrencyDecimalCount,
  LIMITS,
  matchLanguage,
  type DraftProduct,
  type ImportDraft,
} from "@cloche/domain";
import { cleanDescription, cleanName, limitText } from "./clean-text";
import { findMostFrequent, memoize } from "./collections";
import { listProducts, type ParsedCategory, type ParsedProduct } from "./parsed-menu";
import { detectCurrency, readPrice, type CurrencyHints } from "./price-reader";
import { resolveWebUrl } from "./web-url";

interface DraftHints extends CurrencyHints {
  /** Larger renditions by the address of the displayed photo. */
  largeImageUrls?: ReadonlyMap<string, string>;
}

/** `9`, `9.5` or `9,50`: the usual printed amount, which needs no decimal arithmetic to be stored. */
const PLAIN_AMOUNT = /^([1-9]\d{0,5})(?:[.,](\d\d?))?$/;

function resolveImageUrl(
  reference: string | null | undefined,
  baseUrl: URL | undefined,
): string | undefined {
  return reference ? resolveWebUrl(reference, baseUrl)?.href : undefined;
}

/**
 * A printed `25.000` is thousands, except in the currencies whose menus show three decimals. It is
 * ambiguous if `centsSeparator`, which most of the menu's prices have, is its separator too.
 */
function readPrintedPrice(text: string, currency: string, centsSeparator: string): string | null {
  const [, units, cents = ""] = PLAIN_AMOUNT.exec(text) ?? [];
  if (units) return `${units}.${cents.padEnd(2, "0")}`;
  const [, separator] = /[1-9]\d*([.,])\d{3}$/.exec(text) ?? [];
  const showsThreeDecimals = getCurrencyDecimalCount(currency) === 3 && currency !== "IQD";
  if (separator === centsSeparator && !showsThreeDecimals) return null;
  const decimalSeparator = (separator === ".") === showsThreeDecimals ? "." : ",";
  return readPrice(text, { fractionDigits: 3, decimalSeparator });
}

function createDraftProduct(
  product: ParsedProduct,
  readAmount: (text: string) => string | null,
  { baseUrl, largeImageUrls }: DraftHints,
): DraftProduct {
  const variants = product.prices
    .slice(0, LIMITS.variantsPerProduct)
    .map(({ label, amountText }) => ({
      name: label && cleanName(label),
      price: readAmount(amountText ?? ""),
    }))
    // Ordering systems list 0 for a product whose price depends on a choice.
    .filter(({ price }) => Number(price) > 0)
    .filter(
      ({ name, price }, index, all) =>
        index === all.findIndex((other) => other.price === price && (other.name === name || !name)),
    );
  const [first] = variants;
  const marketPrice = !first && product.prices[0]?.amountText === null;
  return {
    name: product.isVerbatim ? limitText(product.name, LIMITS.nameLength) : cleanName(product.name),
    description: cleanDescription(product.description),
    portion: first && variants.length === 1 ? limitText(first.name, LIMITS.portionLength) : "",
    price: marketPrice ? null : (first?.price ?? FLAGGED_PRICE),
    marketPrice,
    flagged: !first && !marketPrice,
    variants: variants.length > 1 ? variants : [],
    imageUrl: resolveImageUrl(product.imageUrl, baseUrl) ?? null,
    largeImageUrl: resolveImageUrl(largeImageUrls?.get(product.imageUrl ?? ""), baseUrl),
  };
}

/** Cleans the text of a page's or PDF's menu, parses its prices and resolves its photo URLs. */
export function createDraft(categories: readonly ParsedCategory[], hints: DraftHints): ImportDraft {
  const prices = listProducts(categories).map((product) => product.prices[0]);
  const currency = detectCurrency(
    prices.map((price) => price?.currencySymbol ?? ""),
    hints,
  );
  const centsSeparator = findMostFrequent(prices.map((price) => price?.amountText?.at(-3))) ?? "";
  const readAmount = memoize((text: string) =>
    readPrintedPrice(text, currency ?? hints.venueCurrency ?? "", centsSeparator),
  );
  return {
    currency,
    language: matchLanguage(hints.languageTag ?? "") ?? null,
    categories: categories
      .map(({ name, products }) => ({
        name: cleanName(name),
        items: products
          .map((product) => createDraftProduct(product, readAmount, hints))
          .filter((product) => product.name !== ""),
      }))
      .filter((category) => category.items.length > 0),
    suggestedUrls: [],
    ignoredColumns: [],
  };
}
