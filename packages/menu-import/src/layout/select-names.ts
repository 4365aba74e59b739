import { findMaxBy, groupBy, memoize } from "../collections";
import type { PriceGroup } from "./price-groups";
import {
  getBoundaryDepth,
  getCommonDepth,
  HEADING_PROMINENCE,
  type RoleHint,
  type Token,
} from "./text-run";
import { getSentenceScore, isUppercase, splitNameAndDescription } from "./text-shape";
import { isCategoryName, isSizeText } from "./vocabulary";

interface Candidate {
  token: Token;
  /** Whether an element or line holds this token and the price, and no other price. */
  isInCard: boolean;
  /** Distance from the price in text tokens; negative before it. */
  offset: number;
  score: number;
}

export interface NamedPriceGroup {
  name: Token;
  group: PriceGroup;
}

const MAX_CANDIDATES_PER_SIDE = 12;
const MIN_NAME_RECURRENCE = 0.5;
const MIN_TITLE_LIST_LENGTH = 3;
/** A time, an energy value, or an amount that was rejected as a price. */
const DETAIL = /\d(?::\d\d| ?(?:[ap]m|k?cal|mins?)\b)|[$£€] ?\d[\d.,]*$/i;
const ROLE_HINT_SCORES: Record<RoleHint, number> = {
  name: 2,
  heading: -1,
  price: -2,
  description: -2,
  badge: -3,
  control: -3,
};

/** Whether `next` is a heading that ends the section of `token`. */
function isHeadingAfter(token: Token, next: Token | undefined): boolean {
  return !!next && next.prominence - token.prominence >= HEADING_PROMINENCE;
}

/** Lists the text around `group` that is no nearer, in the tree, to a neighbouring price. */
function listCandidates(
  tokens: readonly Token[],
  group: PriceGroup,
  previousIndex: number,
  nextIndex: number,
): Candidate[] {
  const depthBefore = getCommonDepth(tokens, previousIndex, group.first.index);
  const cardDepth = Math.max(depthBefore, getCommonDepth(tokens, group.last.index, nextIndex));
  let start = previousIndex + 1;
  while (getBoundaryDepth(tokens, start) > depthBefore) start++;

  const preceding: Candidate[] = [];
  let isInCard = true;
  for (let index = group.first.index - 1; index >= start; index--) {
    isInCard &&= getBoundaryDepth(tokens, index + 1) > cardDepth;
    const token = tokens[index];
    if (token?.kind !== "text") continue;
    if (!isInCard && isHeadingAfter(token, preceding.at(-1)?.token)) break;
    preceding.push({ token, isInCard, offset: -preceding.length - 1, score: 0 });
    if (preceding.length === MAX_CANDIDATES_PER_SIDE) break;
  }
  const candidates = removeUnpricedDishes(tokens, preceding.reverse(), group.first);
  // A name follows its price only if the price does not end a phrase, as in "Sides $8".
  const { style, startsLine, index: priceIndex } = group.first;
  const previous = tokens[priceIndex - 1];
  if (!startsLine && previous?.kind === "text" && previous.style === style) return candidates;
  const following: Candidate[] = [];
  for (let index = group.last.index + 1; following.length < MAX_CANDIDATES_PER_SIDE; index++) {
    const token = tokens[index];
    if (!token || token.boundaryDepth <= cardDepth) break;
    if (token.kind === "text")
      following.push({ token, isInCard: true, offset: following.length + 1, score: 0 });
  }
  // A price between a heading and a list of titles is the heading's.
  return candidates.length > 0 && findTitleList(following).length > 0
    ? candidates
    : candidates.concat(following);
}

/** Returns the emphasised candidates that share a style, if they are enough to be a list. */
function findTitleList(candidates: readonly Candidate[]): Candidate[] {
  if (candidates.length < MIN_TITLE_LIST_LENGTH) return [];
  const titles = candidates.filter(
    ({ token }) => (token.prominence > 0 || token.roleHint === "name") && !token.text.endsWith(":"),
  );
  const lists = [...groupBy(titles, ({ token }) => token.style + token.depth).values()];
  return lists.find(({ length }) => length >= MIN_TITLE_LIST_LENGTH) ?? [];
}

