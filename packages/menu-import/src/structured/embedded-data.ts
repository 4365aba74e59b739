import { groupBy } from "../collections";
import type { ParsedCategory, ParsedProduct } from "../parsed-menu";
import { findPrices, usesMinorUnits } from "./embedded-prices";
import {
  findText,
  findValue,
  getImageUrl,
  getPlainText,
  isJsonObject,
  listObjects,
  MAX_JSON_DEPTH,
  type JsonObject,
} from "./json-values";

interface FoundProduct {
  id: string;
  product: ParsedProduct;
  /** The name or ID of the category that the product states. */
  categoryReference: string;
  /** The name of the object or property that lists the product. */
  listName: string;
}

const ID_KEY = /^(?:_?id|[ug]uid|__ref)$/;
const NAME_KEY =
  /^(?:(?:item|product|dish|display)_?)?(?:name|title|titel|label|nombre|nome|nom|naam|namn|nazev|nama|titulo)(?:_[a-z]{2}|en)?$/i;
const DESCRIPTION_KEY =
  /^(?:item|product|short)?_?(?:desc|descri\w+|beschreibung|ingredients|popis)$/i;
const MODIFIERS_KEY = /modifier|add_?ons|toppings|choices|option_?(?:groups|sets|lists)|^options$/i;
const IMAGE_KEY = /image|photo|picture|thumb|^img|^foto|^media|^file/i;
const LARGE_IMAGE_KEY = /original|large|full/i;
const CATEGORY_KEY = /^(?:menu_?)?(?:cat|[ck]ategor\w*|section|group)_?(?:name|id)?s?$/i;
const CURRENCY_KEY = /^(?:price_?)?currency_?(?:code|iso)?$/i;
const GENERIC_LIST_KEY = /item|product|dishes|data|menu|nodes|edges|results|ids$|\d/i;

/** Returns the ID of `value`, without the type that a normalized cache puts before it. */
function getId(value: unknown): string {
  return getPlainText(isJsonObject(value) ? findValue(value, ID_KEY) : value).replace(/^\w+:/, "");
}

function getName(object: JsonObject): string {
  const name = findValue(object, NAME_KEY);
  return getPlainText(isJsonObject(name) ? Object.values(name)[0] : name);
}

function findImageUrl(object: JsonObject): string | null {
  const keys = Object.keys(object).filter((key) => IMAGE_KEY.test(key) && getImageUrl(object[key]));
  return getImageUrl(object[keys.find((key) => LARGE_IMAGE_KEY.test(key)) ?? keys[0] ?? ""]);
}

function listOptionIds(modifierGroups: unknown): string[] {
  return listObjects(modifierGroups)
    .flatMap((group) => listObjects(Object.values(group)))
    .map(getId)
    .filter(Boolean);
}

/** Application state often holds a product twice: under its category and in a flat list. */
function listDistinctProducts(members: readonly FoundProduct[]): ParsedProduct[] {
  const getKey = ({ id, product }: FoundProduct): string =>
    [id, product.name, product.prices[0]?.amountText].join();
  return [...new Map(members.map((found) => [getKey(found), found.product])).values()];
}

/** Finds products, as objects with a name and a price, anywhere in an application's data. */
export function extractEmbeddedMenu(
  documents: readonly unknown[],
  venueCurrency = "",
): ParsedCategory[] {
  const foundProducts: FoundProduct[] = [];
  /** Names by their object's ID, and by the IDs that their object lists. */
  const namesById = new Map<string, string>();
  const namesByMemberId = new Map<string, string>();
  const optionIds = new Set<string>();
  const visitedValues = new Set<unknown>();
  let currencySymbol = "";

  /** Below a product `listName` is `null`, and only a currency is looked for. */
  function visitValue(value: unknown, key: string, listName: string | null, depth: number): void {
    if (typeof value !== "object" || depth > MAX_JSON_DEPTH || visitedValues.has(value)) return;
    visitedValues.add(value);
    if (Array.isArray(value)) {
      const name = listName === "" && !GENERIC_LIST_KEY.test(key) ? key : listName;
      for (const item of value) visitValue(item, key, name, depth + 1);
    } else if (isJsonObject(value)) {
      currencySymbol ||= findText(findValue(value, CURRENCY_KEY), /code$/i);
      const name = listName === null ? null : readObject(value, key, listName);
      for (const [childKey, child] of Object.entries(value)) {
        if (MODIFIERS_KEY.test(childKey)) listOptionIds(child).forEach((id) => optionIds.add(id));
        else visitValue(child, childKey, name, depth + 1);
      }
    }
  }

  /** Records `source` as a product or a possible category. Returns its children's `listName`. */
  function readObject(source: JsonObject, key: string, listName: string): string | null {
    const name = getName(source);
    const category = findValue(source, CATEGORY_KEY);
    if (!name) return typeof category === "string" ? category : listName;
    const id = getId(source) || key;
    const prices = findPrices(source);
    if (prices.length > 0) {
      const description = getPlainText(findValue(source, DESCRIPTION_KEY));
      const product = { name, description, prices, imageUrl: findImageUrl(source) };
      foundProducts.push({
        id,
        product,
        categoryReference: findText(category, NAME_KEY),
        listName,
      });
      return null;
    }
    // Other tables, such as tags, can use the same IDs as categories.
    if (CATEGORY_KEY.test(key) || !namesById.has(id)) namesById.set(id, name);
    for (const [childKey, child] of Object.entries(source)) {
      if (!Array.isArray(child) || !GENERIC_LIST_KEY.test(childKey)) continue;
      const references = child.filter((member) => !isJsonObject(member) || !getName(member));
      for (const reference of references) namesByMemberId.set(getId(reference), name);
    }
    return name;
  }

  function getCategoryName({ id, categoryReference, listName }: FoundProduct): string {
    const statedName = /\d/.test(categoryReference) ? "" : categoryReference;
    return namesByMemberId.get(id) ?? namesById.get(categoryReference) ?? (statedName || listName);
  }

  visitValue(documents, "", "", 0);
  const prices = foundProducts.flatMap(({ product }) => product.prices);
  const isInCents = usesMinorUnits(prices, currencySymbol || venueCurrency);
  for (const price of prices) {
    price.currencySymbol = currencySymbol;
    if (isInCents) price.amountText = (Number(price.amountText) / 100).toFixed(2);
  }
  // A flat list of products can include their options, which no category lists.
  const menuProducts = foundProducts.filter(
    (found) => !optionIds.has(found.id) || getCategoryName(found) !== "",
  );
  return [...groupBy(menuProducts, getCategoryName)].map(([name, members]) => ({
    name,
    products: listDistinctProducts(members),
  }));
}
