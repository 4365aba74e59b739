import { getRatio, groupBy } from "../collections";
import type { TextBox } from "./read-pdf-text";
import { endsWithNumber, getStyle, groupIntoLines, hasWords, type TextLine } from "./text-lines";

const MIN_CAPTION_COUNT = 3;
/** More than the sizes S, M and L. */
const MIN_TITLE_LETTER_COUNT = 4;
/** How far a price may stand below its product's text, in multiples of the font size. */
const MAX_PRICE_SPACING = 3.5;

/**
 * Removes the numbers on photos and pages: integers in a style of their own that mostly stand alone
 * on a line, and are fewer than the other numbers.
 */
export function removeCaptionNumbers(pages: readonly TextBox[][]): TextBox[][] {
  const pageLines = pages.map(groupIntoLines);
  const lines = pageLines.flat();
  const loneBoxes = new Set(lines.filter((line) => !line.some(hasWords)).flat());
  const numberCount = lines.flat().filter(endsWithNumber).length;
  const isCaptionStyle = (sameStyle: readonly TextBox[]): boolean =>
    sameStyle.length >= MIN_CAPTION_COUNT &&
    sameStyle.length < numberCount / 3 &&
    getRatio(sameStyle, ({ text }) => /^(?:\d{1,3}[a-z]?|[A-Z])$/i.test(text)) > 0.9 &&
    getRatio(sameStyle, (box) => loneBoxes.has(box)) > 0.5;
  const captions = new Set(
    [...groupBy(lines.flat(), getStyle).values()].filter(isCaptionStyle).flat(),
  );
  return pageLines.map((page) => page.flat().filter((box) => !captions.has(box)));
}

/** Removes titles that are written downwards: different single letters at one left edge. */
export function removeVerticalTitles(page: readonly TextBox[]): TextBox[] {
  const columns = groupBy(
    page.filter(({ text }) => /^[A-Z]$/.test(text)),
    ({ left, fontSize }) => Math.round(left / fontSize),
  );
  const isTitle = (letters: readonly TextBox[]): boolean =>
    new Set(letters.map(({ text }) => text)).size >= MIN_TITLE_LETTER_COUNT;
  const titleLetters = new Set([...columns.values()].filter(isTitle).flat());
  return page.filter((box) => !titleLetters.has(box));
}

function isDirectlyBelow([box]: TextLine, [boxAbove]: TextLine): boolean {
  if (!box || !boxAbove) return false;
  return box.y > boxAbove.y && box.y - boxAbove.y <= box.fontSize * MAX_PRICE_SPACING;
}

/**
 * Removes the lines that hold only numbers and are not directly below text, unless that is how most
 * prices are laid out. In reading order they would become prices of an unrelated product.
 */
export function removeDetachedNumbers(lines: readonly TextLine[]): readonly TextLine[] {
  const attachedLines: TextLine[] = [];
  for (const line of lines) {
    const isNumberLine = line.every((box) => endsWithNumber(box) && !hasWords(box));
    if (!isNumberLine || isDirectlyBelow(line, attachedLines.at(-1) ?? []))
      attachedLines.push(line);
  }
  const detachedCount = lines.length - attachedLines.length;
  const attachedCount = attachedLines.filter((line) => line.some(endsWithNumber)).length;
  return detachedCount < attachedCount ? attachedLines : lines;
}
