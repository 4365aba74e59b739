import { getRatio, groupBy } from "../../collections";
import { CATEGORY_WORD } from "../../layout/vocabulary";
import {
  getStyle,
  groupIntoLines,
  isLine,
  isPriced,
  isWorded,
  type Span,
  type TextBlock,
  type TextLine,
} from "./text-lines";

const MIN_CAPTION_COUNT = 3;
const MIN_RUNNING_LINE_PAGE_COUNT = 3;
/** How far a price may stand below its product's text, in multiples of the font size. */
const MAX_PRICE_SPACING = 3.5;
const MAX_SMALL_PRINT_SCALE = 0.85;
const ALLERGEN_NUMBERS = /^[1-9]\d?(?:, ?[1-9]\d?)*$/;

function endsWithNumber({ text }: Span): boolean {
  return /\d\D{0,4}$/.test(text.slice(-6));
}

/** Removes the header and footer: an unpriced first or last line that most pages repeat. */
export function removeRunningLines(pages: readonly Span[][]): Span[][] {
  const outerLines = pages
    .map(groupIntoLines)
    .flatMap((lines) => lines.filter((_line, index) => index === 0 || index === lines.length - 1))
    .filter((line) => !isPriced(line));
  const minCount = Math.max(MIN_RUNNING_LINE_PAGE_COUNT, pages.length * 0.7);
  const runningSpans = new Set(
    [...groupBy(outerLines, (line) => line.map(({ text }) => text).join(" "))]
      .filter(([text, lines]) => lines.length >= minCount && !CATEGORY_WORD.test(text))
      .flatMap(([, lines]) => lines.flat()),
  );
  return pages.map((page) => page.filter((span) => !runningSpans.has(span)));
}

/**
 * Removes the numbers on photos and pages: integers in a style of their own that mostly stand alone
 * on a line, and are fewer than the other numbers.
 */
export function removeCaptionNumbers(pages: readonly Span[][]): Span[][] {
  const lines = pages.flatMap(groupIntoLines);
  const loneSpans = new Set(lines.filter((line) => !isWorded(line)).flat());
  const numberCount = pages.flat().filter(endsWithNumber).length;
  const isCaptionStyle = (sameStyle: readonly Span[]): boolean =>
    sameStyle.length >= MIN_CAPTION_COUNT &&
    sameStyle.length < numberCount / 3 &&
    getRatio(sameStyle, ({ text }) => /^(?:\d{1,3}[a-z]?|[A-Z])$/i.test(text)) > 0.9 &&
    getRatio(sameStyle, (span) => loneSpans.has(span)) > 0.5;
  const captions = new Set(
    [...groupBy(pages.flat(), getStyle).values()].filter(isCaptionStyle).flat(),
  );
  return pages.map((page) => page.filter((span) => !captions.has(span)));
}

/** Removes the allergen numbers, such as `12,18`, in small print between a name and its price. */
export function removeAllergenNumbers(block: TextBlock): TextBlock {
  const isAllergenList = (span: Span, index: number, line: readonly Span[]): boolean =>
    ALLERGEN_NUMBERS.test(span.text) &&
    line
      .slice(index + 1)
      .some(
        ({ hasPrice, fontSize }) => hasPrice && span.fontSize < fontSize * MAX_SMALL_PRINT_SCALE,
      );
  return block
    .map((line) => line.filter((span, index) => !isAllergenList(span, index, line)))
    .filter(isLine);
}

function isDirectlyBelow([span]: TextLine, [spanAbove]: TextLine): boolean {
  return span.y - spanAbove.y <= span.fontSize * MAX_PRICE_SPACING;
}

function keepAttachedLines(block: TextBlock): TextBlock {
  const lines: TextLine[] = [];
  for (const line of block) {
    const lineAbove = lines.at(-1);
    const isNumberLine = !isWorded(line) && line.every(endsWithNumber);
    if (!isNumberLine || (lineAbove && isDirectlyBelow(line, lineAbove))) lines.push(line);
  }
  return lines;
}

/**
 * Removes the lines that hold only numbers and are not directly below text, unless that is how most
 * prices are laid out. In reading order they would become prices of an unrelated product.
 */
export function removeDetachedNumbers(blocks: readonly TextBlock[]): readonly TextBlock[] {
  const attachedBlocks = blocks.map(keepAttachedLines);
  const attachedLines = attachedBlocks.flat();
  const detachedCount = blocks.flat().length - attachedLines.length;
  const attachedCount = attachedLines.filter((line) => line.some(endsWithNumber)).length;
  return detachedCount < attachedCount ? attachedBlocks : blocks;
}
