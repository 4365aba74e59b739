import { createCounter, getRatio, groupBy, memoize } from "../collections";
import { FOOD_WORD } from "./food-words";
import { findPriceGroups, type PriceGroup } from "./price-groups";
import { selectNames, type NamedPriceGroup } from "./select-names";
import { createStyleProfiles, type StyleProfiles } from "./style-profiles";
import { getCommonDepth, HEADING_PROMINENCE, type Token } from "./text-run";
import { getSentenceScore, splitNameAndDescription } from "./text-shape";
import {
  findNamesUnderHeading,
  findUnpricedMenuNames,
  findUnpricedSiblings,
} from "./unpriced-names";
import { isCategoryName, SURCHARGE_NAME } from "./vocabulary";

/** A product's name with the prices that belong to it, if it has any. */
export interface Entry {
  name: Token;
  group: PriceGroup | null;
}

/** Fewer prices than this may be incidental to the page, unless they are presented alike. */
const FEW_PRICES_COUNT = 20;
const MAX_FIGURE_COUNT = 7;
const MAX_INTRODUCTION_LENGTH = 20;
const MIN_REPETITION_COUNT = 2;
/** Plain integers are common outside menus, so they need more repetition to count as prices. */
const MIN_BARE_REPETITION_COUNT = 5;

function isBareNumber({ first }: PriceGroup): boolean {
  return /^\d+(?:[.,]\d)?$/.test(first.text);
}

function isPriceList(entries: readonly NamedPriceGroup[], profiles: StyleProfiles): boolean {
  const isBareList = entries.every(({ group }) => isBareNumber(group));
  if (entries.length >= FEW_PRICES_COUNT && !isBareList) return true;
  // The total in "1 / 6", "2 / 6" and so on is no price.
  const isConstant = new Set(entries.map(({ group }) => group.last.text)).size === 1;
  if (isConstant && isBareList) return false;
  const getPattern = ({ name, group }: NamedPriceGroup): string => name.style + group.first.style;
  const countPattern = createCounter(entries.map(getPattern));
  const isRepeated = (entry: NamedPriceGroup): boolean =>
    countPattern(getPattern(entry)) >=
      (isBareNumber(entry.group) ? MIN_BARE_REPETITION_COUNT : MIN_REPETITION_COUNT) &&
    (profiles.get(entry.name.style)?.nameRatio ?? 0) > 0.25;
  return getRatio(entries, isRepeated) > 0.5;
}

/** Whether two entries are built alike, even if a class or a heading level differs. */
function isSiblingEntry(
  tokens: readonly Token[],
  left: NamedPriceGroup,
  { name, group }: Entry,
): boolean {
  if (!group || left.name.depth !== name.depth || left.name.roleHint !== name.roleHint)
    return false;
  if (name.roleHint === "name" && left.name.prominence === name.prominence)
    return left.group.first.style === group.first.style;
  const cardDepth = getCommonDepth(tokens, name.index, group.first.index);
  return (
    cardDepth < name.depth &&
    cardDepth === getCommonDepth(tokens, left.name.index, left.group.first.index) &&
    cardDepth >= getCommonDepth(tokens, left.name.index, name.index) + 1
  );
}

/** Whether `name` stands just above a dish without a price, as the options "Chicken $12, Beef $14" do. */
function introducesUnpricedDish(tokens: readonly Token[], name: Token, next: Entry): boolean {
  return (
    !next.group &&
    next.name.style !== name.style &&
    next.name.index - name.index <= MAX_INTRODUCTION_LENGTH &&
    tokens
      .slice(name.index + 1, next.name.index)
      .every(
        ({ kind, prominence, roleHint }) =>
          kind !== "text" || (prominence < HEADING_PROMINENCE && roleHint !== "name"),
      )
  );
}

/** Whether `entry` is a heading or a remark that states a price, as in "Sides, $4 each". */
function isPricedRemark(
  tokens: readonly Token[],
  { name, group }: Entry,
  next: Entry | undefined,
  profiles: StyleProfiles,
): boolean {
  const profile = profiles.get(name.style);
  if (!group || !profile) return false;
  if (SURCHARGE_NAME.test(name.text)) return true;
  const mayBeOption =
    profile.distinctRatio <= 0.5 || (next?.name.roleHint === "name" && !name.roleHint);
  if (mayBeOption && next && introducesUnpricedDish(tokens, name, next)) return true;
  if (profile.nameRatio > 0.5 && profile.nameCount > 2) return false;
  if (next && isSiblingEntry(tokens, { name, group }, next)) return false;
  const sentenceScore = getSentenceScore(splitNameAndDescription(name.text)[0]);
  if (sentenceScore >= (profile.nameCount > 5 ? 4 : 1)) return true;
  if (!next || next.name.index - group.last.index > 3) return false;
  return (
    (profiles.get(next.name.style)?.nameCount ?? 0) > profile.nameCount &&
    (name.prominence > next.name.prominence || name.roleHint === "heading" || !next.group)
  );
}

