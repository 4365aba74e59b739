import { getRatio } from "../../collections";
import { getSentenceScore, isUppercase } from "../../layout/text-shape";
import { CATEGORY_WORD } from "../../layout/vocabulary";
import {
  isPriced,
  isPriceTag,
  isStyledAlike,
  MIN_PARAGRAPH_SPACING,
  type Span,
  type TextBlock,
  type TextLine,
} from "./text-lines";

/** How far a price may be from the middle of its group, in multiples of the font size. */
const CENTER_TOLERANCE = 0.3;

function isUnpricedSibling(line: TextLine | undefined, name: Span): boolean {
  if (!line || !isStyledAlike(line[0], name) || isPriced(line)) return false;
  const [{ text, hasWords }] = line;
  return (
    hasWords &&
    getSentenceScore(text) + getSentenceScore(name.text) < 0.5 &&
    isUppercase(text) === isUppercase(name.text) &&
    !CATEGORY_WORD.test(text)
  );
}

/** Returns the lines that the price in the line at `index` is centred beside, if they are names. */
function findCenteredGroup(block: TextBlock, index: number): TextLine[] {
  const name = block[index]?.[0];
  const price = block[index]?.find(isPriceTag);
  if (!name?.hasWords || !price) return [];
  const getDistance = (lineIndex: number): number =>
    Math.abs((block[lineIndex]?.[0].y ?? Infinity) - price.y) / price.fontSize;

  let start = index;
  while (isUnpricedSibling(block[start - 1], name)) start--;
  const radius = getDistance(start);
  let end = index;
  while (
    isUnpricedSibling(block[end + 1], name) &&
    getDistance(end + 1) < radius + CENTER_TOLERANCE
  )
    end++;
  if (
    block[start]?.[0].y === block[end]?.[0].y ||
    Math.abs(getDistance(end) - radius) > CENTER_TOLERANCE
  )
    return [];

  const group = block.slice(start, end + 1);
  if (group.length === 2) {
    // They are a name and its description unless other lines in their style have a price each.
    const otherLines = block.filter(
      (line) => isStyledAlike(line[0], name) && !group.includes(line),
    );
    return getRatio(otherLines, isPriced) > 0.6 ? group : [];
  }
  // Three evenly spaced lines may be a name between two descriptions.
  const margin = Math.min(getDistance(start - 1), getDistance(end + 1)) - radius;
  return group.length > 3 || margin > radius * MIN_PARAGRAPH_SPACING ? group : [];
}

/** Copies a price that is centred beside several names, as in a merged table cell, to each. */
export function shareCenteredPrices(block: TextBlock): TextBlock {
  const lines = [...block];
  block.forEach((pricedLine, index) => {
    const prices = pricedLine.filter(isPriceTag);
    if (prices.length === 0) return;
    for (const line of findCenteredGroup(lines, index)) {
      if (line !== pricedLine) lines[lines.indexOf(line)] = [...line, ...prices];
    }
  });
  return lines;
}
