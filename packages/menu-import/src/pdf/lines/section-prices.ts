import { FLAGGED_PRICE } from "@cloche/domain";
import { cleanName } from "../../clean-text";
import { getRatio, splitBefore } from "../../collections";
import { scanPrices } from "../../layout/scan-prices";
import { getSentenceScore } from "../../layout/text-shape";
import { PRICE_FOR_EACH, SET_MENU_TITLE } from "../../layout/vocabulary";
import { takeWhile } from "../lists";
import {
  getLead,
  isHeading,
  isLine,
  isPriced,
  isStyledAlike,
  isWorded,
  type Span,
  type TextLine,
} from "./text-lines";

/** The number of lines below a heading in which its first product starts. */
const MAX_INTRODUCTION_LENGTH = 3;

/** A title such as "Sides, 4 each" is a heading even if it is only slightly larger than the names. */
function startsSection(line: TextLine, next: TextLine | undefined): boolean {
  const isLarger = !!next && line[0].fontSize > next[0].fontSize;
  return isHeading(line[0]) || (isLarger && line.some(({ text }) => /\beach$/i.test(text)));
}

/** Returns the line that states a price for a whole section: the heading, or a remark below it. */
function findPriceLine(heading: TextLine, remark: TextLine): TextLine | undefined {
  if (isPriced(heading)) return heading;
  const isUniversal = !isWorded(remark) || cleanName(remark[0].text).search(PRICE_FOR_EACH) === 0;
  return isPriced(remark) && isUniversal ? remark : undefined;
}

function isName({ hasWords, text }: Span): boolean {
  return hasWords && getSentenceScore(text) < 0.5;
}

/** Lists the lines that start a product without a price, if most of the products have none. */
function listUnpricedNames(lines: readonly TextLine[]): TextLine[] {
  const firstName = lines.slice(0, MAX_INTRODUCTION_LENGTH).map(getLead).find(isName);
  if (!firstName) return [];
  const leads = lines.map(getLead).filter((lead) => isStyledAlike(lead, firstName));
  // A few lines of any description look like names.
  if (getRatio(leads, isName) <= 0.5) return [];
  const startsProduct = (line: TextLine): boolean =>
    leads.includes(getLead(line)) && isName(getLead(line));
  const products = splitBefore(lines.slice(lines.findIndex(startsProduct)), startsProduct);
  const names = products.flatMap((product) => (product.some(isPriced) ? [] : product.slice(0, 1)));
  return names.length >= Math.max(2, products.length / 2) ? names : [];
}

/** Splits `line` into the spans before its first price and those from there on. */
function splitAtPrice(line: TextLine): [title: Span[], prices: Span[]] {
  const index = line.findIndex((span) => span.hasPrice);
  const span = line[index];
  if (!span?.hasWords) {
    const titleLength = line.slice(0, index).findLastIndex(({ hasWords }) => hasWords) + 1;
    return [line.slice(0, titleLength), line.slice(titleLength)];
  }
  const start = scanPrices(span.text)[0]?.start;
  return [
    [...line.slice(0, index), { ...span, text: span.text.slice(0, start).trim(), hasPrice: false }],
    [{ ...span, text: span.text.slice(start), hasWords: false }, ...line.slice(index + 1)],
  ];
}

function distributePrice(section: TextLine[]): Span[][] {
  const [heading, ...lines] = section;
  if (!heading || !lines[0] || !startsSection(heading, lines[0])) return section;
  const priceLine = findPriceLine(heading, lines[0]);
  if (!priceLine) return section;
  const [{ fontSize, pageIndex, y }] = heading;
  const body = takeWhile(
    lines.filter((line) => line !== priceLine),
    (line) => !isWorded(line) || line[0].fontSize < fontSize,
  );
  const names = listUnpricedNames(body);
  if (names.length === 0) return section;

  const [title, prices] = splitAtPrice(priceLine);
  const isSetMenu = [...heading, ...priceLine].some(({ text }) => SET_MENU_TITLE.test(text));
  return section.map((line): Span[] => {
    if (line === priceLine) return line === heading ? title : [];
    if (!names.includes(line)) return line;
    const name = getLead(line);
    // A set menu's price is not that of a dish, and another column may have an image for a heading.
    const isCertain = !isSetMenu && name.pageIndex === pageIndex && name.y > y;
    const tags = isCertain
      ? prices
      : [{ ...name, text: FLAGGED_PRICE, hasPrice: true, hasWords: false }];
    return [
      ...line.with(line.indexOf(name), { ...name, roleHint: "name" }),
      ...tags.map((tag): Span => ({ ...tag, prominence: 0, roleHint: "price" })),
    ];
  });
}

/** Gives the price in a heading, as in "Sides, 4 each", to the products below it that have none. */
export function shareSectionPrices(lines: readonly TextLine[]): TextLine[] {
  const headings = new Set(lines.filter((line, index) => startsSection(line, lines[index + 1])));
  return splitBefore(lines, (line) => headings.has(line))
    .flatMap(distributePrice)
    .filter(isLine);
}
