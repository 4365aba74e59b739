import { getRatio } from "../collections";
import { estimateAmount, type ParsedPrice } from "../parsed-menu";
import { findPriceGroups } from "./price-groups";
import type { Token } from "./text-run";
import { isCategoryName, PRICE_FOR_EACH, SET_MENU_TITLE } from "./vocabulary";

/** Returns the prices in the `introduction` of a category: its heading and the text before its first product. */
export function findCategoryPrices(
  introduction: readonly Token[],
  ownPrices: readonly ParsedPrice[],
): ParsedPrice[] {
  const groups = findPriceGroups(introduction.map((token, index) => ({ ...token, index }))).filter(
    // Where no dish has its own price, a plain number is more likely a count or part of an address.
    ({ first }) => ownPrices.length > 0 || /\D/.test(first.text),
  );
  if (groups.length === 1) return groups[0]?.prices ?? [];
  return groups.flatMap(({ first, prices }) =>
    prices.map((price) => ({
      ...price,
      label: price.label || (introduction[first.index - 1]?.text ?? ""),
    })),
  );
}

/**
 * Whether the price in the `introduction` of a category is for a whole meal, not for each dish: it
 * says so, or the price is far above `ownPrices`, which the menu's other dishes have.
 */
export function isSetMenu(
  introduction: readonly Token[],
  ownPrices: readonly ParsedPrice[],
): boolean {
  const price = introduction.find((token) => token.price)?.price;
  const texts = introduction.map(({ text }) => text);
  if (!price || texts.some((text) => PRICE_FOR_EACH.test(text))) return false;
  if (texts.some((text) => SET_MENU_TITLE.test(text))) return true;
  return (
    !isCategoryName(texts[0] ?? "") &&
    getRatio(ownPrices, (other) => estimateAmount(other) * 1.5 < estimateAmount(price)) > 0.9
  );
}
