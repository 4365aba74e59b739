import { getRatio, groupBy } from "../collections";
import type { ParsedCategory, ParsedPrice, ParsedProduct } from "../parsed-menu";
import {
  getImageUrl,
  getPlainText,
  isJsonObject,
  listObjects,
  MAX_JSON_DEPTH,
  type JsonObject,
} from "./json-values";

interface FoundProduct {
  product: ParsedProduct;
  source: JsonObject;
  /** The name of the object that lists the product. */
  parentName: string;
  /** The property that lists the product. */
  parentKey: string;
}

const NAME_KEY =
  /^(?:(?:item|product|dish|display|category|section)_?)?(?:name|title|label|nombre|nome|nom|naam|namn|nazev|nama|titulo)$/i;
const DESCRIPTION_KEY =
  /^(?:item|product|short)?_?(?:desc|descri\w+|beschreibung|ingredients|popis)$/i;
const PRICE_KEY =
  /^(?:base|unit|item|display|formatted)?_?(?:prices?|preis|prix|precio|preco|prezzo|prijs|pris|cena|harga|fiyat)_?(?:info|money|(?:in_?)?cents)?$/i;
const AMOUNT_KEY = /^(?:price|amount|value|formatted)$/i;
const VARIANTS_KEY = /^(?:variants|variations|sizes|portions)$/i;
const MODIFIERS_KEY = /modifier|add_?ons|toppings|choices|option_?(?:groups|sets|lists)/i;
const IMAGE_KEY = /image|photo|picture|thumb|^img|^foto/i;
const LARGE_IMAGE_KEY = /original|large|full/i;
const CATEGORY_KEY = /^(?:cat|categor\w*|kategor\w*|section|group)_?(?:name|id)?$/i;
const CURRENCY_KEY = /^(?:price_?)?currency_?(?:code|iso)?$/i;
/** Currencies in which most dishes cost far less than 200. */
const HIGH_VALUE_CURRENCY = /^(?:EUR|USD|GBP|CHF|CAD|AUD|NZD|SGD|PLN|€|£)$/i;
const GENERIC_LIST_KEY = /items|products|dishes|data|menu|nodes?|edges|results|\d/i;

function findValue(object: JsonObject, keyPattern: RegExp): unknown {
  for (const key in object) {
    if (object[key] !== null && keyPattern.test(key)) return object[key];
  }
  return undefined;
}

function getName(object: JsonObject): string {
  const name = findValue(object, NAME_KEY);
  return getPlainText(isJsonObject(name) ? Object.values(name)[0] : name);
}

/** Reads an amount, a money object, a list of either, or an object that maps sizes to amounts. */
function readPrices(value: unknown, label: string): ParsedPrice[] {
  const createPrices = (amount: unknown, amountLabel: string): ParsedPrice[] => {
    const amountText = getPlainText(amount);
    return /\d/.test(amountText) ? [{ label: amountLabel, amountText, currencySymbol: "" }] : [];
  };
  return [value].flat().flatMap((entry) => {
    if (!isJsonObject(entry)) return createPrices(entry, label);
    const amount = findValue(entry, AMOUNT_KEY);
    if (amount !== undefined)
      return createPrices(amount, getName(entry) || getPlainText(entry.size) || label);
    return Object.entries(entry).flatMap(([size, sizeAmount]) => createPrices(sizeAmount, size));
  });
}

function findPrices(object: JsonObject): ParsedPrice[] {
  const key = Object.keys(object).find((name) => PRICE_KEY.test(name)) ?? "";
  const value = object[key];
  const prices = readPrices(
    /cents/i.test(key) && typeof value === "number" ? value / 100 : value,
    "",
  );
  if (prices.length > 0) return prices;
  return listObjects(findValue(object, VARIANTS_KEY)).flatMap((variant) =>
    readPrices(findValue(variant, PRICE_KEY), getName(variant) || getPlainText(variant.size)),
  );
}

