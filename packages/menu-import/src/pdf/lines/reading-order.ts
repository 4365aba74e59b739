import { splitBefore } from "../../collections";
import { findGutter, type Gutter } from "./gutters";
import { groupIntoLines, isHeading, type Span, type TextBlock, type TextLine } from "./text-lines";

// Distances are in multiples of the font size.
const MAX_HEADING_DISTANCE = 4.5;
const MAX_LINE_SPACING = 1.8;

function isBelowHeading(span: Span, heading: Span): boolean {
  const distance = (span.y - heading.y) / heading.fontSize;
  return distance > 0.5 && distance < MAX_HEADING_DISTANCE && !isHeading(span);
}

/**
 * Splits two columns at the headings in the left one that span both: the right one has a gap beside
 * them, or has ended and is not the continuation of the left one.
 */
function splitAtSharedHeadings({ lines, x }: Gutter, spansAbove: readonly Span[]): Span[][] {
  const spans = lines.flat();
  const rightColumn = spans.filter((span) => span.left >= x && (span.hasWords || span.hasPrice));
  const startsBelowHeading = rightColumn.slice(0, 1).some((first) => {
    const heading = [...spansAbove, ...spans].findLast(
      (span) => isHeading(span) && span.y < first.y + span.fontSize,
    );
    return heading && isBelowHeading(first, heading);
  });
  const sections = splitBefore(lines, ([span]) => {
    if (!isHeading(span)) return false;
    const next = rightColumn.find(({ y }) => y > span.y - span.fontSize * 1.5);
    if (next) return isBelowHeading(next, span);
    return startsBelowHeading || !spans.some(({ hasPrice, y }) => hasPrice && y >= span.y);
  });
  return sections.map((section) => section.flat());
}

/** Finds the rest of the left column's last product, where a note across the gutter cuts it off. */
function findColumnEnd({ lines, x }: Gutter, linesBelow: readonly TextLine[]): Span[] {
  const isLeft = (span: Span): boolean => span.right < x;
  let lastSpans = lines.findLast(([span]) => isLeft(span))?.filter(isLeft) ?? [];
  const endSpans: Span[] = [];
  for (const line of linesBelow.filter(([span]) => isLeft(span))) {
    const [{ y, fontSize }] = line;
    const isOpen = lastSpans.every(
      (span) => !span.hasPrice && y - span.y < fontSize * MAX_LINE_SPACING,
    );
    if (!isOpen || isHeading(line[0])) break;
    lastSpans = line.filter(isLeft);
    endSpans.push(...lastSpans);
  }
  return endSpans.some((span) => span.hasPrice) ? endSpans : [];
}

/** Divides a page's text into blocks, in the order in which they are read. */
export function orderBlocks(spans: readonly Span[]): TextBlock[] {
  const lines = groupIntoLines(spans);
  const gutter = findGutter(lines);
  if (!gutter) return lines.length > 0 ? [lines] : [];
  const start = lines.findIndex((line) => line === gutter.lines[0]);
  const spansAbove = lines.slice(0, start).flat();
  const linesBelow = lines.slice(start + gutter.lines.length);
  const columnEnd = findColumnEnd(gutter, linesBelow);
  const sections = splitAtSharedHeadings(gutter, spansAbove);
  sections.at(-1)?.push(...columnEnd);
  const columns = sections.flatMap((section) => [
    section.filter((span) => span.left < gutter.x),
    section.filter((span) => span.left >= gutter.x),
  ]);
  const spansBelow = linesBelow.flat().filter((span) => !columnEnd.includes(span));
  return [spansAbove, ...columns, spansBelow].flatMap(orderBlocks);
}
