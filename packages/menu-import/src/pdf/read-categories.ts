import { getRatio } from "../collections";
import { isMenu } from "../is-menu";
import { extractMenu } from "../layout/extract-menu";
import { FOOD_WORD } from "../layout/food-words";
import { scanPrices } from "../layout/scan-prices";
import { listProducts, type ParsedCategory } from "../parsed-menu";
import { createRuns } from "./create-runs";
import { isPriced, isWorded, type TextLine } from "./lines/text-lines";
import { groupIntoProducts } from "./products/product-lines";
import { readProducts } from "./products/read-products";

// Shares of a document's lines.
const MIN_FOOD_RATIO = 0.07;
const MIN_MARKED_PRICE_RATIO = 0.1;
const MIN_BARE_PRICE_RATIO = 0.4;
const MIN_PRICED_RATIO = 0.08;

/** Whether many lines end with a price. Bare numbers need more, because they also number clauses. */
function isPriceList(lines: readonly TextLine[]): boolean {
  const prices = lines.filter(isWorded).flatMap((line) => {
    const text = line.at(-1)?.text ?? "";
    return scanPrices(text).filter(({ end }) => end === text.length);
  });
  const markedPrices = prices.filter(({ evidence }) => evidence !== "bare");
  return (
    markedPrices.length >= lines.length * MIN_MARKED_PRICE_RATIO ||
    prices.length >= lines.length * MIN_BARE_PRICE_RATIO
  );
}

function namesFood(line: TextLine): boolean {
  return line.some(({ text }) => FOOD_WORD.test(text));
}

/** Without prices to divide the lines, dishes are recognised by their words, as on a web page. */
function readSparselyPricedMenu(lines: readonly TextLine[]): ParsedCategory[] {
  const categories = extractMenu(createRuns(lines), true);
  // Among this much text, numbers without a currency are those of pages and sections.
  const numberedRatio = getRatio(
    listProducts(categories),
    ({ prices }) => prices[0]?.currencySymbol === "",
  );
  return numberedRatio > 0.5 ? [] : categories;
}

/** Returns the menu in `lines`, or no category if they are another kind of document. */
export function readCategories(lines: readonly TextLine[]): ParsedCategory[] {
  if (getRatio(lines, namesFood) < MIN_FOOD_RATIO && !isPriceList(lines)) return [];
  if (getRatio(lines, isPriced) < MIN_PRICED_RATIO) return readSparselyPricedMenu(lines);
  const categories = readProducts(groupIntoProducts(lines));
  return isMenu(categories, true) ? categories : [];
}
