import { getRatio } from "../collections";
import type { ParsedPrice } from "../parsed-menu";
import { findValue, getPlainText, isJsonObject, listObjects, type JsonObject } from "./json-values";

export const PRICE_WORDS = "price|preis|prix|precio|preco|prezzo|prijs|pris|cena|harga|fiyat";
const PRICE_KEY = new RegExp(
  `^(?:base|unit|item|product|default|display|formatted)?_?(?:${PRICE_WORDS})s?_?(?:info|money|(?:in_?)?cents)?$`,
  "i",
);
const SALE_PRICE_KEY = /^(?:sale|discounted|final)_?price$/i;
const AMOUNT_KEY = /^(?:price|amount|value|formatted|pickup)$/i;
const VARIANTS_KEY = /(?:variante?[sn]|variations|sizes|portions|^offers)$/i;
const LABEL_KEY = /^(?:name|title|label|size|nombre|nome|nom)$/i;
/** An amount that most dishes in these currencies stay far below. */
const PRICE_LIMITS: [RegExp, number][] = [
  [/^(?:EUR|USD|GBP|CHF|CAD|AUD|NZD|SGD|PLN|AED|SAR|QAR|ILS|RON|BGN|BRL|MYR|€|£)$/i, 200],
  [/^(?:SEK|NOK|DKK|CZK|INR|TRY|MXN|ZAR|THB|PHP|HKD|TWD|CNY|UAH|RUB)$/i, 4000],
];

/** Reads an amount, a money object, a list of either, or an object that maps sizes to amounts. */
function readPrices(value: unknown, label: unknown): ParsedPrice[] {
  const createPrices = (amount: unknown, size: unknown): ParsedPrice[] => {
    const amountText = getPlainText(amount);
    return /\d/.test(amountText)
      ? [{ label: getPlainText(size), amountText, currencySymbol: "" }]
      : [];
  };
  return [value].flat().flatMap((entry) => {
    if (!isJsonObject(entry)) return createPrices(entry, label);
    const amount = findValue(entry, AMOUNT_KEY);
    if (amount !== undefined) return createPrices(amount, findValue(entry, LABEL_KEY) ?? label);
    return Object.entries(entry).flatMap(([size, sizeAmount]) => createPrices(sizeAmount, size));
  });
}

function findOwnPrices(object: JsonObject, label?: unknown): ParsedPrice[] {
  const salePrice = findValue(object, SALE_PRICE_KEY);
  if (Number(salePrice) > 0) return readPrices(salePrice, label);
  const price = findValue(object, PRICE_KEY);
  const isInCents = typeof price === "number" && price === findValue(object, /cents$/i);
  return readPrices(isInCents ? (price / 100).toFixed(2) : price, label);
}

/** Returns the prices of the variants of `object` if it has several, else its own. */
export function findPrices(object: JsonObject): ParsedPrice[] {
  const prices = findOwnPrices(object);
  const variantPrices = listObjects(findValue(object, VARIANTS_KEY)).flatMap((variant) =>
    findOwnPrices(variant, findValue(variant, LABEL_KEY)),
  );
  // Variants that do not include the product's own price are surcharges on it.
  const isListed = ({ amountText }: ParsedPrice): boolean =>
    amountText === "0" || variantPrices.some((price) => price.amountText === amountText);
  return variantPrices.length > 0 && prices.every(isListed) ? variantPrices : prices;
}

/** Whether `prices` count in minor units without saying so, as in `1250` for 12.50 EUR. */
export function usesMinorUnits(prices: readonly ParsedPrice[], currency: string): boolean {
  const limit = PRICE_LIMITS.find(([pattern]) => pattern.test(currency))?.[1] ?? Infinity;
  const amounts = prices.map(({ amountText }) => amountText ?? "").filter((text) => text !== "0");
  return (
    amounts.every((amount) => /^\d+$/.test(amount)) &&
    getRatio(amounts, (amount) => Number(amount) >= limit) > 0.6
  );
}
