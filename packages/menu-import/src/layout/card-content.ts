import { createCounter, findMaxBy } from "../collections";
import type { Card } from "./cards";
import { BLANK_LINE_DEPTH, getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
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
  usesInlineDescriptions: boolean,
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
  const [name, inlineDescription] = splitNameAndDescription(fullName, usesInlineDescriptions);
  return { name, description: inlineDescription };
}

/** Finds each card's photo: inside the card, or else next to it if most cards have one there. */
export function findPhotoUrls(tokens: readonly Token[], cards: readonly Card[]): (string | null)[] {
  const images = tokens.filter((token) => token.imageUrl);
  if (images.length === 0) return cards.map(() => null);
  const countUrl = createCounter(images.map((token) => token.imageUrl));
  // A menu that lists each product several times shows each photo as often.
  const repeatCount = cards.length / new Set(cards.map(({ name }) => name.text)).size;
  const countProducts = ({ imageUrl }: Token): number => countUrl(imageUrl) / repeatCount;
  function isPhoto(token: Token | undefined): boolean {
    if (!token?.imageUrl || token.roleHint === "badge") return false;
    // An image that many products share is an icon if it follows text or can be transparent.
    const followsText = !token.startsLine && tokens[token.index - 1]?.kind !== "image";
    if (followsText) return countProducts(token) <= 2;
    return (
      JPEG_FILE.test(token.imageUrl) ||
      countProducts(token) <= 5 ||
      countUrl(token.imageUrl) <= Math.max(10, cards.length * 0.25)
    );
  }
  const findLeastShared = (photos: readonly Token[]): Token | undefined =>
    findMaxBy(photos, (photo) => -Math.max(2, countProducts(photo)));

  /** Finds the nearest photo between `card` and the next or previous card of its list. */
  function findAdjacent(
    card: Card,
    direction: 1 | -1,
    neighbour: Card | undefined,
  ): Token | undefined {
    const edge = direction === 1 ? card.end : card.start;
    for (let distance = 1; distance <= MAX_TRAILING_TOKEN_COUNT; distance++) {
      const token = tokens[edge + distance * direction];
      if (!token || token.index === neighbour?.start || token.index === neighbour?.end) break;
      if (getCommonDepth(tokens, token.index, edge) < Math.floor(card.listDepth) - BLANK_LINE_DEPTH)
        break;
      if (isPhoto(token)) return token;
      if (token.prominence >= HEADING_PROMINENCE) break;
    }
    return undefined;
  }
  const countFound = (photos: (Token | undefined)[]): number => photos.filter(Boolean).length;

  const inside = cards.map((card) =>
    findLeastShared(tokens.slice(card.start, card.end + 1).filter(isPhoto)),
  );
  const before = cards.map((card, index) => findAdjacent(card, -1, cards[index - 1]));
  const after = cards.map((card, index) => findAdjacent(card, 1, cards[index + 1]));
  const adjacent = findMaxBy([before, after], countFound) ?? [];
  const useAdjacent = countFound(inside) === 0 && countFound(adjacent) > cards.length * 0.5;
  return (useAdjacent ? adjacent : inside).map((token) => token?.imageUrl ?? null);
}
