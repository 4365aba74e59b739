import { findMaxBy, getRatio, splitBefore } from "../../collections";
import { isPriceQualifier, isSizeText } from "../../layout/vocabulary";
import { takeWhile } from "../lists";
import {
  getLead,
  isLine,
  isPriced,
  isPriceTag,
  isStyledAlike,
  isWorded,
  type Span,
  type TextBlock,
  type TextLine,
} from "./text-lines";

/** Divides a title such as `Glass / Bottle`, but not `1/2`. */
export const LABEL_SEPARATOR = /(?<!\d)[/|]/;

const MAX_TITLE_LENGTH = 25;
/** The number of lines below a row of titles in which their columns must show prices. */
const SAMPLE_LINE_COUNT = 12;
const MAX_FIRST_ROW_INDEX = 2;

/** Returns the title that `span` stands under. */
function findTitle(titles: readonly Span[], span: Span): Span | undefined {
  const getOverlap = ({ left, right }: Span): number =>
    Math.min(right, span.right) - Math.max(left, span.left);
  const title = findMaxBy(titles, getOverlap);
  return title && getOverlap(title) > -span.fontSize / 2 ? title : undefined;
}

/** Returns the spans of `line` that head columns of prices, if there are several. */
function findColumnTitles(line: TextLine, linesBelow: readonly TextLine[]): Span[] {
  if (line.some(isPriceTag)) return [];
  if (!linesBelow.slice(0, MAX_FIRST_ROW_INDEX + 1).some(isPriced)) return [];
  const candidates = line.filter(
    ({ text, left, fontSize, hasPrice }, index) =>
      !hasPrice &&
      text.length <= MAX_TITLE_LENGTH &&
      /[\p{L}\p{N}]/u.test(text) &&
      left - (line[index - 1]?.right ?? -Infinity) > fontSize / 2,
  );
  const tags = linesBelow.flat().filter(isPriceTag);
  const titles = new Set(tags.flatMap((tag) => findTitle(candidates, tag) ?? []));
  if (titles.size > 1) return line.filter((span) => titles.has(span));
  const sizes = candidates.filter(
    ({ text }) => isSizeText(text) && /[\p{L}"”″]/u.test(text) && !isPriceQualifier(text),
  );
  const sizeCount = sizes.flatMap(({ text }) => text.split(LABEL_SEPARATOR)).filter(Boolean).length;
  return sizeCount > 1 ? sizes : [];
}

/** Labels the prices of each row. Past a heading the titles apply only to rows of several prices. */
function labelRows(titles: readonly Span[], rows: readonly TextLine[]): Span[][] {
  let minPriceCount = 1;
  let firstName: Span | undefined;
  return rows.map((row) => {
    const lead = getLead(row);
    if (firstName && lead.hasWords && lead.prominence > 0 && !isStyledAlike(lead, firstName))
      minPriceCount = 2;
    if (isPriced(row)) firstName ??= lead;
    const tags = row.filter(isPriceTag);
    const rowTitles =
      tags.length === titles.length && tags.length > 1
        ? titles
        : tags.flatMap((tag) => findTitle(titles, tag) ?? []);
    if (tags.length < minPriceCount || new Set(rowTitles).size < tags.length) return row;
    return row.map((span) => ({ ...span, priceLabel: rowTitles[tags.indexOf(span)]?.text }));
  });
}

/** Turns each column into a line: its title, then its prices, labelled with their rows' sizes. */
function transposeGrid(titles: readonly Span[], rows: readonly TextLine[]): Span[][] {
  const prices = rows.flatMap((row) => {
    const priceLabel = row.flatMap((span) => (isPriceTag(span) ? [] : span.text)).join(" ");
    return row.filter(isPriceTag).map((tag) => ({ ...tag, priceLabel }));
  });
  return titles.map((title) => [
    { ...title, roleHint: "name" },
    ...prices.filter((price) => findTitle(titles, price) === title),
  ]);
}

function readGrid(header: TextLine, titles: readonly Span[], lines: readonly TextLine[]): Span[][] {
  const caption = header.filter((span) => !titles.some(({ left }) => left === span.left));
  const rows = takeWhile(lines, (line) => line.some(isPriceTag));
  const hasRowLabels = rows.some(([span]) => !isPriceTag(span));
  const hasProductColumns =
    titles.every((title) => title.hasWords) &&
    getRatio(rows, (row) => !isWorded(row)) >= 0.5 &&
    (hasRowLabels || caption.length === 0);
  return hasProductColumns
    ? [caption, ...transposeGrid(titles, rows), ...lines.slice(rows.length)]
    : [caption, ...labelRows(titles, lines)];
}

/** Gives each price in a grid the size or product that heads its column, by their positions. */
export function resolvePriceGrids(block: TextBlock): TextBlock {
  const titlesByLine = new Map(
    block.map((line, index) => [
      line,
      findColumnTitles(line, block.slice(index + 1, index + 1 + SAMPLE_LINE_COUNT)),
    ]),
  );
  const getTitles = (line: TextLine): Span[] => titlesByLine.get(line) ?? [];
  // The first line of titles that take two lines.
  let upperTitles: Span[] = [];
  return splitBefore(block, (line) => getTitles(line).length > 0)
    .flatMap((section) => {
      const [header, ...lines] = section;
      if (!header || getTitles(header).length === 0) return section;
      const titles = getTitles(header).map((title) => {
        const upper = findTitle(upperTitles, title);
        if (!upper) return title;
        return { ...title, text: `${upper.text} ${title.text}`, hasWords: upper.hasWords };
      });
      upperTitles = lines.length === 0 ? titles : [];
      return readGrid(header, titles, lines);
    })
    .filter(isLine);
}
