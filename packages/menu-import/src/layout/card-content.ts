import { createCounter, findMaxBy, getRatio } from "../collections";
import type { Card } from "./cards";
import { getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
import { splitNameAndDescription } from "./text-shape";

const MAX_TRAILING_TOKEN_COUNT = 4;
const MAX_WRAPPED_NAME_LENGTH = 30;
const JPEG_FILE = /\.jpe?g\b/i;

function isDescription({ kind, roleHint, text }: Token, card: Card): boolean {
  if (kind !== "text" || roleHint === "badge" || roleHint === "control") return false;
  return text !== card.name.text && card.prices.every(({ label }) => label.trim() !== text);
}

/**
 * Returns the text of `card` other than its name and prices. A card without any takes the text that
 * follows it in the same list, up to `endIndex`.
 */
function getDescription(
  tokens: readonly Token[],
  card: Card,
  startIndex: number,
  endIndex: number,
): string {
  const limit = Math.min(Math.max(endIndex, card.end + 1), card.end + 1 + MAX_TRAILING_TOKEN_COUNT);
  const parts: string[] = [];
  let hasOwnLine = false;
  for (const token of tokens.slice(startIndex, limit)) {
    if (token.index > card.end && (hasOwnLine || token.boundaryDepth < card.listDepth)) break;
    if (!isDescription(token, card)) continue;
    hasOwnLine ||= token.startsLine && token.index <= card.end;
    parts.push(token.text);
    // A surcharge stays in the description with its amount.
    const next = tokens[token.index + 1];
    if (!next?.price || next.startsLine) continue;
    if (card.prices.every(({ amountText }) => amountText !== next.price?.amountText))
      parts.push(next.text);
  }
  return parts.join(" ");
}

/** Returns the name and description of `card`. `endIndex` is where the next heading or card starts. */
export function getCardText(
  tokens: readonly Token[],
  card: Card,
  endIndex: number,
): { name: string; description: string } {
  const { text, index, style, depth, roleHint, prominence } = card.name;
  const next = tokens[index + 1];
  const wraps =
    (roleHint === "name" || prominence >= HEADING_PROMINENCE) &&
    index < card.end &&
    next?.kind === "text" &&
    next.style === style &&
    next.boundaryDepth === depth &&
    next.text.length <= MAX_WRAPPED_NAME_LENGTH;
  const fullName = wraps ? `${text} ${next.text}` : text;
  const description = getDescription(tokens, card, index + (wraps ? 2 : 1), endIndex);
  if (description) return { name: fullName, description };
  const [name, inlineDescription] = splitNameAndDescription(fullName);
  return { name, description: inlineDescription };
}

/**
 * Returns the category that each card states, or an empty list unless most cards state one and the
 * categories outnumber the page's `sectionCount`.
 */
export function findStatedCategories(
  tokens: readonly Token[],
  cards: readonly Card[],
  sectionCount: number,
): (string | undefined)[] {
  const names = cards.map(
    ({ start, end, name }) =>
      tokens
        .slice(start, end + 1)
        .find((token) => token.kind === "text" && token.roleHint === "heading" && token !== name)
        ?.text,
  );
  const categoryCount = new Set(names).size;
  const dividesMenu = categoryCount > sectionCount && categoryCount <= cards.length / 2;
  return dividesMenu && getRatio(names, Boolean) > 0.8 ? names : [];
}

/** Finds each card's photo: inside the card, or else next to it if most cards have one there. */
export function findPhotoUrls(tokens: readonly Token[], cards: readonly Card[]): (string | null)[] {
  const images = tokens.filter((token) => token.imageUrl);
  if (images.length === 0) return cards.map(() => null);
  const countUrl = createCounter(images.map((token) => token.imageUrl));
  function isPhoto(token: Token | undefined): boolean {
    if (!token?.imageUrl) return false;
    // An image that many products share is an icon if it follows text or can be transparent.
    const followsText = !token.startsLine && tokens[token.index - 1]?.kind !== "image";
    if (followsText) return countUrl(token.imageUrl) <= 2;
    return (
      JPEG_FILE.test(token.imageUrl) ||
      countUrl(token.imageUrl) <= Math.max(10, cards.length * 0.25)
    );
  }
  const findLeastShared = (photos: readonly Token[]): Token | undefined =>
    photos.find(({ imageUrl }) => countUrl(imageUrl) < cards.length) ?? photos[0];

  const findAdjacent = (card: Card, index: number): Token | undefined =>
    isPhoto(tokens[index]) && getCommonDepth(tokens, index, card.name.index) >= card.listDepth
      ? tokens[index]
      : undefined;
  const countFound = (photos: (Token | undefined)[]): number => photos.filter(Boolean).length;

  const inside = cards.map((card) =>
    findLeastShared(tokens.slice(card.start, card.end + 1).filter(isPhoto)),
  );
  const before = cards.map((card) => findAdjacent(card, card.start - 1));
  const after = cards.map((card) => findAdjacent(card, card.end + 1));
  const adjacent = findMaxBy([before, after], countFound) ?? [];
  const useAdjacent = countFound(inside) === 0 && countFound(adjacent) > cards.length * 0.5;
  return (useAdjacent ? adjacent : inside).map((token) => token?.imageUrl ?? null);
}
