import { findMaxBy } from "../../collections";
import {
  isPriced,
  isPriceTag,
  isWorded,
  MIN_PARAGRAPH_SPACING,
  type TextBlock,
  type TextLine,
} from "./text-lines";

/** In multiples of the font size. */
const MAX_BASELINE_OFFSET = 1.2;
const MIN_LEADING_PRICE_RATIO = 0.8;

/** Moves each price that stands beside text, but off its baseline, to the nearest line. */
export function attachOffsetPrices(block: TextBlock): TextBlock {
  const pricesByLine = new Map<TextLine, TextLine>();
  block.forEach((prices, index) => {
    if (isWorded(prices) || !isPriced(prices)) return;
    const [{ y, left, fontSize }] = prices;
    const getOffset = ([span]: TextLine): number => Math.abs(span.y - y);
    const candidates = [block[index - 1], block[index + 1]].filter(
      (line): line is TextLine =>
        !!line &&
        !isPriced(line) &&
        !pricesByLine.has(line) &&
        getOffset(line) < fontSize * MAX_BASELINE_OFFSET &&
        line.every(({ right }) => right < left),
    );
    const nearestLine = findMaxBy(candidates, (line) => -getOffset(line));
    if (nearestLine) pricesByLine.set(nearestLine, prices);
  });
  const movedLines = new Set(pricesByLine.values());
  return block
    .filter((line) => !movedLines.has(line))
    .map((line) => [...line, ...(pricesByLine.get(line) ?? [])]);
}

/** Whether the line at `index` holds only a price, and starts a paragraph. */
function isLeadingPrice(block: TextBlock, index: number): boolean {
  const [above, line, below] = [-1, 0, 1].map((offset) => block[index + offset]);
  if (!line || !below || !line.every(isPriceTag) || !isWorded(below) || isPriced(below))
    return false;
  return !above || line[0].y - above[0].y > (below[0].y - line[0].y) * MIN_PARAGRAPH_SPACING;
}

/** Moves each price to the line below it, in a menu that puts most prices above their names. */
export function moveLeadingPrices(blocks: readonly TextBlock[]): readonly TextBlock[] {
  const priceLines = new Set(
    blocks.flatMap((block) => block.filter((_line, index) => isLeadingPrice(block, index))),
  );
  if (priceLines.size <= blocks.flat().filter(isPriced).length * MIN_LEADING_PRICE_RATIO)
    return blocks;
  return blocks.map((block) =>
    block.flatMap((line, index): TextLine[] => {
      const above = block[index - 1];
      if (priceLines.has(line)) return [];
      return [above && priceLines.has(above) ? [...line, ...above] : line];
    }),
  );
}
