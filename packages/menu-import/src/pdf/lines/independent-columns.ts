import { findMostFrequent, getRatio } from "../../collections";
import { getStyle, isPriced, isPriceTag, isWorded, type Span, type TextLine } from "./text-lines";

/** A line, divided at a possible gutter. */
export interface Row {
  line: TextLine;
  left: Span[];
  right: Span[];
}

/** What one side of a possible gutter holds. */
interface Side {
  lines: Span[][];
  /** The first span with words in each line. */
  leads: Span[];
  priceCount: number;
  leadingPriceRatio: number;
  /** The share of the leads that are bold or large. */
  emphasisRatio: number;
}

/** A side with less than this share of the other's prices counts as having none. */
const MIN_PRICE_COUNT_RATIO = 0.15;
const MIN_SIDEBAR_LINE_COUNT = 6;
const PROSE = /^\p{Ll}|[.,]$/u;

/** A plain integer before a name is its product number. */
function hasOwnPrice(spans: readonly Span[]): boolean {
  const isNumbered = /^\d+\.?$/.test(spans[0]?.text ?? "") && isWorded(spans);
  return isPriced(isNumbered ? spans.slice(1) : spans);
}

function describeSide(parts: readonly Span[][]): Side {
  const lines = parts.filter((spans) => spans.length > 0);
  const leads = lines.flatMap((spans) => spans.find((span) => span.hasWords) ?? []);
  return {
    lines,
    leads,
    emphasisRatio: getRatio(leads, ({ prominence }) => prominence > 0),
    priceCount: lines.filter(hasOwnPrice).length,
    leadingPriceRatio: getRatio(lines.filter(isWorded), ([span]) => !!span && isPriceTag(span)),
  };
}

function endsWithNextName(spans: readonly Span[]): boolean {
  const index = spans.findLastIndex((span) => span.hasPrice);
  const [price, name] = spans.slice(index);
  return index > 0 && !!price && !!name?.hasWords && name.left - price.right > name.fontSize;
}

function continuesPriceRow({ left, right }: Row): boolean {
  return isPriced(right) && !isWorded([...left.slice(-1), ...right]) && !left.every(isPriceTag);
}

/** Whether a gutter between the sides would part prices from their names. */
function partsProducts(rows: readonly Row[], left: Side, right: Side): boolean {
  return (
    new Set(right.leads.map(({ text }) => text)).size < Math.max(2, right.priceCount * 0.3) ||
    right.leadingPriceRatio > left.leadingPriceRatio * 2 + 0.1 ||
    getRatio(left.lines.filter(isPriced), endsWithNextName) > 0.5 ||
    rows.filter(continuesPriceRow).length > right.priceCount * 0.7
  );
}

/** Tells two columns that are read one after the other from the cells of one table. */
export function areIndependentColumns(rows: readonly Row[]): boolean {
  const left = describeSide(rows.map((row) => row.left));
  const right = describeSide(rows.map((row) => row.right));
  if (left.leads.length < 2 || partsProducts(rows, left, right)) return false;
  const priceCounts = [left.priceCount, right.priceCount];
  if (Math.min(...priceCounts) > Math.max(...priceCounts) * MIN_PRICE_COUNT_RATIO) return true;

  // A side without prices is a sidebar with baselines of its own, or a list of names like the other.
  const sharedRowCount = left.lines.length + right.lines.length - rows.length;
  const lineCount = Math.min(left.lines.length, right.lines.length);
  if (sharedRowCount < lineCount * 0.7) {
    const mayNameRight =
      right.priceCount > left.priceCount &&
      right.emphasisRatio < left.emphasisRatio + 0.5 &&
      getRatio(left.leads, ({ text }) => PROSE.test(text)) < 0.3;
    return lineCount >= MIN_SIDEBAR_LINE_COUNT && !mayNameRight;
  }
  return (
    right.priceCount === 0 &&
    findMostFrequent(left.leads.map(getStyle)) === findMostFrequent(right.leads.map(getStyle))
  );
}
