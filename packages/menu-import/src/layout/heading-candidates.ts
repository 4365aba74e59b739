import { createCounter } from "../collections";
import type { Card } from "./cards";
import type { StyleProfiles } from "./style-profiles";
import { getCommonDepth, HEADING_PROMINENCE, type RoleHint, type Token } from "./text-run";
import { getSentenceScore, isUppercase, splitNameAndDescription } from "./text-shape";
import { CATEGORY_WORD, COLUMN_TITLE, isCategoryName } from "./vocabulary";

export interface HeadingCandidate {
  token: Token;
  score: number;
}

const MAX_HEADING_DISTANCE = 30;
/** Seven words or more before any bracket. The letters of "S T A R T E R S" are not words. */
const LONG_PHRASE = /^(?!\S \S \S )(?:[^ (]+ ){6}[^(]/;
/** `11:30` or `3 drinks`. */
const TIME_OR_COUNT = /\d[:.]\d\d(?!\d| ?c?[lL])|^\d+ [^\p{Lu} ]+$/u;
const TITLE_CASE = /^(?:\p{Lu}\p{L}+ (?:\S{1,3} ){0,2}){0,2}\p{Lu}\p{L}+:?$/u;
const ROLE_HINT_SCORES: Record<RoleHint, number> = {
  heading: 1.5,
  name: 1,
  price: 0,
  control: -1,
  description: -2,
  badge: -2,
};

/** Lists the tokens between a card and the card before it, where its heading may be. */
export function listGapTokens(
  tokens: readonly Token[],
  card: Card,
  previous: Card | undefined,
): Token[] {
  const start = Math.max((previous?.end ?? -1) + 1, card.start - MAX_HEADING_DISTANCE);
  return tokens.slice(start, card.start);
}

export function continuesHeading(tokens: readonly Token[], token: Token): boolean {
  const previous = tokens[token.index - 1];
  return (
    !token.startsLine &&
    token.prominence >= HEADING_PROMINENCE &&
    previous?.kind === "text" &&
    previous.prominence === token.prominence
  );
}

function getTitle({ text }: Token): string {
  return splitNameAndDescription(text.replace(/(?<=.)\(.*/, ""))[0];
}

export function isRemark(token: Token): boolean {
  return (
    getSentenceScore(token.text) >= 2 ||
    LONG_PHRASE.test(token.text) ||
    TIME_OR_COUNT.test(getTitle(token))
  );
}

/** Scores how much `token` stands out from a product's `name`. */
function scoreAppearance(token: Token, name: Token, profiles: StyleProfiles): number {
  const hasUppercaseNames = (profiles.get(name.style)?.uppercaseRatio ?? 0) >= 0.3;
  return (
    (token.prominence >= HEADING_PROMINENCE ? 2 : 0) +
    (token.prominence > name.prominence ? 1.5 : 0) +
    (token.roleHint ? ROLE_HINT_SCORES[token.roleHint] : 0) +
    (isUppercase(getTitle(token)) && token.text.length > 1 && !hasUppercaseNames ? 1.5 : 0)
  );
}

/** Scores how much `token` reads like a category's name, not like a remark or opening hours. */
function scoreWording(token: Token, name: Token): number {
  const title = getTitle(token);
  const isLinkTarget = token.panelLabel?.text.toLowerCase() === title.toLowerCase();
  const isTitleAmongNames =
    token.style === name.style && (token.prominence > 0 || TITLE_CASE.test(token.text));
  // A menu that writes its names in lowercase writes its headings so too.
  const ignoresCase = /^\p{Ll}/u.test(name.text) && token.style !== name.style;
  return (
    (isLinkTarget || CATEGORY_WORD.test(title) ? 1.5 : 0) +
    (isTitleAmongNames ? 0.5 : 0) +
    (LONG_PHRASE.test(token.text) ? -1.5 : 0) +
    (TIME_OR_COUNT.test(title) ? -2 : 0) -
    getSentenceScore(ignoresCase ? title.toUpperCase() : title) * (token.prominence > 0 ? 1 : 2)
  );
}

/** Scores how much `token` opens the list of `card` and does not close that of `previous`. */
function scorePosition(
  tokens: readonly Token[],
  token: Token,
  card: Card,
  previous: Card | undefined,
): number {
  const { kind, prominence = 0 } = tokens[token.index - 1] ?? {};
  if (!token.startsLine && (kind === "price" || prominence > token.prominence)) return -3;
  if (!previous) return 1;
  const depth = getCommonDepth(tokens, token.index, card.start);
  if (getCommonDepth(tokens, previous.end, token.index) >= depth + 1) return -1;
  const leavesList = (tokens[previous.end + 1]?.boundaryDepth ?? 0) < previous.listDepth;
  return leavesList || depth < card.listDepth ? 1 : 0;
}

/** Lists, for each card, the text before it that may be its heading. */
export function listHeadingCandidates(
  tokens: readonly Token[],
  cards: readonly Card[],
  profiles: StyleProfiles,
): HeadingCandidate[][] {
  // Text in a style that follows most cards is a description, whatever its markup.
  const descriptions = cards.map((card, index) =>
    tokens
      .slice(card.name.index + 1, cards[index + 1]?.start ?? card.end + 1)
      .find((token) => token.kind === "text"),
  );
  const countDescriptions = createCounter(
    descriptions.map(
      (token, index) => token && token.index > (cards[index]?.end ?? 0) && token.style,
    ),
  );
  const isDescription = (token: Token, cardIndex: number): boolean =>
    token === descriptions[cardIndex] &&
    countDescriptions(token.style) > Math.max(5, cards.length * 0.5) &&
    !isCategoryName(token.text);
  return cards.map((card, index) => {
    const previous = cards[index - 1];
    if (card.start === (previous?.end ?? -1) + 1) return [];
    const texts = listGapTokens(tokens, card, previous).filter(
      (token) =>
        token.kind === "text" &&
        !isDescription(token, index - 1) &&
        !COLUMN_TITLE.test(token.text) &&
        !continuesHeading(tokens, token),
    );
    const countInGap = createCounter(texts.map(({ style, depth }) => style + depth));
    function scoreStyle({ style, depth, isControl }: Token): number {
      // Text that has several like it before one card is in a list of links, tiles or remarks.
      if (countInGap(style + depth) > 2) return isControl ? -4 : -2;
      // A line without a price, in a style whose other lines nearly all have one, stands out.
      return style !== card.name.style || (profiles.get(style)?.nameRatio ?? 0) > 0.7 ? 1 : 0;
    }
    return texts
      .map((token) => ({
        token,
        score:
          scoreAppearance(token, card.name, profiles) +
          scoreWording(token, card.name) +
          scorePosition(tokens, token, card, previous) +
          scoreStyle(token),
      }))
      .filter(({ score }) => score > 0);
  });
}
