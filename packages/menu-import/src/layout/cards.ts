import type { ParsedPrice } from "../parsed-menu";
import type { Entry } from "./entries";
import type { StyleProfiles } from "./style-profiles";
import { BLANK_LINE_DEPTH, getBoundaryDepth, getCommonDepth, type Token } from "./text-run";
import { getSentenceScore } from "./text-shape";

/** The tokens from `start` to `end`, inclusive, that one product's element or line holds. */
export interface Card {
  name: Token;
  prices: ParsedPrice[];
  start: number;
  end: number;
  /** Depth of the element that lists this card and its siblings. */
  listDepth: number;
}

const MAX_OPTION_LENGTH = 30;

function createCard(
  tokens: readonly Token[],
  { name, group }: Entry,
  listHeight: number | null,
  minIndex: number,
  maxIndex: number,
): Card {
  let start = Math.min(name.index, group?.first.index ?? Infinity);
  let end = Math.max(name.index, group?.last.index ?? 0);
  const listDepth =
    listHeight === null
      ? Math.min(name.depth, getCommonDepth(tokens, start, end)) - 0.5
      : name.depth - listHeight;
  // Where only blank lines separate cards, the line above a name is a heading.
  while (start > minIndex && getBoundaryDepth(tokens, start) > listDepth + BLANK_LINE_DEPTH) {
    // A category's heading can share an element with its first product.
    if ((tokens[start - 1]?.prominence ?? 0) > name.prominence) break;
    start--;
  }
  while (end < maxIndex && getBoundaryDepth(tokens, end + 1) > listDepth) end++;
  return { name, prices: [...(group?.prices ?? [])], start, end, listDepth };
}

/** Whether `name` labels an option or a remark of the product in `card`, not a new product. */
function isPartOfCard(
  tokens: readonly Token[],
  profiles: StyleProfiles,
  card: Card,
  name: Token,
): boolean {
  const cardProfile = profiles.get(card.name.style);
  const profile = profiles.get(name.style);
  if (!cardProfile || !profile || profile === cardProfile) return false;
  if (cardProfile.nameRatio < 0.5 || cardProfile.listHeight === null) return false;
  if (name.prominence > card.name.prominence) return false;
  if (profile.nameCount > cardProfile.nameCount && profile.distinctRatio > 0.5) return false;

  const depth = getCommonDepth(tokens, card.end, name.index);
  if (depth > card.listDepth) return true;
  const followsHeading = tokens
    .slice(card.end + 1, name.index)
    .some((token) => token.prominence > name.prominence);
  return (
    depth === card.listDepth &&
    profile.nameRatio < 0.4 &&
    !followsHeading &&
    name.prominence < card.name.prominence
  );
}

/** Adds the prices of `option` as variants if the card's own price is labelled like them. */
function addOption(tokens: readonly Token[], card: Card, { name, group }: Entry): void {
  const [firstPrice] = card.prices;
  if (!group || name.text.length > MAX_OPTION_LENGTH) return;
  if (firstPrice?.label === "") {
    const cardTokens = tokens.slice(card.name.index + 1, name.index);
    const label = cardTokens[cardTokens.findIndex((token) => token.kind === "price") - 1];
    if (label?.style !== name.style || getSentenceScore(label.text) > 1.5) return;
    firstPrice.label = label.text;
  }
  card.prices.push(
    ...group.prices.map((price) => ({ ...price, label: `${name.text} ${price.label}` })),
  );
}

/** Finds each product's tokens, and folds options and priced remarks into their product. */
export function createCards(
  tokens: readonly Token[],
  entries: readonly Entry[],
  profiles: StyleProfiles,
): Card[] {
  const cards: Card[] = [];
  entries.forEach((entry, index) => {
    const previous = cards.at(-1);
    const next = entries[index + 1];
    const maxIndex =
      Math.min(next?.name.index ?? tokens.length, next?.group?.first.index ?? Infinity) - 1;
    const listHeight = profiles.get(entry.name.style)?.listHeight ?? null;
    const card = createCard(tokens, entry, listHeight, (previous?.end ?? -1) + 1, maxIndex);
    if (previous && isPartOfCard(tokens, profiles, previous, entry.name)) {
      addOption(tokens, previous, entry);
      previous.end = Math.max(entry.name.index, entry.group?.last.index ?? 0);
      while (
        previous.end < maxIndex &&
        getBoundaryDepth(tokens, previous.end + 1) > previous.listDepth
      ) {
        previous.end++;
      }
    } else cards.push(card);
  });
  return cards;
}
