import { HEADING_PROMINENCE, type TextRun } from "../../layout/text-run";
import type { TextBox } from "../text/words";

/** Adjacent words in one font. */
export interface Span extends TextBox, Pick<TextRun, "prominence" | "roleHint" | "priceLabel"> {
  pageIndex: number;
  /** On a line's first span: how far the wrapped text that was joined to the line reaches below it. */
  wrapHeight: number;
  hasPrice: boolean;
  /** Whether it has words other than sizes and currencies. */
  hasWords: boolean;
}

/** Spans on one baseline, from left to right. */
export type TextLine = [Span, ...Span[]];

/** Lines that are read from top to bottom: a column, or the text between sets of columns. */
export type TextBlock = TextLine[];

/** In multiples of the font size. */
const BASELINE_TOLERANCE = 0.4;
/** The space between paragraphs is at least this multiple of the space between their lines. */
export const MIN_PARAGRAPH_SPACING = 1.15;

export function getStyle({ fontName, fontSize }: TextBox): string {
  return `${fontName} ${fontSize}`;
}

export function isBold({ fontName }: TextBox): boolean {
  return /bold|black|heavy|demi|-bd/i.test(fontName);
}

export function isItalic({ fontName }: TextBox): boolean {
  return /italic|oblique/i.test(fontName);
}

export function isStyledAlike(a: TextBox, b: TextBox): boolean {
  return a.fontName === b.fontName && a.fontSize === b.fontSize && a.color === b.color;
}

export function isHeading(span: Span): boolean {
  return span.hasWords && span.prominence >= HEADING_PROMINENCE;
}

export function isPriceTag(span: Span): boolean {
  return span.hasPrice && !span.hasWords;
}

export function isLine(spans: Span[]): spans is TextLine {
  return spans.length > 0;
}

export function isPriced(spans: readonly Span[]): boolean {
  return spans.some((span) => span.hasPrice);
}

export function isWorded(spans: readonly Span[]): boolean {
  return spans.some((span) => span.hasWords);
}

/** Returns the span that may be a name: the first with words, unless it introduces a bold one. */
export function getLead(line: TextLine): Span {
  const [first = line[0], second] = line.filter((span) => span.hasWords);
  return second && isItalic(first) && !isBold(first) && isBold(second) && !isItalic(second)
    ? second
    : first;
}

export function groupIntoLines<Box extends TextBox>(boxes: readonly Box[]): [Box, ...Box[]][] {
  const lines: [Box, ...Box[]][] = [];
  for (const box of boxes.toSorted((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line && box.y - line[0].y < Math.min(box.fontSize, line[0].fontSize) * BASELINE_TOLERANCE)
      line.push(box);
    else lines.push([box]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}