/** Of a list of dishes before `price`, keeps only the last, and only if an element joins the two. */
function removeUnpricedDishes(
  tokens: readonly Token[],
  candidates: Candidate[],
  price: Token,
): Candidate[] {
  const [first, last] = findTitleList(candidates).slice(-2);
  if (!first || !last) return candidates;
  const listDepth = getCommonDepth(tokens, first.token.index, last.token.index);
  const priceDepth = getCommonDepth(tokens, last.token.index, price.index);
  const remaining = candidates.slice(candidates.indexOf(last) + (priceDepth < listDepth ? 1 : 0));
  return remaining.length > 0 ? remaining : candidates;
}

function scoreAppearance({ token, isInCard, offset }: Candidate): number {
  const [name] = splitNameAndDescription(token.text);
  return (
    Math.min(2, token.prominence * 1.5) +
    (token.roleHint ? ROLE_HINT_SCORES[token.roleHint] : 0) +
    (isUppercase(name) ? 0.3 : 0) +
    (DETAIL.test(name) || (/^\d/.test(name) && isSizeText(name)) ? -3 : 0) +
    (!isInCard && offset < -1 && isCategoryName(name) ? -1.5 : 0) +
    (isInCard ? 2 : 0) -
    getSentenceScore(name) * (token.prominence > 0 || token.roleHint === "name" ? 0.3 : 0.7)
  );
}

/** Tells a name from a description or heading in the same style, by its letter case. */
function scoreLetterCase(text: string, uppercaseRatio: number): number {
  if (isUppercase(text)) return uppercaseRatio < 0.25 ? -2 : 0;
  const [name] = splitNameAndDescription(text);
  return -Math.min(1, (name.match(/ \p{Ll}{3}/gu)?.length ?? 0) * 0.6);
}

/** How one style, or one distance from the price, fares across the document's prices. */
interface Tally {
  candidateCount: number;
  winCount: number;
}

interface StyleTally extends Tally {
  /** The number of price groups that have a candidate in this style. */
  groupCount: number;
  /** The number of those groups that directly follow another. */
  consecutiveCount: number;
  lastGroupIndex: number;
  texts: Set<string>;
  uppercaseCount: number;
}

type GetStyleTally = (style: string) => StyleTally;

function isVaried({ texts, candidateCount }: StyleTally): boolean {
  return texts.size >= candidateCount * 0.3;
}

/** Returns how often a style recurs from one price to the next, as a name's does and no heading's. */
function getRecurrence({ consecutiveCount, groupCount }: StyleTally): number {
  return consecutiveCount / (groupCount + 1);
}

/** Whether `outer` heads the section that the later candidate `inner` is a name in. */
function headsSection(outer: Candidate, inner: Candidate, getStyleTally: GetStyleTally): boolean {
  if (outer.isInCard || inner.offset <= outer.offset) return false;
  const { style, depth, prominence } = outer.token;
  const tally = getStyleTally(style);
  const isInnerTitle = inner.token.prominence >= HEADING_PROMINENCE;
  if (inner.token.style === style) {
    // Page builders give headings and names one style, and at most nest the names deeper.
    if (inner.isInCard && inner.token.depth > depth) return true;
    const isOncePerProduct = tally.candidateCount < tally.groupCount * 1.4;
    return isInnerTitle && isOncePerProduct && inner.token.boundaryDepth < depth;
  }
  if (isInnerTitle && inner.isInCard && inner.token.depth > depth + 1) return true;
  if (getRecurrence(tally) >= MIN_NAME_RECURRENCE || prominence <= inner.token.prominence)
    return false;
  if (isInnerTitle) return inner.offset < 0;
  // Plain text that recurs beside prices is a list of names, or of options if it repeats itself.
  const innerTally = getStyleTally(inner.token.style);
  return (
    inner.isInCard &&
    tally.consecutiveCount === 0 &&
    innerTally.texts.size > innerTally.candidateCount * 0.7 &&
    getRecurrence(innerTally) >= MIN_NAME_RECURRENCE
  );
}

/** Whether `token` continues a line without standing out from it, as a code or a mark does. */
function continuesLine(token: Token, previous: Token | undefined): boolean {
  return (
    !token.startsLine &&
    previous?.index === token.index - 1 &&
    previous.prominence >= token.prominence &&
    previous.roleHint === token.roleHint
  );
}

