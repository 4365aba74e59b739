import { createCounter, findMaxBy } from "../collections";
import type { Card } from "./cards";
import type { StyleProfiles } from "./style-profiles";
import { findTabLabels, isInControlRow } from "./tab-labels";
import { getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
import { getSentenceScore, isUppercase, splitNameAndDescription } from "./text-shape";
import { CATEGORY_WORD } from "./vocabulary";

const MIN_HEADING_SCORE = 1.5;
/** Enough for text in a style that heads other categories. */
const MIN_REPEATED_HEADING_SCORE = 0.5;
/** Seven words or more before any bracket. The letters of "S T A R T E R S" are not words. */
const LONG_PHRASE = /^(?!\S \S \S )(?:[^ (]+ ){6}[^(]/;
const MAX_HEADING_DISTANCE = 30;
const COLUMN_TITLE = /^(?:items?|name|dish|description|n[or]\.?|gericht|beschreibung|zutaten)$/i;

interface HeadingCandidate {
  token: Token;
  score: number;
}

/** Removes a subtitle that most headings share, such as "Our selection", as it names no category. */
function removeSharedSubtitles(candidateLists: HeadingCandidate[][]): HeadingCandidate[][] {
  const sections = candidateLists.filter((candidates) => candidates.length > 0);
  const countText = createCounter(sections.flat().map(({ token }) => token.text));
  const maxCount = Math.max(2, sections.length * 0.6);
  return candidateLists.map((candidates) => {
    const distinct = candidates.filter(({ token }) => countText(token.text) <= maxCount);
    return distinct.length > 0 ? distinct : candidates;
  });
}

/** Finds the category heading, if there is one, between each card and the card before it. */
export function findHeadings(
  tokens: readonly Token[],
  cards: readonly Card[],
  profiles: StyleProfiles,
): Map<Card, Token> {
  // The first text after a name is usually its description, so a style frequent there is no heading.
  const countDescriptions = createCounter(
    cards.map((card, index) => {
      const following = tokens.slice(card.name.index + 1, cards[index + 1]?.start ?? card.end + 1);
      return following.find((token) => token.kind === "text")?.style;
    }),
  );

  function scoreHeading(token: Token, card: Card, previous: Card | undefined): number {
    const [title] = splitNameAndDescription(token.text.replace(/(?<=.)\(.*/, ""));
    const uppercaseRatio = profiles.get(card.name.style)?.uppercaseRatio ?? 0;
    const isOutsideList =
      !previous ||
      getCommonDepth(tokens, token.index, card.start) < card.listDepth ||
      (tokens[previous.end + 1]?.boundaryDepth ?? 0) < previous.listDepth;
    const isBodyStyle =
      token.style === card.name.style ||
      countDescriptions(token.style) > Math.max(2, cards.length * 0.35);
    return (
      (token.prominence >= HEADING_PROMINENCE ? 2 : 0) +
      (token.prominence > card.name.prominence ? 1.5 : 0) +
      (token.roleHint === "heading" || token.roleHint === "name" ? 1 : 0) +
      (token.roleHint === "description" || token.roleHint === "badge" ? -2 : 0) +
      (isUppercase(title) && uppercaseRatio < 0.3 ? 1.5 : 0) +
      (CATEGORY_WORD.test(title) ? 1.5 : 0) +
      (token.startsLine || tokens[token.index - 1]?.kind !== "price" ? 0 : -3) +
      (isOutsideList ? 1 : 0) +
      (isBodyStyle ? 0 : 1) +
      (LONG_PHRASE.test(token.text) ? -1.5 : 0) -
      getSentenceScore(title) * (token.prominence > 0 ? 1 : 2)
    );
  }

  function listCandidates(card: Card, index: number): HeadingCandidate[] {
    const previous = cards[index - 1];
    const start = Math.max((previous?.end ?? -1) + 1, card.start - MAX_HEADING_DISTANCE);
    if (start >= card.start) return [];
    return tokens
      .slice(start, card.start)
      .filter(
        (token) =>
          token.kind === "text" &&
          !COLUMN_TITLE.test(token.text) &&
          !continuesHeading(tokens, token),
      )
      .map((token) => ({ token, score: scoreHeading(token, card, previous) }))
      .filter(({ score }) => score >= MIN_REPEATED_HEADING_SCORE);
  }

  const candidateLists = removeSharedSubtitles(cards.map(listCandidates));
  const ownCandidateLists = candidateLists.map((candidates) =>
    candidates.filter(({ token }) => !isInControlRow(tokens, token)),
  );
  return new Map([
    ...selectHeadings(tokens, cards, ownCandidateLists),
    ...findTabLabels(tokens, cards, selectHeadings(tokens, cards, candidateLists)),
  ]);
}

function selectHeadings(
  tokens: readonly Token[],
  cards: readonly Card[],
  candidateLists: readonly HeadingCandidate[][],
): Map<Card, Token> {
  const strongest = candidateLists.map((candidates) =>
    findMaxBy(
      candidates.filter(({ score }) => score >= MIN_HEADING_SCORE).reverse(),
      ({ score }) => score,
    ),
  );
  const countHeadings = createCounter(strongest.map((candidate) => candidate?.token.style));

  /** Of nested headings the innermost names the category, unless it reads like a remark. */
  function canBeInnermost({ token, score }: HeadingCandidate, outer: Token | undefined): boolean {
    const next = tokens[token.index + 1];
    const mayBeColumnTitle = next?.kind === "size" || next?.style === token.style;
    // The style must head another category, or two for a possible column title.
    const minCount = token.style === outer?.style || mayBeColumnTitle ? 2 : 1;
    if (countHeadings(token.style) >= minCount && next?.kind !== "price")
      return getSentenceScore(token.text) < 2 && !LONG_PHRASE.test(token.text);
    // Plain text beside a heading, such as a product count, inherits the hint of their parent.
    const inheritsHint =
      token.prominence === 0 && !!outer?.prominence && token.roleHint === outer.roleHint;
    const hasHint = (token.roleHint === "heading" || token.roleHint === "name") && !inheritsHint;
    return score >= (hasHint ? MIN_HEADING_SCORE : 4) && getSentenceScore(token.text) < 0.5;
  }

  const headings = new Map<Card, Token>();
  cards.forEach((card, index) => {
    const outer = strongest[index]?.token;
    const innermost = candidateLists[index]?.findLast((candidate) =>
      canBeInnermost(candidate, outer),
    );
    const heading = innermost?.token ?? outer;
    if (heading) headings.set(card, heading);
  });
  return headings;
}

function continuesHeading(tokens: readonly Token[], token: Token): boolean {
  const previous = tokens[token.index - 1];
  return (
    !token.startsLine &&
    token.prominence >= HEADING_PROMINENCE &&
    previous?.kind === "text" &&
    previous.prominence === token.prominence
  );
}

/** Returns a heading's text, joining parts that differ only in style, as in `Our <em>Pizzas</em>`. */
export function getHeadingText(tokens: readonly Token[], heading: Token): string {
  const next = tokens[heading.index + 1];
  const joinedText =
    next?.kind === "text" && continuesHeading(tokens, next) && !/\d/.test(next.text)
      ? `${heading.text} ${next.text}`
      : "";
  return joinedText && getSentenceScore(joinedText) === 0
    ? joinedText
    : splitNameAndDescription(heading.text)[0];
}
