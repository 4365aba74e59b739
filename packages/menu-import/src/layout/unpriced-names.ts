import { findMaxBy, getRatio, groupBy } from "../collections";
import { FOOD_WORD } from "./food-words";
import type { StyleProfiles } from "./style-profiles";
import { getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
import { getSentenceScore, isUppercase, splitNameAndDescription } from "./text-shape";
import { CATEGORY_WORD, isCategoryName } from "./vocabulary";

const MIN_UNPRICED_MENU_SIZE = 8;
const LONG_UNPRICED_MENU_SIZE = 20;
const MIN_SHARED_PRICE_COUNT = 3;
const SAMPLE_SIZE = 50;

/** Where a menu starts with a bare title in the style of its names, removes all such titles. */
function removeHeadings(
  tokens: readonly Token[],
  siblings: Token[],
  pricedNames: readonly Token[],
): Token[] {
  const nameIndexes = new Set(pricedNames.map(({ index }) => index));
  const isBareTitle = ({ index, style }: Token): boolean =>
    nameIndexes.has(index + 1) &&
    tokens[index + 1]?.style === style &&
    (tokens[index - 1]?.style !== style || tokens[index - 1]?.kind !== "text");
  const firstTitle = tokens[(pricedNames[0]?.index ?? 0) - 1];
  const products = siblings.filter((token) => !isBareTitle(token));
  return firstTitle && isBareTitle(firstTitle) && siblings.length - products.length > 1
    ? products
    : siblings;
}

/** Finds the names without a price in a priced menu: text presented exactly like the priced names. */
export function findUnpricedSiblings(
  tokens: readonly Token[],
  names: readonly Token[],
  profiles: StyleProfiles,
): Token[] {
  const nameSet = new Set(names);
  const nameKeys = new Set(names.map(({ style, depth }) => style + depth));
  const start = names[0]?.index ?? 0;
  const end = names.at(-1)?.index ?? 0;
  const siblings = tokens.filter((token) => {
    const profile = profiles.get(token.style);
    if (token.kind !== "text" || !profile || nameSet.has(token)) return false;
    if (profile.nameCount < 3 || profile.listHeight === null) return false;
    const previous = tokens[token.index - 1];
    const next = tokens[token.index + 1];
    const listDepth = token.depth - profile.listHeight;
    const sharesCard =
      (token.boundaryDepth > listDepth &&
        (previous?.style === token.style || previous?.kind === "price")) ||
      (next?.style === token.style && next.boundaryDepth > listDepth);
    if (sharesCard || /\+ ?\p{Sc}?\d/u.test(token.text)) return false;
    if (isUppercase(token.text) && profile.uppercaseRatio < 0.3) return false;
    const isAtNameDepth = nameKeys.has(token.style + token.depth);
    if (!isAtNameDepth && (token.index < start || token.index > end)) return false;
    if (token.roleHint === "name" && profile.nameRatio > 0.6) return true;
    const isTitle = token.roleHint === "name" || token.prominence >= HEADING_PROMINENCE;
    const minNameRatio = token.prominence > 0 ? 0.6 : 0.8;
    return (
      profile.nameRatio >
        (isTitle && isAtNameDepth ? (token.prominence === 0 ? 0.2 : 0.4) : minNameRatio) &&
      getSentenceScore(token.text) < 1 &&
      !isCategoryName(token.text)
    );
  });
  return removeHeadings(tokens, siblings, names);
}

/** Finds the names between a category's `heading` with one price and the text at `endIndex`. */
export function findNamesUnderHeading(
  tokens: readonly Token[],
  heading: Token,
  startIndex: number,
  endIndex: number,
): Token[] {
  const following = tokens.slice(startIndex, endIndex);
  const sectionDepth = Math.ceil(getCommonDepth(tokens, heading.index, startIndex));
  const sectionEnd = following.findIndex(
    ({ text, boundaryDepth, prominence }) =>
      Math.ceil(boundaryDepth) < sectionDepth ||
      prominence >= (heading.prominence || Infinity) ||
      isCategoryName(text),
  );
  const titles = following
    .slice(0, sectionEnd < 0 ? undefined : sectionEnd)
    .filter(
      ({ kind, startsLine, isControl, roleHint, text }) =>
        kind === "text" &&
        startsLine &&
        !isControl &&
        (roleHint ?? "name") === "name" &&
        getSentenceScore(splitNameAndDescription(text)[0]) < 0.5,
    );
  const names = titles.filter(({ style }) => style === titles[0]?.style);
  return names.length >= MIN_SHARED_PRICE_COUNT ? names : [];
}

/** Removes the descriptions from text in which they alternate with names of the same style. */
function removeDescriptions(sameStyle: Token[]): Token[] {
  if (sameStyle.length < MIN_UNPRICED_MENU_SIZE * 2) return sameStyle;
  const scores = sameStyle.map(({ text }) => getSentenceScore(text));
  const names = sameStyle.filter(({ index }, position) => {
    const followsTitle = sameStyle[position - 1]?.index === index - 1 && scores[position - 1] === 0;
    return !followsTitle || scores[position] === 0;
  });
  return names.length < sameStyle.length * 0.7 ? names : sameStyle;
}

/** Whether text of one style reads like a list of dishes. */
function isDishList(tokens: readonly Token[], sameStyle: readonly Token[]): boolean {
  if (new Set(sameStyle.map(({ text }) => text)).size < MIN_UNPRICED_MENU_SIZE) return false;
  const sample = sameStyle.slice(0, SAMPLE_SIZE);
  const mentionsFood = ({ text, index, roleHint }: Token): boolean =>
    (roleHint === "name" && tokens[index - 1]?.kind === "image") ||
    FOOD_WORD.test(`${text} ${tokens[index + 1]?.text.slice(0, 120) ?? ""}`);
  return (
    getRatio(sample, ({ text }) => getSentenceScore(splitNameAndDescription(text)[0]) < 1.5) >
      0.7 &&
    // A recipe's ingredients start with quantities.
    getRatio(sample, ({ text }) => /^[\d½¼¾/]+ ?\p{Ll}/u.test(text)) < 0.3 &&
    getRatio(sample, ({ text }) => CATEGORY_WORD.test(text)) < 0.25 &&
    getRatio(sample, mentionsFood) > (sameStyle.length >= LONG_UNPRICED_MENU_SIZE ? 0.25 : 0.5)
  );
}

/** Finds the names in a menu that shows no prices: the repeated style that reads most like dishes. */
export function findUnpricedMenuNames(tokens: readonly Token[]): Token[] {
  const texts = tokens.filter(
    (token) => token.kind === "text" && !token.isControl && (token.roleHint ?? "name") === "name",
  );
  const styleGroups = [...groupBy(texts, (token) => token.style).values()].map(removeDescriptions);
  const candidates = styleGroups.filter((sameStyle) => isDishList(tokens, sameStyle));
  const best = findMaxBy(candidates, (sameStyle) => {
    const isEmphasized = sameStyle.some(
      (token) => token.prominence > 0 || token.roleHint === "name",
    );
    return sameStyle.length * (isEmphasized ? 2 : 1);
  });
  return best ?? [];
}