/** Scores by appearance and by repetition: a name's style occurs beside most prices, a heading's few. */
function scoreCandidates(candidates: readonly Candidate[], getStyleTally: GetStyleTally): void {
  let maxCount = 0;
  let maxCountInCard = 0;
  for (const { token, isInCard } of candidates) {
    const count = getStyleTally(token.style).groupCount;
    maxCount = Math.max(maxCount, count);
    if (isInCard) maxCountInCard = Math.max(maxCountInCard, count);
  }
  // Badges and buttons repeat a few texts, but in a template's sample cards all text does.
  const hasVariedText = candidates.some(
    ({ token, isInCard }) => isInCard && isVaried(getStyleTally(token.style)),
  );
  const cardTitle = candidates.find(
    ({ token, isInCard }) => isInCard && token.prominence >= HEADING_PROMINENCE,
  );
  let orderBonus = 1;
  candidates.forEach((candidate, index) => {
    const { token, isInCard } = candidate;
    const tally = getStyleTally(token.style);
    const { groupCount, candidateCount, uppercaseCount } = tally;
    const coverage = candidates.some((other) => headsSection(candidate, other, getStyleTally))
      ? 0
      : Math.max(getRecurrence(tally), groupCount / (isInCard ? maxCountInCard : maxCount));
    const rarityPenalty = Math.max(0, 1 - coverage / 0.8) * (isInCard ? 3 : 5);
    candidate.score = scoreAppearance(candidate) - rarityPenalty;
    if (continuesLine(token, candidates[index - 1]?.token)) candidate.score -= 1;
    if (candidates.some((other) => other !== candidate && other.token.style === token.style))
      candidate.score += scoreLetterCase(token.text, uppercaseCount / candidateCount);
    if (!isVaried(tally) && (hasVariedText || candidate !== cardTitle)) {
      candidate.score -= 3;
    } else if (coverage > 0.6 && token.roleHint !== "badge") {
      candidate.score += orderBonus;
      orderBonus = 0;
    }
  });
}

function getWinRate({ winCount, candidateCount }: Tally): number {
  return winCount / (candidateCount + 1);
}

/**
 * Selects the token that names each price group. Each group first votes for its best candidate, and
 * the majority then corrects the outliers. Groups with no text near them are left out.
 */
export function selectNames(
  tokens: readonly Token[],
  groups: readonly PriceGroup[],
): NamedPriceGroup[] {
  const getOffsetTally = memoize<number, Tally>(() => ({ candidateCount: 0, winCount: 0 }));
  const getStyleTally: GetStyleTally = memoize(() => ({
    candidateCount: 0,
    winCount: 0,
    groupCount: 0,
    consecutiveCount: 0,
    lastGroupIndex: -Infinity,
    texts: new Set(),
    uppercaseCount: 0,
  }));
  const candidateLists = groups.map((group, index) => {
    const candidates = listCandidates(
      tokens,
      group,
      groups[index - 1]?.last.index ?? -1,
      groups[index + 1]?.first.index ?? tokens.length,
    );
    for (const { token, offset } of candidates) {
      const tally = getStyleTally(token.style);
      tally.candidateCount++;
      if (tally.lastGroupIndex !== index) tally.groupCount++;
      if (tally.lastGroupIndex === index - 1) tally.consecutiveCount++;
      tally.lastGroupIndex = index;
      tally.texts.add(token.text);
      if (isUppercase(token.text)) tally.uppercaseCount++;
      getOffsetTally(offset).candidateCount++;
    }
    return candidates;
  });

  for (const candidates of candidateLists) {
    // A lone candidate wins whatever its score.
    if (candidates.length > 1) scoreCandidates(candidates, getStyleTally);
    const vote = findMaxBy(candidates, ({ score }) => score);
    if (!vote) continue;
    getStyleTally(vote.token.style).winCount++;
    getOffsetTally(vote.offset).winCount++;
  }

  const getFinalScore = ({ score, token, offset }: Candidate): number =>
    score + 4 * getWinRate(getStyleTally(token.style)) + getWinRate(getOffsetTally(offset));
  return groups
    .map((group, index) => ({
      group,
      name: findMaxBy(candidateLists[index] ?? [], getFinalScore)?.token,
    }))
    .filter((entry): entry is NamedPriceGroup => entry.name !== undefined);
}
