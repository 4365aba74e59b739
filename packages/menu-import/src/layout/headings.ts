import { createCounter, findMaxBy, splitBefore } from "../collections";
import type { Card } from "./cards";
import type { StyleProfiles } from "./style-profiles";
import { getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
import { getSentenceScore, isUppercase, splitNameAndDescription } from "./text-shape";
import { CATEGORY_WORD } from "./vocabulary";

const MIN_HEADING_SCORE = 1.5;
/** Enough for text in a style that heads other categories. */
const MIN_REPEATED_HEADING_SCORE = 0.5;
/** Seven words or more before any bracket. */
const LONG_PHRASE = /^(?:[^ (]+ ){6}[^(]/;
const MAX_HEADING_DISTANCE = 30;
const COLUMN_TITLE = /^(?:items?|name|dish|description|n[or]\.?|gericht|beschreibung|zutaten)$/i;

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

  const candidateLists = cards.map((card, index) => {
    const previous = cards[index - 1];
    return tokens
      .slice(Math.max((previous?.end ?? -1) + 1, card.start - MAX_HEADING_DISTANCE), card.start)
      .filter(
        (token) =>
          token.kind === "text" &&
          !COLUMN_TITLE.test(token.text) &&
          !continuesHeading(tokens, token),
      )
      .map((token) => ({ token, score: scoreHeading(token, card, previous) }))
      .filter(({ score }) => score >= MIN_REPEATED_HEADING_SCORE);
  });
  const strongest = candidateLists.map((candidates) =>
    findMaxBy(
      candidates.filter(({ score }) => score >= MIN_HEADING_SCORE).reverse(),
      ({ score }) => score,
    ),
  );
  const countHeadings = createCounter(strongest.map((candidate) => candidate?.token.style));

  const headings = new Map<Card, Token>();
  cards.forEach((card, index) => {
    // Of nested headings the innermost names the category, unless it reads like a remark.
    const innermost = candidateLists[index]?.findLast(({ token, score }) =>
      countHeadings(token.style) > 1 && tokens[token.index + 1]?.kind !== "price"
        ? getSentenceScore(token.text) < 2 && !LONG_PHRASE.test(token.text)
        : score >=
            (token.roleHint === "heading" || token.roleHint === "name" ? MIN_HEADING_SCORE : 4) &&
          getSentenceScore(token.text) < 0.5,
    );
    const heading = innermost ?? strongest[index];
    if (heading) headings.set(card, heading.token);
  });
  distributeTabLabels(tokens, cards, headings);
  return headings;
}

/** Where a heading ends a row of labels, and as many panels follow, gives each panel its label. */
function distributeTabLabels(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: Map<Card, Token>,
): void {
  for (const section of splitBefore(cards, (card) => headings.has(card))) {
    const heading = section[0] && headings.get(section[0]);
    if (!heading) continue;
    let start = heading.index;
    let end = heading.index + 1;
    while (tokens[start - 1]?.style === heading.style && end - start < MAX_HEADING_DISTANCE)
      start--;
    while (tokens[end]?.style === heading.style && end - start < MAX_HEADING_DISTANCE) end++;
    const depths = section
      .slice(1)
      .map((card, index) => getCommonDepth(tokens, section[index]?.end ?? 0, card.start));
    const panelDepth = Math.min(...depths);
    const panelStarts = section.filter(
      (_card, index) => index === 0 || depths[index - 1] === panelDepth,
    );
    if (panelStarts.length !== end - start || panelStarts.length === section.length) continue;
    panelStarts.forEach((card, index) => headings.set(card, tokens[start + index] ?? heading));
  }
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