/**
 * Removes the figures before and after the menu: one-off offers and fees, and lists of numbers
 * with neither a currency nor a food, such as statistics, dates and ratings.
 */
function trimOutliers(
  tokens: readonly Token[],
  entries: readonly NamedPriceGroup[],
  profiles: StyleProfiles,
): NamedPriceGroup[] {
  const namesFood = ({ name }: NamedPriceGroup): boolean =>
    [-1, 0, 1].some((offset) => FOOD_WORD.test(tokens[name.index + offset]?.text ?? ""));
  const lists = groupBy(entries, ({ group }) => group.first.style);
  const isMenuList = memoize(
    (list: NamedPriceGroup[]) =>
      list.length > Math.min(MAX_FIGURE_COUNT, entries.length * 0.4) ||
      getRatio(list, (entry) => !isBareNumber(entry.group) || namesFood(entry)) > 0.2,
  );
  function belongsToMenu({ name, group }: NamedPriceGroup): boolean {
    if (name.prominence > 0 && FOOD_WORD.test(name.text) && !isBareNumber(group)) return true;
    const list = lists.get(group.first.style) ?? [];
    const count = Math.max(profiles.get(name.style)?.nameCount ?? 0, list.length);
    return count >= Math.min(3, entries.length) && isMenuList(list);
  }
  return entries.slice(entries.findIndex(belongsToMenu), entries.findLastIndex(belongsToMenu) + 1);
}

/** Finds the dishes listed under `entry`, if it is a category with one price for all of them. */
function findNamesSharingPrice(
  tokens: readonly Token[],
  { name, group }: Entry,
  next: Entry | undefined,
): Token[] {
  if (!group || (name.roleHint !== "heading" && !isCategoryName(name.text))) return [];
  return findNamesUnderHeading(
    tokens,
    name,
    group.last.index + 1,
    next?.name.index ?? tokens.length,
  );
}

function createUnpricedEntry(name: Token): Entry {
  return { name, group: null };
}

/** Finds the products among `tokens`, in order, and how their names are presented. */
export function findEntries(
  tokens: readonly Token[],
  isTitledMenu: boolean,
): { entries: Entry[]; profiles: StyleProfiles } {
  const candidates = selectNames(tokens, findPriceGroups(tokens));
  const profiles = createStyleProfiles(
    tokens,
    candidates.map((entry) => entry.name),
  );
  const pricedEntries = isPriceList(candidates, profiles)
    ? trimOutliers(tokens, candidates, profiles)
    : [];

  const hasFewPrices = pricedEntries.length < Math.min(FEW_PRICES_COUNT, tokens.length * 0.2);
  if (isTitledMenu && hasFewPrices) {
    const names = findUnpricedMenuNames(tokens);
    const sharesStyle =
      pricedEntries.filter(({ name }) => name.style === names[0]?.style).length > 2;
    if (names.length > pricedEntries.length * 3 && !sharesStyle) {
      return {
        entries: names.map(createUnpricedEntry),
        profiles: createStyleProfiles(tokens, names),
      };
    }
  }
  if (pricedEntries.length === 0) return { entries: [], profiles };
  const unpricedNames = findUnpricedSiblings(
    tokens,
    pricedEntries.map((entry) => entry.name),
    profiles,
  );
  const lastToFirst = [...pricedEntries, ...unpricedNames.map(createUnpricedEntry)].sort(
    (left, right) => right.name.index - left.name.index,
  );
  const entries: Entry[] = [];
  for (const entry of lastToFirst) {
    const next = entries.at(-1);
    const sharingNames = findNamesSharingPrice(tokens, entry, next);
    for (const name of sharingNames.reverse()) entries.push(createUnpricedEntry(name));
    if (sharingNames.length === 0 && !isPricedRemark(tokens, entry, next, profiles))
      entries.push(entry);
  }
  return { entries: entries.reverse(), profiles };
}
