import { findMaxBy, splitBefore } from "../collections";
import type { TextBox } from "./read-pdf-text";
import {
  endsWithNumber,
  groupIntoLines,
  hasWords,
  isProductNumber,
  type TextLine,
} from "./text-lines";

/** The share of lines, such as titles and footers, that may run across a gutter. */
const MAX_CROSSING_RATIO = 0.3;
const GUTTER_STEP_COUNT = 100;
const MIN_HEADING_SCALE = 1.3;

/** A column has both names and prices, unlike either side of the gap between names and prices. */
function isColumn(boxes: readonly TextBox[], pageHasPrices: boolean): boolean {
  const wordCount = boxes.filter(hasWords).length;
  const priceCount = boxes.filter(endsWithNumber).length;
  return (
    wordCount >= Math.max(3, priceCount * 0.4) &&
    (!pageHasPrices || priceCount >= Math.max(2, wordCount * 0.1))
  );
}

/** Returns the x coordinate that divides `boxes` into two columns and crosses the fewest of them. */
function findGutter(boxes: readonly TextBox[], lineCount: number): number | undefined {
  const left = boxes.reduce((min, box) => Math.min(min, box.left), Infinity);
  const right = boxes.reduce((max, box) => Math.max(max, box.right), 0);
  const pageHasPrices = boxes.filter(endsWithNumber).length > lineCount * 0.15;
  const countCrossing = (x: number): number =>
    boxes.filter((box) => box.left < x && box.right > x).length;
  // From the right, so that prices between two columns of names stay with the left one.
  const gutters = Array.from(
    { length: GUTTER_STEP_COUNT },
    (_, step) => right - (right - left) * (0.15 + (0.7 * step) / GUTTER_STEP_COUNT),
  ).filter(
    (x) =>
      countCrossing(x) <= lineCount * MAX_CROSSING_RATIO &&
      isColumn(
        boxes.filter((box) => box.right <= x),
        pageHasPrices,
      ) &&
      isColumn(
        boxes.filter((box) => box.left >= x),
        pageHasPrices,
      ),
  );
  return findMaxBy(gutters, (x) => -countCrossing(x));
}

/** Splits lines before each line of headings, which is larger than the lines around it. */
function splitIntoSections(lines: readonly TextLine[]): TextLine[][] {
  const getFontSize = (index: number): number => lines[index]?.[0]?.fontSize ?? Infinity;
  const headingLines = new Set(
    lines.filter(
      (_line, index) =>
        getFontSize(index) >
        Math.max(getFontSize(index - 1), getFontSize(index + 1)) * MIN_HEADING_SCALE,
    ),
  );
  return splitBefore(lines, (line) => headingLines.has(line));
}

/**
 * Splits two columns into sections if their headings span both: all are in the left column, and the
 * right one leaves a gap beside each.
 */
function splitAtSharedHeadings(band: readonly TextBox[], gutter: number): TextBox[][] {
  const rightColumn = band.filter((box) => box.left >= gutter);
  const maxFontSize = findMaxBy(rightColumn, (box) => box.fontSize)?.fontSize ?? Infinity;
  const isHeading = (box: TextBox): boolean => box.fontSize > maxFontSize * 1.15 && hasWords(box);
  const hasGap = ({ y, fontSize }: TextBox): boolean =>
    rightColumn.every((box) => Math.abs(box.y - y) > fontSize * 0.75);
  const sharesHeadings = band.filter(isHeading).every(hasGap);
  return splitBefore(band, (box) => sharesHeadings && isHeading(box));
}

/** Splits `boxes` at `gutter`, keeping with the left column the prices before the right one's words. */
function splitColumns(boxes: readonly TextBox[], gutter: number): TextBox[][] {
  const rightWords = boxes
    .filter((box) => box.left >= gutter && hasWords(box))
    .sort((a, b) => a.left - b.left);
  // The lower quartile, as a centred title can start further left than the column does.
  const columnStart = rightWords[Math.floor(rightWords.length / 4)]?.left ?? Infinity;
  const isLeftPrice = (box: TextBox): boolean =>
    box.right < columnStart &&
    !hasWords(box) &&
    !rightWords.some((name) => isProductNumber(box, name));
  const isLeft = (box: TextBox): boolean => box.left < gutter || isLeftPrice(box);
  return [boxes.filter(isLeft), boxes.filter((box) => !isLeft(box))];
}

/** Orders a page's text as it is read: down each column, between the lines that span the columns. */
export function orderLines(pageBoxes: readonly TextBox[]): TextLine[] {
  const lines = groupIntoLines(pageBoxes);
  const gutter = findGutter(lines.flat(), lines.length);
  if (gutter === undefined) {
    // A page in one column may still have a section in two, under a heading each.
    const sections = splitIntoSections(lines);
    return sections.flatMap((section) =>
      sections.length > 1 && (section[0]?.length ?? 0) > 1 ? orderLines(section.flat()) : section,
    );
  }

  const orderedLines: TextLine[] = [];
  let band: TextBox[] = [];
  const flushBand = (): void => {
    const columns = splitAtSharedHeadings(band, gutter).flatMap((section) =>
      splitColumns(section, gutter),
    );
    orderedLines.push(...columns.flatMap(orderLines));
    band = [];
  };
  for (const line of lines) {
    if (line.some((box) => box.left < gutter && box.right > gutter)) {
      flushBand();
      orderedLines.push(line);
    } else band.push(...line);
  }
  flushBand();
  return orderedLines;
}
