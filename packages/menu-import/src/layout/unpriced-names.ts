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
const MAX_DISTANCE_FROM_PRICED_NAMES = 12;

/** Returns the index of the furthest text that continues the list of `name` in one direction. */
function findListEnd(tokens: readonly Token[], name: Token | undefined, direction: 1 | -1): number {
  if (!name) return 0;
  let end = name.index;
  for (
    let index = end;
    Math.abs(index - end) <= MAX_DISTANCE_FROM_PRICED_NAMES;
    index += direction
  ) {
    const token = tokens[index];
    if (token?.style === name.style && token.depth === name.depth) end = index;
  }
  return end;
}

/** Returns the share of its style that must be priced names for `token` to be a name too. */
function getMinNameRatio(token: Token, nameDepths: ReadonlyMap<string, number>): number {
  if (token.prominence >= HEADING_PROMINENCE && token.depth === nameDepths.get(token.style))
    return 0.4;
  return token.prominence > 0 ? 0.6 : 0.8;
}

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
  const nameDepths = new Map(names.map(({ style, depth }) => [style, depth]));
  const start = findListEnd(tokens, names[0], -1) - MAX_DISTANCE_FROM_PRICED_NAMES;
  const end = findListEnd(tokens, names.at(-1), 1) + MAX_DISTANCE_FROM_PRICED_NAMES;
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
    if (token.roleHint === "name" && profile.nameRatio > 0.6)
      return token.index >= start && token.index <= end + MAX_DISTANCE_FROM_PRICED_NAMES;
    return (
      token.index >= start &&
      token.index <= end &&
      profile.nameRatio > getMinNameRatio(token, nameDepths) &&
      getSentenceScore(token.text) < 1 &&
      ((next?.kind === "text" && next.roleHint === "price") || !isCategoryName(token.text))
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
  const mentionsFood = ({ text, index }: Token): boolean =>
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

/** Whether `sameStyle` holds more dishes, at the heading level of `names` but in another card design. */
function continuesDishList([name]: readonly Token[], sameStyle: readonly Token[]): boolean {
  const isDish = ({ text, prominence }: Token): boolean =>
    prominence >= HEADING_PROMINENCE &&
    prominence === name?.prominence &&
    FOOD_WORD.test(text) &&
    !CATEGORY_WORD.test(text);
  return sameStyle.length > 2 && getRatio(sameStyle.slice(0, SAMPLE_SIZE), isDish) > 0.7;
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
  if (!best) return [];
  return styleGroups
    .filter((sameStyle) => sameStyle === best || continuesDishList(best, sameStyle))
    .flat()
    .sort((left, right) => left.index - right.index);
}
