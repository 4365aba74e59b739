import { createCounter, findMaxBy, groupBy } from "../collections";
import type { PriceGroup } from "./price-groups";
import { getBoundaryDepth, getCommonDepth, type RoleHint, type Token } from "./text-run";
import { getSentenceScore, isUppercase, splitNameAndDescription } from "./text-shape";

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

const MAX_CANDIDATES_PER_SIDE = 8;
const ROLE_HINT_SCORES: Record<RoleHint, number> = {
  name: 1.5,
  heading: -1,
  price: -2,
  description: -2,
  badge: -3,
  control: -3,
};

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

  const candidates: Candidate[] = [];
  let isInCard = true;
  for (let index = group.first.index - 1; index >= start; index--) {
    isInCard &&= getBoundaryDepth(tokens, index + 1) > cardDepth;
    const token = tokens[index];
    if (token?.kind !== "text") continue;
    candidates.unshift({ token, isInCard, offset: -candidates.length - 1, score: 0 });
    if (candidates.length === MAX_CANDIDATES_PER_SIDE) break;
  }
  // A name follows its price only if the price does not end a phrase, as in "Sides $8".
  const { style, startsLine, index: priceIndex } = group.first;
  const previous = tokens[priceIndex - 1];
  if (!startsLine && previous?.kind === "text" && previous.style === style) return candidates;
  let offset = 1;
  for (let index = group.last.index + 1; offset <= MAX_CANDIDATES_PER_SIDE; index++) {
    const token = tokens[index];
    if (!token || token.boundaryDepth <= cardDepth) break;
    if (token.kind === "text")
      candidates.push({ token, isInCard: true, offset: offset++, score: 0 });
  }
  return candidates;
}

function scoreAppearance({ token, isInCard }: Candidate): number {
  const [name] = splitNameAndDescription(token.text);
  return (
    Math.min(2, token.prominence * 1.5) +
    (token.roleHint ? ROLE_HINT_SCORES[token.roleHint] : 0) +
    (isUppercase(name) ? 0.5 : 0) +
    (isInCard ? 1.5 : 0) -
    getSentenceScore(name) * (token.prominence > 0 || token.roleHint === "name" ? 0.4 : 1)
  );
}

/** Finds the styles that repeat a few texts, as badges and buttons do. */
function findRepetitiveStyles(candidates: readonly Candidate[]): Set<string> {
  const styles = new Set<string>();
  for (const [style, sameStyle] of groupBy(candidates, ({ token }) => token.style)) {
    const distinctCount = new Set(sameStyle.map(({ token }) => token.text)).size;
    if (distinctCount < sameStyle.length * 0.3) styles.add(style);
  }
  return styles;
}

/** Scores by appearance and by repetition: a name's style occurs beside most prices, a heading's few. */
function scoreCandidates(candidateLists: readonly Candidate[][]): void {
  const repetitiveStyles = findRepetitiveStyles(candidateLists.flat());
  const countPricesBeside = createCounter(
    candidateLists.flatMap((candidates) => [
      ...new Set(candidates.map(({ token }) => token.style)),
    ]),
  );
  const getMaxCount = (candidates: readonly Candidate[]): number =>
    Math.max(...candidates.map(({ token }) => countPricesBeside(token.style)));
  for (const candidates of candidateLists) {
    const maxCount = getMaxCount(candidates);
    const maxCountInCard = getMaxCount(candidates.filter((candidate) => candidate.isInCard));
    let orderBonus = 1;
    for (const candidate of candidates) {
      const { style, roleHint } = candidate.token;
      const coverage = countPricesBeside(style) / (candidate.isInCard ? maxCountInCard : maxCount);
      const rarityPenalty = Math.max(0, 1 - coverage / 0.8) * (candidate.isInCard ? 3 : 5);
      candidate.score = scoreAppearance(candidate) - rarityPenalty;
      if (repetitiveStyles.has(style)) candidate.score -= 2;
      else if (coverage > 0.6 && roleHint !== "badge") {
        candidate.score += orderBonus;
        orderBonus = 0;
      }
    }
  }
}

/** Adds to each score how often candidates with the same key won, so that the majority corrects outliers. */
function addConsensus(
  candidates: readonly Candidate[],
  winners: readonly Candidate[],
  getKey: (candidate: Candidate) => string | number,
  weight: number,
): void {
  const countCandidates = createCounter(candidates.map(getKey));
  const countWinners = createCounter(winners.map(getKey));
  for (const candidate of candidates) {
    const key = getKey(candidate);
    candidate.score += (weight * countWinners(key)) / (countCandidates(key) + 1);
  }
}

function findWinner(candidates: readonly Candidate[]): Candidate | undefined {
  return findMaxBy(candidates, (candidate) => candidate.score);
}

/** Selects the token that names each price group. Groups with no text near them are left out. */
export function selectNames(
  tokens: readonly Token[],
  groups: readonly PriceGroup[],
): NamedPriceGroup[] {
  const candidateLists = groups.map((group, index) =>
    listCandidates(
      tokens,
      group,
      groups[index - 1]?.last.index ?? -1,
      groups[index + 1]?.first.index ?? tokens.length,
    ),
  );
  scoreCandidates(candidateLists);
  const candidates = candidateLists.flat();
  const winners = candidateLists.flatMap((list) => findWinner(list) ?? []);
  addConsensus(candidates, winners, ({ token }) => token.style, 4);
  addConsensus(candidates, winners, ({ offset }) => offset, 1);
  return groups.flatMap((group, index) => {
    const winner = findWinner(candidateLists[index] ?? []);
    return winner ? { name: winner.token, group } : [];
  });
}
