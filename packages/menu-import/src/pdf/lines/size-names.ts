import { createCounter } from "../../collections";
import { getStyle, groupIntoLines, type Span } from "./text-lines";

const MIN_NAME_COUNT = 3;
const CAPITALIZED_WORD = /^\p{Lu}\p{L}{2}/u;

/** Marks as words the sizes, such as "Shot", that occur once on a page and are set like its names. */
export function markSizesUsedAsNames(page: readonly Span[]): Span[] {
  const leads = groupIntoLines(page).flatMap((line) =>
    line.filter(
      (span, index) =>
        span.prominence > 0 &&
        !span.hasPrice &&
        (line[index - 1]?.hasPrice ?? true) &&
        line.slice(index).some(({ hasPrice }) => hasPrice),
    ),
  );
  const countNames = createCounter(leads.filter((span) => span.hasWords).map(getStyle));
  const countText = createCounter(page.map(({ text }) => text));
  const names = new Set(
    leads.filter(
      (span) =>
        CAPITALIZED_WORD.test(span.text) &&
        countText(span.text) === 1 &&
        countNames(getStyle(span)) >= MIN_NAME_COUNT,
    ),
  );
  return page.map((span) =>
    !span.hasWords && names.has(span) ? { ...span, hasWords: true } : span,
  );
}
