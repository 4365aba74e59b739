import { getRatio } from "./collections";
import { FOOD_WORD } from "./layout/food-words";
import { getSentenceScore } from "./layout/text-shape";
import { listProducts, type ParsedCategory } from "./parsed-menu";

const MIN_PRODUCT_COUNT = 3;
/** A price list this long is taken for a menu even if no word in it is a known food. */
const LONG_PRICE_LIST_LENGTH = 15;
const DISTANCE = /\d ?(?:km|mi|miles?)\b/;

/** Whether most entries state a distance, as the venues in a directory do. */
function isVenueDirectory(categories: readonly ParsedCategory[]): boolean {
  const sample = listProducts(categories).slice(0, LONG_PRICE_LIST_LENGTH);
  return (
    getRatio(sample, ({ name, description }) => DISTANCE.test(name) || DISTANCE.test(description)) >
    0.5
  );
}

/** Returns the share of the products whose text or category names a known food or drink. */
export function getFoodRatio(categories: readonly ParsedCategory[]): number {
  const texts = categories.flatMap((category) =>
    category.products.map((product) => `${product.name} ${category.name} ${product.description}`),
  );
  return getRatio(texts.slice(0, 100), (text) => FOOD_WORD.test(text));
}

/** Tells a menu from other price lists, such as fees, plans and shop goods. */
export function isMenu(categories: readonly ParsedCategory[], isTitledMenu: boolean): boolean {
  const names = listProducts(categories).map((product) => product.name);
  if (names.length < (isTitledMenu ? 2 : MIN_PRODUCT_COUNT)) return false;
  if (isVenueDirectory(categories)) return false;
  if (names.length >= LONG_PRICE_LIST_LENGTH && isTitledMenu) return true;
  const foodRatio = getFoodRatio(categories);
  if (names.length >= LONG_PRICE_LIST_LENGTH) return foodRatio > 0.1;
  return (
    foodRatio > (isTitledMenu ? 0 : 0.25) &&
    getRatio(names, (name) => getSentenceScore(name) < 2) > 0.6
  );
}
