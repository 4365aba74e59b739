import type { Card } from "./cards";
import { HEADING_PROMINENCE, type Token } from "./text-run";
import { splitNameAndDescription } from "./text-shape";

const MAX_TRAILING_TOKEN_COUNT = 4;
const MAX_WRAPPED_NAME_LENGTH = 30;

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
  const isTitle = roleHint === "name" || prominence >= HEADING_PROMINENCE;
  const wraps =
    isTitle &&
    index < card.end &&
    next?.kind === "text" &&
    next.style === style &&
    next.boundaryDepth === depth &&
    next.text.length <= MAX_WRAPPED_NAME_LENGTH;
  const fullName = wraps ? `${text} ${next.text}` : text;
  const description = getDescription(tokens, card, index + (wraps ? 2 : 1), endIndex);
  if (description || (isTitle && !usesInlineDescriptions)) return { name: fullName, description };
  const [name, inlineDescription] = splitNameAndDescription(fullName, usesInlineDescriptions);
  return { name, description: inlineDescription };
}
