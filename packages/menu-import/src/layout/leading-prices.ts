import { createCounter, getRatio, groupBy } from "../collections";
import type { Token } from "./text-run";

const MIN_PRICE_COUNT = 6;

/**
 * Joins each price to the name after it, in place, in a list that puts prices first and has no
 * element around each product.
 */
export function bindLeadingPrices(tokens: readonly Token[]): void {
  const pricesByStyle = groupBy(
    tokens.filter((token) => token.kind === "price" && token.startsLine),
    (token) => token.style,
  );
  if (pricesByStyle.size === 0) return;
  const countStyle = createCounter(tokens.map((token) => token.style));
  for (const prices of pricesByStyle.values()) {
    if (!prices[0] || prices.length < MIN_PRICE_COUNT) continue;
    const styleBefore = tokens.slice(0, prices[0].index).findLast(({ text }) => text)?.style ?? "";
    const nameStyle = tokens[prices[0].index + 1]?.style;
    const precedesName = ({ index, boundaryDepth }: Token): boolean => {
      const next = tokens[index + 1];
      return (
        next?.kind === "text" && next.style === nameStyle && next.boundaryDepth >= boundaryDepth
      );
    };
    if (getRatio(prices, precedesName) < 0.95) continue;
    // Where names come first, the text before the first price is in a style that most products have.
    if (countStyle(styleBefore) >= prices.length / 2) continue;
    for (const name of prices.filter(precedesName).flatMap(({ index }) => tokens[index + 1] ?? []))
      name.boundaryDepth = Math.floor(name.boundaryDepth) + 0.5;
  }
}
