import { createCounter } from "../collections";
import { estimateAmount } from "../parsed-menu";
import type { ScannedRun } from "./scan-prices";

/** A price below this share of another is more likely for a glass or a half portion. */
const MIN_SALE_RATIO = 0.5;

function getAmount({ matches: [match], run }: ScannedRun): number {
  const isWholeRun = match && match.end - match.start === run.text.length;
  return isWholeRun ? estimateAmount(match) : NaN;
}

/** Returns the two prices, higher first, if they are presented as an offer's old and new price are. */
function findSalePair(left: ScannedRun, right: ScannedRun | undefined): [ScannedRun, ScannedRun][] {
  if (right?.index !== left.index + 1 || right.run.style === left.run.style) return [];
  const [higher, lower] = getAmount(left) > getAmount(right) ? [left, right] : [right, left];
  const ratio = getAmount(lower) / getAmount(higher);
  // Sizes ascend, each in a like element.
  const mayBeSizes = lower === left && left.run.depth === right.run.depth;
  return ratio >= MIN_SALE_RATIO && ratio < 1 && !mayBeSizes ? [[higher, lower]] : [];
}

/**
 * Removes the old prices that a style sheet crosses out: those beside a lower price, in a style that
 * no product's only price has. Where most products have two, blocks are taken for columns, and like
 * elements on one line make the price unknown.
 */
export function removeOldPrices(pricedRuns: readonly ScannedRun[]): void {
  const tags = pricedRuns.filter(({ matches }) => matches.length > 0);
  const pairs = tags.flatMap((tag, position) => findSalePair(tag, tags[position + 1]));
  if (pairs.length === 0) return;
  const countTags = createCounter(tags.map(({ run }) => run.style));
  const countPaired = createCounter(pairs.map(([higher]) => higher.run.style));
  const arePairsUsual = pairs.length > (tags.length - pairs.length) * 0.6;
  for (const [higher, lower] of pairs) {
    if (countPaired(higher.run.style) < countTags(higher.run.style) * 0.8) continue;
    if (arePairsUsual && higher.run.startsLine && lower.run.startsLine) continue;
    higher.matches = [];
    if (arePairsUsual && higher.run.depth === lower.run.depth)
      lower.matches = lower.matches.map((match) => ({ ...match, amountText: "" }));
  }
}
