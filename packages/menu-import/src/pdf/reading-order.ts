import { findMaxBy, splitBefore } from "../collections";
import type { TextBox } from "./read-pdf-text";

/** Boxes on one baseline, from left to right. */
export type TextLine = TextBox[];

// Gaps and offsets are in multiples of the font size.
const BASELINE_TOLERANCE = 0.4;
const MIN_WORD_GAP = 0.12;
const MAX_WORD_GAP = 0.9;
/** The share of lines, such as titles and footers, that may run across a gutter. */
const MAX_CROSSING_RATIO = 0.3;
const GUTTER_STEP_COUNT = 100;
const MIN_HEADING_SCALE = 1.3;

function continuesBox(previous: TextBox, box: TextBox, gap: number): boolean {
  const hasSameFont = previous.fontName === box.fontName;
  const hasSameSize = previous.fontSize === box.fontSize;
  if (hasSameFont) return gap < (hasSameSize ? MAX_WORD_GAP : MIN_WORD_GAP);
  // A PDF editor sets retyped characters, such as part of a price, in a new copy of the font.
  return (
    hasSameSize && gap < MIN_WORD_GAP && /\S$/.test(previous.text) && /^[\d.,a-z]/.test(box.text)
  );
}

/** Joins the letters and words that a PDF positions one by one. */
function joinAdjacentBoxes(boxes: readonly TextBox[]): TextLine {
  const line: TextLine = [];
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const previous = line.at(-1);
    const gap = previous ? (box.left - previous.right) / box.fontSize : Infinity;
    // Outlines and shadows draw the same text twice.
    if (previous?.text.endsWith(box.text) && Math.abs(box.right - previous.right) < 1) continue;
    if (previous && continuesBox(previous, box, gap)) {
      previous.text += gap > MIN_WORD_GAP ? ` ${box.text}` : box.text;
      previous.right = box.right;
    } else line.push({ ...box });
  }
  return line;
}

function groupIntoLines(boxes: readonly TextBox[]): TextLine[] {
  const lines: TextBox[][] = [];
  for (const box of boxes.toSorted((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    const first = line?.[0];
    if (first && box.y - first.y < Math.min(box.fontSize, first.fontSize) * BASELINE_TOLERANCE)
      line.push(box);
    else lines.push([box]);
  }
  return lines.map(joinAdjacentBoxes);
}

/** A column has both names and prices, unlike either side of the gap between names and prices. */
function isColumn(boxes: readonly TextBox[], pageHasPrices: boolean): boolean {
  const wordCount = boxes.filter(hasWords).length;
  const priceCount = boxes.filter(endsWithNumber).length;
  return (
    wordCount >= Math.max(3, priceCount * 0.4) &&
    (!pageHasPrices || priceCount >= Math.max(2, wordCount * 0.1))
  );
}

function hasWords(box: TextBox): boolean {
  return /\p{L}{4}|\p{Lo}{2}/u.test(box.text);
}

function endsWithNumber(box: TextBox): boolean {
  return /\d\D{0,4}$/.test(box.text.slice(-6));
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
    orderedLines.push(
      ...orderLines(band.filter((box) => box.left < gutter)),
      ...orderLines(band.filter((box) => box.left >= gutter)),
    );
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
