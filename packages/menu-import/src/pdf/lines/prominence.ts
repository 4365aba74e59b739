import { findMaxBy, groupBy } from "../../collections";
import { BOLD_PROMINENCE, HEADING_PROMINENCE } from "../../layout/text-run";
import { groupIntoLines, isBold, isPriced, type Span } from "./text-lines";
import { countCharacters } from "../text/words";

const MIN_LARGER_SCALE = 1.1;
const MAX_PROMINENCE = 3;
/** A page has at least this many names for each line with a price. It has fewer headings. */
const MIN_NAME_RATIO = 0.6;

/** Sets each span's `prominence` from its font, relative to the names and body text of its page. */
export function assignProminence(page: readonly Span[]): Span[] {
  const wordedSpans = page.filter((span) => span.hasWords);
  const spansBySize = [...groupBy(wordedSpans, (span) => span.fontSize)];
  const [bodySize = 1] = findMaxBy(spansBySize, ([, spans]) => countCharacters(spans)) ?? [];
  const pricedLineCount = groupIntoLines(page).filter(isPriced).length;
  const nameRank = Math.max(pricedLineCount * MIN_NAME_RATIO, wordedSpans.length * 0.2);
  const sizes = wordedSpans.map((span) => span.fontSize).sort((a, b) => b - a);
  const nameSize = sizes[Math.ceil(nameRank)] ?? bodySize;

  function getProminence(span: Span): number {
    const excessScale = span.fontSize / nameSize - MIN_LARGER_SCALE;
    if (excessScale > 0) return Math.min(MAX_PROMINENCE, HEADING_PROMINENCE + excessScale);
    return isBold(span) || span.fontSize > bodySize * MIN_LARGER_SCALE ? BOLD_PROMINENCE : 0;
  }
  return page.map((span) => ({ ...span, prominence: getProminence(span) }));
}
