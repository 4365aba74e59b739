import Big from "big.js";

// prettier-ignore
const ZERO_DECIMAL_CURRENCIES = [
  "BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND", "VUV", "XAF",
  "XOF", "XPF",
];
const THREE_DECIMAL_CURRENCIES = ["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"];

/** ISO 4217 gives these a minor unit that menus leave out of whole amounts. */
const WHOLE_AMOUNT_CURRENCIES = ["COP", "CZK", "HUF", "IDR", "IQD", "IRR", "LBP", "PKR", "TWD"];

const priceFormatters = new Map<string, Intl.NumberFormat>();

/** The ISO 4217 minor unit. It is not read from `Intl`, whose data differs between runtimes. */
export function getCurrencyDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Returns the stored form of an amount: two decimals, or three where the third is not zero. */
export function normalizePrice(amount: string | number): string {
  return new Big(amount).toFixed(3).replace(/0$/, "");
}

/** Changes `price` by `percent`, rounding half up to the minor unit of `currency`. */
export function adjustPrice(price: string, percent: number, currency: string): string {
  const adjusted = new Big(percent).plus(100).times(price).times("0.01");
  return normalizePrice(adjusted.toFixed(getCurrencyDecimalCount(currency), Big.roundHalfUp));
}

export function applyDiscount(price: string, discountPct: number, currency: string): string {
  return adjustPrice(price, -discountPct, currency);
}

/** Formats `price` with its currency symbol in the number format of `locale`. */
export function formatPrice(price: string, currency: string, locale: string): string {
  const amount = Number(adjustPrice(price, 0, currency));
  const isWholeAmount = Number.isInteger(amount) && WHOLE_AMOUNT_CURRENCIES.includes(currency);
  const decimalCount = isWholeAmount ? 0 : getCurrencyDecimalCount(currency);
  const formatterKey = `${locale} ${currency} ${decimalCount}`;
  let formatter = priceFormatters.get(formatterKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    priceFormatters.set(formatterKey, formatter);
  }
  return formatter.format(amount);
}
