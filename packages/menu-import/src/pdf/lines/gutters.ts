import { getRatio, splitBefore } from "../../collections";
import { areIndependentColumns, type Row } from "./independent-columns";
import { isPriceTag, type Span, type TextLine } from "./text-lines";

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
const MAX_PRICE_DROP = 3;

/** Whether any of `words` stands before `price`, or shortly above it. */
function followsWords(price: Span, words: readonly Span[]): boolean {
  const { y, right, fontSize } = price;
  return words.some(
    (span) => span.y < y + fontSize && span.y > y - fontSize * MAX_PRICE_DROP && span.left < right,
  );
}

function crossesGutter({ left, right }: Row, x: number, rightWords: readonly Span[]): boolean {
  const last = left.at(-1);
  const [first] = right;
  if (last && last.right > x + last.fontSize * MAX_OVERHANG) return true;
  if (
    last &&
    first &&
    first.left - last.right < Math.min(last.fontSize, first.fontSize) * MIN_GUTTER_WIDTH
  )
    return true;
  // A price that nothing in the right column can own belongs to a name in the left one.
  return right.every(isPriceTag) && right.some((price) => !followsWords(price, rightWords));
}

/** Splits `lines` into the runs that leave `x` clear. */
function listClearRuns(lines: readonly TextLine[], x: number): Row[][] {
  const rows = lines.map((line) => ({
    line,
    left: line.filter((span) => span.left < x),
    right: line.filter((span) => span.left >= x),
  }));
  const rightWords = rows.flatMap(({ right }) => right.find((span) => span.hasWords) ?? []);
  const crossingRows = new Set(rows.filter((row) => crossesGutter(row, x, rightWords)));
  return splitBefore(rows, (row) => crossingRows.has(row)).map((run) =>
    run.filter((row) => !crossingRows.has(row)),
  );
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
