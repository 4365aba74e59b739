import { splitBefore } from "../../collections";
import { findGutter, type Gutter } from "./gutters";
import { groupIntoLines, isHeading, type Span, type TextBlock } from "./text-lines";

/** In multiples of the font size. */
const MAX_HEADING_DISTANCE = 4.5;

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

/** Divides a page's text into blocks, in the order in which they are read. */
export function orderBlocks(spans: readonly Span[]): TextBlock[] {
  const lines = groupIntoLines(spans);
  const gutter = findGutter(lines);
  if (!gutter) return lines.length > 0 ? [lines] : [];
  const start = lines.findIndex((line) => line === gutter.lines[0]);
  const spansAbove = lines.slice(0, start).flat();
  const spansBelow = lines.slice(start + gutter.lines.length).flat();
  const columns = splitAtSharedHeadings(gutter, spansAbove).flatMap((section) => [
    section.filter((span) => span.left < gutter.x),
    section.filter((span) => span.left >= gutter.x),
  ]);
  return [spansAbove, ...columns, spansBelow].flatMap(orderBlocks);
}
