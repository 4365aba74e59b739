import { createCounter } from "../../collections";
import { CATEGORY_WORD } from "../../layout/vocabulary";
import { getStyle } from "../lines/text-lines";
import { takeWhile } from "../lists";
import {
  createStyleCounter,
  isAttached,
  isFragment,
  isSubordinate,
  type OutlineLine,
} from "./outline";

/** An unpriced line with prices among the subordinate lines below it: a heading or a name. */
export interface Title {
  line: OutlineLine;
  pricedLines: OutlineLine[];
  /** Whether the priced lines are several products, not one product and its options. */
  headsList: boolean;
}

/** How the document uses the style of a line. */
interface StyleUsage {
  countNames: (line: OutlineLine) => number;
  /** Counts regardless of colour and letter case. */
  countNamesInFont: (line: OutlineLine) => number;
  isHeadingStyle: (line: OutlineLine) => boolean;
}

/** A title is nearer to the text below it than to the text above it, within this tolerance. */
const MAX_SPACING_RATIO = 1.25;
const MAX_SCOPE_LENGTH = 15;

export function listTitles(outline: readonly OutlineLine[]): Title[] {
  return outline.flatMap((line, index) => {
    if (line.isPriced || !line.lead.hasWords || line.lead.roleHint === "description") return [];
    const below = outline.slice(index + 1, index + 1 + MAX_SCOPE_LENGTH);
    if (below[0]?.lead.hasWords && below[0].spaceAbove > line.spaceAbove * MAX_SPACING_RATIO)
      return [];
    const scope = takeWhile(
      below,
      (other) => isSubordinate(other, line) && isAttached(other, line),
    );
    const pricedLines = scope.filter((other) => other.isPriced);
    const isOption = (other: OutlineLine): boolean =>
      other.followsPrice &&
      isFragment(other) &&
      !(other.lead.hasWords && CATEGORY_WORD.test(line.lead.text));
    const headsList = !pricedLines.slice(1).every(isOption);
    return pricedLines.length > 0 ? { line, pricedLines, headsList } : [];
  });
}

/** A style is one of names if its lines mostly have one price each, and else one of headings. */
function measureStyleUsage(outline: readonly OutlineLine[], titles: readonly Title[]): StyleUsage {
  const names = [
    ...titles.flatMap(({ line, headsList }) => (headsList ? [] : line)),
    ...outline.filter((line) => line.isPriced),
  ];
  const countNames = createStyleCounter(names);
  const countFont = createCounter(names.map(({ lead }) => getStyle(lead)));
  const countHeadings = createStyleCounter(
    titles.flatMap(({ line, headsList }) => (headsList ? line : [])),
  );
  return {
    countNames: ({ style }) => countNames(style),
    countNamesInFont: ({ lead }) => countFont(getStyle(lead)),
    isHeadingStyle: ({ style }) => countHeadings(style) >= countNames(style),
  };
}

/** Whether `title` is a better name for the price in `pricedLine` than the text beside it. */
function canName(title: OutlineLine, pricedLine: OutlineLine, usage: StyleUsage): boolean {
  const { lead, startsMidSentence, sentenceScore } = pricedLine;
  if (!lead.hasWords || (startsMidSentence && lead.prominence === 0)) return true;
  const isCategoryName = CATEGORY_WORD.test(title.lead.text) && !title.lead.text.includes(" ");
  if (isCategoryName || usage.isHeadingStyle(title)) return false;
  const hasOwnFont = getStyle(title.lead) !== getStyle(lead);
  const nameCount = hasOwnFont ? usage.countNamesInFont(title) : usage.countNames(title);
  return nameCount * 2 >= usage.countNames(pricedLine) || sentenceScore >= title.sentenceScore + 1;
}

function listNamedLines({ line, pricedLines, headsList }: Title, usage: StyleUsage): OutlineLine[] {
  const [first, second] = pricedLines;
  if (!first || !canName(line, first, usage)) return [];
  if (!headsList || !second) return pricedLines;
  const continuesFirst = first.lead.hasWords && second.followsPrice && isFragment(second);
  if (isFragment(first) && !continuesFirst) return [first];
  const hasTwoOptions =
    pricedLines.length === 2 && second.followsPrice && second.style === first.style;
  return hasTwoOptions && !usage.isHeadingStyle(line) ? pricedLines : [];
}

function isLikelierName(inner: OutlineLine, outer: OutlineLine, usage: StyleUsage): boolean {
  return usage.isHeadingStyle(outer) || usage.countNames(inner) > usage.countNamesInFont(outer) * 3;
}

/** Maps each priced line that is named by a line above it to that line. */
export function findNamesAbove(
  outline: readonly OutlineLine[],
  titles: readonly Title[],
): Map<OutlineLine, OutlineLine> {
  const usage = measureStyleUsage(outline, titles);
  const namesByPricedLine = new Map<OutlineLine, OutlineLine>();
  for (const title of titles) {
    for (const pricedLine of listNamedLines(title, usage)) {
      const outer = namesByPricedLine.get(pricedLine);
      if (!outer || isLikelierName(title.line, outer, usage))
        namesByPricedLine.set(pricedLine, title.line);
    }
  }
  return namesByPricedLine;
}
