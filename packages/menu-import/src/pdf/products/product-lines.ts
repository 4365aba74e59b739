import { createCounter, findMaxBy, splitBefore } from "../../collections";
import { CATEGORY_WORD } from "../../layout/vocabulary";
import type { Span, TextLine } from "../lines/text-lines";
import { takeWhile } from "../lists";
import { findNameLines } from "./name-lines";
import {
  createOutline,
  createStyleCounter,
  isAttached,
  isSubordinate,
  MIN_EMPHASIS_DIFFERENCE,
  type OutlineLine,
} from "./outline";

export interface ProductLines {
  /** The heading between this product and the one before it. */
  heading: string | undefined;
  /** The line with the name, which has the role hint `name`, then the description and further prices. */
  lines: Span[][];
}

const MAX_HEADING_LENGTH = 55;
const SENTENCE_OR_ADDRESS = /[^.][.!?,]$|@|www\./;

function canHead(line: OutlineLine, name: OutlineLine): boolean {
  const { text, hasWords, roleHint } = line.lead;
  if (!hasWords || roleHint || line.isPriced) return false;
  if (text.length > MAX_HEADING_LENGTH || SENTENCE_OR_ADDRESS.test(text)) return false;
  if (CATEGORY_WORD.test(text) && line.spaceAbove > name.spaceAbove * 0.9) return true;
  const minDifference = line.sentenceScore < 1 ? -MIN_EMPHASIS_DIFFERENCE : MIN_EMPHASIS_DIFFERENCE;
  return line.style !== name.style && line.emphasis - name.emphasis > minDifference;
}

/** Of nested headings the innermost names the category, preferably in a style that heads others. */
function selectHeadings(candidateLists: readonly OutlineLine[][]): (OutlineLine | undefined)[] {
  const countSections = createCounter(
    candidateLists.flatMap((candidates) => [...new Set(candidates.map(({ style }) => style))]),
  );
  return candidateLists.map(
    (candidates) =>
      candidates.findLast(({ style }) => countSections(style) > 1) ??
      candidates.findLast(({ sentenceScore }) => sentenceScore < 0.5) ??
      findMaxBy(candidates, ({ emphasis }) => emphasis),
  );
}

/** Finds the styles whose lines mostly follow closely on a name. */
function findDescriptionStyles(parts: readonly OutlineLine[][]): Set<string> {
  const secondLines = parts.flatMap(([name, next]) =>
    name && next && next.spaceAbove < name.spaceAbove * 0.9 ? next : [],
  );
  const countSecondLines = createStyleCounter(secondLines);
  const countLines = createStyleCounter(parts.flat());
  const styles = secondLines.map(({ style }) => style);
  return new Set(
    styles.filter((style) => countSecondLines(style) > Math.max(2, countLines(style) * 0.4)),
  );
}

function markName({ spans, lead }: OutlineLine): Span[] {
  return lead.hasWords ? spans.with(spans.indexOf(lead), { ...lead, roleHint: "name" }) : spans;
}

/** Divides a menu's lines into products, and finds the headings between them. */
export function groupIntoProducts(lines: readonly TextLine[]): ProductLines[] {
  const outline = createOutline(lines);
  const names = findNameLines(outline);
  const parts = splitBefore(outline, (line) => names.has(line));
  const descriptionStyles = findDescriptionStyles(parts);
  // The titles on a cover page name no category.
  const firstPageIndex = outline.find((line) => names.has(line))?.lead.pageIndex ?? 0;
  const mayBeHeading = (line: OutlineLine): boolean =>
    !names.has(line) && !descriptionStyles.has(line.style) && line.lead.pageIndex >= firstPageIndex;
  const candidateLists = parts.map(([name], index) =>
    (parts[index - 1] ?? []).filter((line) => name && mayBeHeading(line) && canHead(line, name)),
  );
  const headings = selectHeadings(candidateLists);

  return parts.flatMap(([name, ...linesBelow], index) => {
    if (!name || !names.has(name)) return [];
    const isDetail = (line: OutlineLine): boolean =>
      isAttached(line, name) &&
      !candidateLists[index + 1]?.includes(line) &&
      (isSubordinate(line, name) || line.style === name.style || descriptionStyles.has(line.style));
    const details = takeWhile(linesBelow, isDetail).map(({ spans }) => spans);
    return { heading: headings[index]?.lead.text, lines: [markName(name), ...details] };
  });
}