/** Whether the data counts in minor units without saying so, as in `1250` for 12.50 EUR. */
function isInCents(prices: readonly ParsedPrice[], currencySymbol: string): boolean {
  return (
    HIGH_VALUE_CURRENCY.test(currencySymbol) &&
    prices.every(({ amountText }) => /^\d+$/.test(amountText ?? "")) &&
    getRatio(prices, ({ amountText }) => Number(amountText) >= 200) > 0.7
  );
}

function findImageUrl(object: JsonObject): string | null {
  const keys = Object.keys(object).filter((key) => IMAGE_KEY.test(key) && getImageUrl(object[key]));
  return getImageUrl(object[keys.find((key) => LARGE_IMAGE_KEY.test(key)) ?? keys[0] ?? ""]);
}

function listOptionIds(modifierGroups: unknown): string[] {
  return listObjects(modifierGroups)
    .flatMap((group) => Object.values(group).flatMap((value) => listObjects(value)))
    .map((option) => getPlainText(option.id))
    .filter(Boolean);
}

/** Finds products, as objects with a name and a price, anywhere in an application's data. */
export function extractEmbeddedMenu(documents: readonly unknown[]): ParsedCategory[] {
  const foundProducts: FoundProduct[] = [];
  /** Names by their object's ID, and by the IDs that their object lists. */
  const namesById = new Map<string, string>();
  const namesByMemberId = new Map<string, string>();
  const optionIds = new Set<string>();
  let currencySymbol = "";

  function visitValue(value: unknown, parentName: string, parentKey: string, depth: number): void {
    if (depth > MAX_JSON_DEPTH) return;
    for (const source of listObjects(value)) {
      const name = getName(source);
      const prices = name ? findPrices(source) : [];
      currencySymbol ||= getPlainText(findValue(source, CURRENCY_KEY));
      if (prices.length > 0) {
        const description = getPlainText(findValue(source, DESCRIPTION_KEY));
        const product = { name, description, prices, imageUrl: findImageUrl(source) };
        foundProducts.push({ product, source, parentName, parentKey });
        continue;
      }
      if (name && source.id !== undefined) namesById.set(getPlainText(source.id), name);
      const listName = name || getPlainText(findValue(source, CATEGORY_KEY));
      for (const [key, child] of Object.entries(source)) {
        if (name && Array.isArray(child) && /ids$/i.test(key)) {
          for (const id of child) namesByMemberId.set(getPlainText(id), name);
        }
        if (typeof child !== "object") continue;
        if (MODIFIERS_KEY.test(key)) listOptionIds(child).forEach((id) => optionIds.add(id));
        else visitValue(child, listName, key, depth + 1);
      }
    }
  }

  function getCategoryName({ source, parentName, parentKey }: FoundProduct): string {
    const category = findValue(source, CATEGORY_KEY);
    const reference = isJsonObject(category) ? getName(category) : getPlainText(category);
    const ownName = namesById.get(reference) ?? (/\d/.test(reference) ? "" : reference);
    return (
      namesByMemberId.get(getPlainText(source.id)) ??
      (ownName || parentName || (GENERIC_LIST_KEY.test(parentKey) ? "" : parentKey))
    );
  }

  for (const document of documents) visitValue(document, "", "", 0);
  const prices = foundProducts.flatMap(({ product }) => product.prices);
  const usesCents = isInCents(prices, currencySymbol);
  for (const price of prices) {
    price.currencySymbol = currencySymbol;
    if (usesCents) price.amountText = (Number(price.amountText) / 100).toFixed(2);
  }
  // A flat list of products can include their options, which no category lists.
  const menuProducts = foundProducts.filter(
    (found) => !optionIds.has(getPlainText(found.source.id)) || getCategoryName(found) !== "",
  );
  // Application state often holds a product twice: under its category and in a flat list.
  return [...groupBy(menuProducts, getCategoryName)].map(([name, members]) => ({
    name,
    products: [
      ...new Map(
        members.map(({ product, source }) => [
          `${getPlainText(source.id)} ${product.name} ${product.prices[0]?.amountText ?? ""}`,
          product,
        ]),
      ).values(),
    ],
  }));
}
