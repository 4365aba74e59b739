import {
  getCurrenciesForSymbol,
  normalizePrice,
  parsePrice,
  priceSchema,
  type PriceParseOptions,
} from "@cloche/domain";
import { findMostFrequent } from "./collections";

/** Returns the stored form of the price in `text`, or `null` if it is invalid or ambiguous. */
export function readPrice(text: string, options: PriceParseOptions): string | null {
  const result = parsePrice(text, options);
  return result.status === "valid" && priceSchema.safeParse(result.price).success
    ? normalizePrice(result.price)
    : null;
}

export interface CurrencyHints {
  venueCurrency?: string;
  languageTag?: string;
  baseUrl?: URL;
}

function getLikelyRegion(languageTag = ""): string | undefined {
  const tag = /^[a-z]{2}(?:-[a-z]{2})?\b/i.exec(languageTag)?.[0];
  return tag && new Intl.Locale(tag).maximize().region;
}

/**
 * Returns the currency of the most frequent symbol. For a shared symbol such as `$` or `kr`, the
 * venue's currency is preferred, then the country of the site's domain or language.
 */
export function detectCurrency(symbols: readonly string[], hints: CurrencyHints): string | null {
  const symbol = findMostFrequent(symbols.filter(Boolean)) ?? "";
  const currencies =
    /^[A-Z]{3}$/.test(symbol) && getCurrenciesForSymbol(symbol).length === 0
      ? [symbol]
      : getCurrenciesForSymbol(symbol);
  if (currencies.length < 2) return currencies[0] ?? null;
  // An ISO 4217 code starts with its country's code.
  const prefixes = [
    hints.venueCurrency,
    hints.baseUrl?.hostname.split(".").at(-1)?.toUpperCase(),
    getLikelyRegion(hints.languageTag),
  ];
  const [hinted] = prefixes.flatMap((prefix) =>
    currencies.filter((currency) => prefix && currency.startsWith(prefix)),
  );
  return hinted ?? currencies[0] ?? null;
}
