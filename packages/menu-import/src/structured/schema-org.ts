import { MARKET_PRICE } from "../layout/vocabulary";
import { appendProduct, type ParsedCategory, type ParsedPrice } from "../parsed-menu";
import {
  findValue,
  getImageUrl,
  getPlainText,
  listObjects,
  MAX_JSON_DEPTH,
  type JsonObject,
} from "./json-values";

function hasType(node: JsonObject, pattern: RegExp): boolean {
  return [node["@type"]].flat().some((type) => typeof type === "string" && pattern.test(type));
}

function listPrices(item: JsonObject): ParsedPrice[] {
  const offers = listObjects(item.offers ?? item).flatMap((offer) =>
    listObjects(offer.offers ?? offer),
  );
  return offers.flatMap<ParsedPrice>((offer) => {
    const [specification] = listObjects(offer.priceSpecification);
    const amountText = getPlainText(findValue(offer, /^(?:low)?price$/i) ?? specification?.price);
    const currencySymbol = getPlainText(offer.priceCurrency ?? specification?.priceCurrency);
    const label = offer === item ? "" : getPlainText(offer.name ?? offer.description);
    if (MARKET_PRICE.test(amountText || label))
      return { label: "", amountText: null, currencySymbol };
    return amountText ? { label, amountText, currencySymbol } : [];
  });
}

function readSections(document: unknown): ParsedCategory[] {
  const categories: ParsedCategory[] = [];

  function visitValue(value: unknown, categoryName: string, depth: number): void {
    if (typeof value !== "object" || depth > MAX_JSON_DEPTH) return;
    for (const node of listObjects(value)) {
      const name = getPlainText(node.name);
      if (hasType(node, /MenuItem$/)) {
        appendProduct(categories, categoryName, {
          name,
          description: getPlainText(node.description),
          prices: listPrices(node),
          imageUrl: getImageUrl(node.image),
          isVerbatim: true,
        });
        continue;
      }
      const sectionName = hasType(node, /Menu(?:Section)?$/) ? name : "";
      for (const child of Object.values(node))
        visitValue(child, sectionName || categoryName, depth + 1);
    }
  }

  visitValue(document, "", 0);
  return categories;
}

/**
 * Reads the `MenuSection` and `MenuItem` nodes in schema.org data. A later document adds to an
 * earlier one's section of the same name, without repeating its products.
 */
export function extractSchemaOrgMenu(documents: readonly unknown[]): ParsedCategory[] {
  const categories: ParsedCategory[] = [];
  for (const document of documents) {
    const earlierByName = new Map(categories.map((category) => [category.name, category]));
    for (const section of readSections(document)) {
      const earlier = earlierByName.get(section.name);
      const earlierNames = new Set(earlier?.products.map(({ name }) => name));
      if (earlier)
        earlier.products = earlier.products.concat(
          section.products.filter(({ name }) => !earlierNames.has(name)),
        );
      else categories.push(section);
    }
  }
  return categories;
}
