import { appendProduct, type ParsedCategory, type ParsedPrice } from "../parsed-menu";
import {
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
  return offers.flatMap((offer) => {
    const [specification] = listObjects(offer.priceSpecification);
    const amountText = getPlainText(offer.price ?? offer.lowPrice ?? specification?.price);
    const currencySymbol = getPlainText(offer.priceCurrency ?? specification?.priceCurrency);
    const label = offer === item ? "" : getPlainText(offer.name ?? offer.description);
    return amountText ? { label, amountText, currencySymbol } : [];
  });
}

/** Reads the `MenuSection` and `MenuItem` nodes in schema.org data, from JSON-LD or microdata. */
export function extractSchemaOrgMenu(documents: readonly unknown[]): ParsedCategory[] {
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

  for (const document of documents) visitValue(document, "", 0);
  return categories;
}
