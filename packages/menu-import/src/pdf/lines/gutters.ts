import { getRatio } from "../../collections";
import { areIndependentColumns, type Row } from "./independent-columns";
import { isHeading, isPriced, isPriceTag, isWorded, type Span, type TextLine } from "./text-lines";

/** The white space that divides consecutive `lines` into two columns. The right one starts at `x`. */
export interface Gutter {
  x: number;
  lines: TextLine[];
  /** The number of lines over which the columns stand next to each other. */
  length: number;
}

// In multiples of the font size.
const MAX_OVERHANG = 0.5;
const MIN_GUTTER_WIDTH = 0.5;
const MAX_PRICE_DROP = 4;

/**
 * Whether the right side of `row` is the price of its left side. `rightWords` is the text above it
 * in the right column from the last price on.
 */
function hasPriceOfLeftSide({ left, right }: Row, rightWords: readonly Span[]): boolean {
  const price = right.find(isPriceTag);
  if (!price || isWorded(right)) return false;
  const owners = rightWords.filter((span) => span.left < price.right);
  if (owners.every(({ y }) => price.y - y > price.fontSize * MAX_PRICE_DROP)) return true;
  // The captions below a table's prices are no names.
  const name = isPriced(left) ? undefined : left.find((span) => span.hasWords && !isHeading(span));
  return (
    !!name &&
    owners.every(
      (span) =>
        span.prominence === 0 && span.fontName !== name.fontName && span.fontSize < name.fontSize,
    )
  );
}

function hasTextAcross({ left, right: [first] }: Row, x: number): boolean {
  const last = left.at(-1);
  if (!last) return false;
  if (last.right > x + last.fontSize * MAX_OVERHANG) return true;
  return (
    !!first && first.left - last.right < Math.min(last.fontSize, first.fontSize) * MIN_GUTTER_WIDTH
  );
}

/** Splits `lines` into the runs that leave `x` clear. */
function listClearRuns(lines: readonly TextLine[], x: number): Row[][] {
  const runs: Row[][] = [[]];
  let rightWords: Span[] = [];
  lines.forEach((line, index) => {
    const left = line.filter((span) => span.left < x);
    const row = { line, left, right: line.slice(left.length) };
    // A price may stand slightly higher than its name.
    const wordsBeside = (lines[index + 1] ?? []).filter(
      (span) => span.hasWords && span.left >= x && span.y - line[0].y < span.fontSize,
    );
    if (hasTextAcross(row, x) || hasPriceOfLeftSide(row, [...rightWords, ...wordsBeside]))
      runs.push([]);
    else runs.at(-1)?.push(row);
    rightWords.push(...row.right.filter((span) => span.hasWords));
    if (isPriced(row.right)) rightWords = rightWords.slice(-1);
  });
  return runs;
}

/** Lists where a column may start: at words, or at the number before them. */
function listColumnStarts(lines: readonly TextLine[]): number[] {
  const spans = lines.flatMap((line) =>
    line.filter((span, index) => span.hasWords || line[index + 1]?.hasWords),
  );
  const minX = spans.reduce((min, { right }) => Math.min(min, right), Infinity);
  const starts = new Set(spans.map(({ left }) => Math.floor(left)));
  return [...starts].filter((x) => x > minX).sort((a, b) => a - b);
}

function countAdjacentRows(rows: readonly Row[]): number {
  const hasLeft = (row: Row): boolean => row.left.length > 0;
  const hasRight = (row: Row): boolean => row.right.length > 0;
  const start = Math.max(rows.findIndex(hasLeft), rows.findIndex(hasRight));
  return Math.min(rows.findLastIndex(hasLeft), rows.findLastIndex(hasRight)) - start + 1;
}

/** A gutter that would part product numbers from their names must be clearly the longer one. */
function isBetterGutter(gutter: Gutter, leftGutter: Gutter): boolean {
  if (gutter.length <= leftGutter.length) return false;
  const spansBetween = leftGutter.lines
    .filter((line) => gutter.lines.includes(line))
    .flatMap((line) => line.filter(({ left }) => left >= leftGutter.x && left < gutter.x));
  const partsNumbers = getRatio(spansBetween, (span) => !span.hasWords) > 0.5;
  return !partsNumbers || gutter.length > leftGutter.length * 1.3;
}

/** Finds the longest gutter in `lines`, and of equally long ones the leftmost. */
export function findGutter(lines: readonly TextLine[]): Gutter | undefined {
  let best: Gutter = { x: -Infinity, lines: [], length: 1 };
  for (const x of listColumnStarts(lines)) {
    for (const rows of listClearRuns(lines, x)) {
      const gutter = { x, lines: rows.map((row) => row.line), length: countAdjacentRows(rows) };
      if (isBetterGutter(gutter, best) && areIndependentColumns(rows)) best = gutter;
    }
  }
  return best.lines.length > 0 ? best : undefined;
}
