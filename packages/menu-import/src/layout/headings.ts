import { createCounter, findMaxBy, groupBy } from "../collections";
import type { Card } from "./cards";
import {
  continuesHeading,
  isRemark,
  listHeadingCandidates,
  type HeadingCandidate,
} from "./heading-candidates";
import type { StyleProfiles } from "./style-profiles";
import { HEADING_PROMINENCE, type Token } from "./text-run";
import { getSentenceScore, splitNameAndDescription } from "./text-shape";
import { isCategoryName } from "./vocabulary";

const MIN_HEADING_SCORE = 1.5;
/** Enough to name a category although a stronger heading precedes it. */
const CLEAR_HEADING_SCORE = 4;
const CATEGORY_PREFIX = /^[ck]at[eé]gor\S+: ?/i;
const LATIN_LETTER = /[a-z]/i;

/** Removes a subtitle that most headings share, such as "Our selection", as it names no category. */
function removeSharedSubtitles(candidateLists: HeadingCandidate[][]): HeadingCandidate[][] {
  const sections = candidateLists.filter((candidates) => candidates.length > 0);
  const countText = createCounter(
    sections.flatMap((candidates) => [...new Set(candidates.map(({ token }) => token.text))]),
  );
  const maxCount = Math.max(2, sections.length * 0.6);
  return candidateLists.map((candidates) => {
    const distinct = candidates.filter(({ token }) => countText(token.text) <= maxCount);
    return distinct.length > 0 ? distinct : candidates;
  });
}

/**
 * Where the markup marks no heading, raises the candidates in a style that opens several sections,
 * more so if it names a known category.
 */
function rewardRecurringStyles(candidateLists: readonly HeadingCandidate[][]): void {
  const isUnmarked = ({ token }: HeadingCandidate): boolean =>
    token.prominence < HEADING_PROMINENCE && token.roleHint !== "heading";
  const sections = candidateLists.filter(
    (candidates) => candidates.length > 0 && candidates.every(isUnmarked),
  );
  if (sections.length < candidateLists.filter((candidates) => !candidates.every(isUnmarked)).length)
    return;
  const soleCandidates = sections.flatMap((candidates) =>
    [...groupBy(candidates, ({ token }) => token.style).values()]
      .filter(({ length }) => length === 1)
      .flat(),
  );
  for (const sameStyle of groupBy(soleCandidates, ({ token }) => token.style).values()) {
    const texts = [...new Set(sameStyle.map(({ token }) => token.text))];
    if (texts.length < 2) continue;
    const bonus = texts.length / sections.length + (texts.some(isCategoryName) ? 1 : 0);
    for (const candidate of sameStyle) candidate.score += bonus;
  }
}

/** Finds the category heading, if there is one, between each card and the card before it. */
export function findHeadings(
  tokens: readonly Token[],
  cards: readonly Card[],
  profiles: StyleProfiles,
): Map<Card, Token> {
  const candidateLists = removeSharedSubtitles(listHeadingCandidates(tokens, cards, profiles));
  rewardRecurringStyles(candidateLists);
  const strongest = candidateLists.map(
    (candidates) =>
      findMaxBy(
        candidates.filter(({ score }) => score >= MIN_HEADING_SCORE).reverse(),
        ({ score }) => score,
      )?.token,
  );
  const countHeadings = createCounter(strongest.map((token) => token?.style));

  /** Of nested headings the innermost names the category, unless it reads like a remark. */
  function isSubheading({ token, score }: HeadingCandidate, outer: Token | undefined): boolean {
    if (isRemark(token)) return false;
    const next = tokens[token.index + 1];
    const mayBeColumnTitle = next?.kind === "size" || next?.style === token.style;
    // The style must head another category, or two for a possible column title.
    const minCount = token.style === outer?.style || mayBeColumnTitle ? 2 : 1;
    if (countHeadings(token.style) >= minCount && next?.kind !== "price") return true;
    // Text that only ever follows the categories' headings is their subtitle.
    if (outer && countHeadings(outer.style) > 1 && !token.roleHint && !isCategoryName(token.text))
      return false;
    // Plain text beside a heading inherits the hint of their parent.
    const inheritsHint =
      token.prominence === 0 && !!outer?.prominence && token.roleHint === outer.roleHint;
    const hasHint = (token.roleHint === "heading" || token.roleHint === "name") && !inheritsHint;
    return (
      score >= (hasHint ? MIN_HEADING_SCORE : CLEAR_HEADING_SCORE) &&
      getSentenceScore(token.text) < 0.5
    );
  }

  const headings = new Map<Card, Token>();
  cards.forEach((card, index) => {
    const outer = strongest[index];
    const innermost = candidateLists[index]?.findLast((candidate) =>
      isSubheading(candidate, outer),
    );
    const heading = innermost?.token ?? outer;
    if (heading) headings.set(card, heading);
  });
  return headings;
}

/**
 * Returns a heading's text with an emphasised part, as in `Our <em>Pizzas</em>`, but without a
 * translation or a badge.
 */
export function getHeadingText(tokens: readonly Token[], heading: Token): string {
  const [title] = splitNameAndDescription(heading.text.replace(CATEGORY_PREFIX, ""));
  const next = tokens[heading.index + 1];
  if (next?.kind !== "text" || !continuesHeading(tokens, next)) return title;
  const isSeparatePart =
    next.roleHint === "badge" ||
    heading.panelLabel?.text === title ||
    next.boundaryDepth < Math.min(heading.depth, next.depth) ||
    LATIN_LETTER.test(title) !== LATIN_LETTER.test(next.text) ||
    /\d/.test(next.text);
  const joinedText = `${title} ${next.text}`;
  return title && (isSeparatePart || getSentenceScore(joinedText.toUpperCase()) > 0)
    ? title
    : joinedText;
}
