import { getNameKey } from "@cloche/domain";
import { groupBy } from "../collections";
import {
  appendProduct,
  countPriced,
  listProducts,
  type ParsedCategory,
  type ParsedPrice,
  type ParsedProduct,
} from "../parsed-menu";

/** Structured data with fewer products than this share of the markup's is only a selection. */
const MIN_COVERAGE = 0.85;
/** Structured data often appends a quantity that the page shows apart from the name: `Soup (400 g)`. */
const TRAILING_QUANTITY = /\(\d[^()]*\)$/;

function getProductKey({ name }: ParsedProduct): string {
  return getNameKey(name);
}

/** Returns an amount's significant digits, in which `12.5` and `12,50 €` are equal. */
function getDigits({ amountText }: ParsedPrice): string {
  return amountText?.replace(/\D/g, "").replace(/^0+|0+$/g, "") ?? "";
}

/** Whether the page shows a price with its currency, and structured data has none of its prices. */
function isOutdated(described: ParsedProduct, shown: ParsedProduct): boolean {
  if (described.prices.length === 0) return true;
  const shownAmounts = shown.prices.map(getDigits);
  return (
    !!shown.prices[0]?.currencySymbol &&
    !described.prices.some((price) => shownAmounts.includes(getDigits(price)))
  );
}

function mergeProducts(described: ParsedProduct, shown: ParsedProduct): ParsedProduct {
  return {
    ...described,
    description: described.description || shown.description,
    prices: isOutdated(described, shown) ? shown.prices : described.prices,
    imageUrl: described.imageUrl ?? shown.imageUrl,
  };
}

/** Adds what the markup shows and structured data omits: photos, descriptions and subcategories. */
function fillFromMarkup(
  structured: readonly ParsedCategory[],
  markup: readonly ParsedCategory[],
): ParsedCategory[] {
  const shownByName = groupBy(listProducts(markup), getProductKey);
  const shownCategories = new Map(
    markup.flatMap((category) => category.products.map((product) => [product, category])),
  );
  const categories: ParsedCategory[] = [];
  const startedCategories = new Set<ParsedCategory>();
  for (const section of structured) {
    let categoryName = section.name;
    for (const product of section.products) {
      const shown =
        shownByName.get(getProductKey(product))?.shift() ??
        shownByName.get(getNameKey(product.name.replace(TRAILING_QUANTITY, "")))?.shift();
      const shownCategory = shown && shownCategories.get(shown);
      if (shownCategory && !startedCategories.has(shownCategory)) {
        startedCategories.add(shownCategory);
        if (markup.length > 1 || !categoryName) categoryName = shownCategory.name || categoryName;
      }
      appendProduct(categories, categoryName, shown ? mergeProducts(product, shown) : product);
    }
  }
  return categories;
}

/** Combines a page's schema.org menu with the menu in its markup. Its values win unless outdated. */
export function mergeMenus(
  structured: readonly ParsedCategory[],
  markup: readonly ParsedCategory[],
): ParsedCategory[] {
  const described = listProducts(structured);
  const describedByName = groupBy(described, getProductKey);
  const shownNames = new Set(listProducts(markup).map(getProductKey));
  const isSubset = [...describedByName.keys()].every((name) => shownNames.has(name));
  const lacksPrices = countPriced(structured) < countPriced(markup) / 2;
  if (!isSubset && !lacksPrices && described.length > shownNames.size * MIN_COVERAGE)
    return fillFromMarkup(structured, markup);

  return markup.map(({ name, products }) => ({
    name,
    products: products.map((shown) => {
      const product = describedByName.get(getProductKey(shown))?.shift();
      return product ? mergeProducts(product, shown) : shown;
    }),
  }));
}
