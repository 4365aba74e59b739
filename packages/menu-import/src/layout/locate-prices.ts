import { CURRENCY_SYMBOL_PATTERN } from "@cloche/domain";
import { createCounter, getRatio, groupBy } from "../collections";
import { scanPrices, type PriceMatch } from "./scan-prices";
import { findListHeight, getBoundaryDepth, type TextRun } from "./text-run";
import { isSizeText } from "./vocabulary";

export interface ScannedRun {
  run: TextRun;
  index: number;
  matches: PriceMatch[];
}

const SYMBOL_ONLY = new RegExp(`^(?:${CURRENCY_SYMBOL_PATTERN})\\.?$`, "i");
const MAX_SYMBOL_LENGTH = 7;
const PRICE_LIST_SEPARATOR = /^ ?[/|] ?$/;

function isCurrencySymbol(text: string): boolean {
  return text.length <= MAX_SYMBOL_LENGTH && SYMBOL_ONLY.test(text);
}

function continuesPrice(previous: TextRun, run: TextRun, next: TextRun | undefined): boolean {
  if (/^\d/.test(run.text)) {
    const endsMidPrice = !run.startsLine && /\d[.,]$|[$£+]$/.test(previous.text.slice(-2));
    return isCurrencySymbol(previous.text) || (endsMidPrice && /^[\d.]+$/.test(run.text));
  }
  if (!/\d/.test(previous.text.slice(-1))) return false;
  const isPrefixOfNext = next && /^\d/.test(next.text) && next.boundaryDepth > run.boundaryDepth;
  return /^[.,]\d\d/.test(run.text) || (isCurrencySymbol(run.text) && !isPrefixOfNext);
}

/** Joins prices that the markup splits, such as `$` + `14` or `9` + `.50` + `€`. */
function joinPriceFragments(runs: readonly TextRun[]): TextRun[] {
  const joinedRuns: TextRun[] = [];
  runs.forEach((run, index) => {
    const previous = joinedRuns.at(-1);
    if (previous && continuesPrice(previous, run, runs[index + 1])) {
      const { style, depth } = isCurrencySymbol(previous.text) ? run : previous;
      joinedRuns[joinedRuns.length - 1] = {
        ...previous,
        text: previous.text + run.text,
        style,
        depth,
      };
    } else joinedRuns.push(run);
  });
  return joinedRuns;
}

/** Removes bare numbers in a style where they count upwards, as product numbers do. */
function removeNumbering(pricedRuns: readonly ScannedRun[]): void {
  const numberedRuns = pricedRuns.filter(
    ({ run, matches }) => matches[0]?.evidence === "bare" && run.roleHint !== "price",
  );
  for (const sameStyle of groupBy(numberedRuns, ({ run }) => run.style).values()) {
    const numbers = sameStyle.map(({ matches }) => Number(matches[0]?.amountText));
    const steps = numbers.slice(1).map((number, index) => number - (numbers[index] ?? 0));
    if (getRatio(steps, (step) => step === 1) > 0.6)
      sameStyle.forEach(({ matches }) => matches.shift());
  }
}

/** Whether the match at `index` shares a neighbour's currency symbol, as in `$9 / 12`. */
function isInPriceList({ run, matches }: ScannedRun, index: number): boolean {
  if (matches.length < 2) return false;
  const isJoined = (left?: PriceMatch, right?: PriceMatch): boolean =>
    !!left && !!right && PRICE_LIST_SEPARATOR.test(run.text.slice(left.end, right.start));
  return (
    (matches[0]?.evidence === "currency" && isJoined(matches[index - 1], matches[index])) ||
    (matches.at(-1)?.evidence === "currency" && isJoined(matches[index], matches[index + 1]))
  );
}

/** Removes the matches that are not written the way this document writes its prices. */
function removeUnconventionalPrices(pricedRuns: readonly ScannedRun[]): void {
  const allMatches = pricedRuns.flatMap(({ matches }) => matches);
  const countEvidence = createCounter(allMatches.map((match) => match.evidence));
  const countSymbol = createCounter(allMatches.map((match) => match.currencySymbol.toLowerCase()));
  const usesCurrency = countEvidence("currency") > allMatches.length * 0.4;
  const usesBareNumbers = !usesCurrency && countEvidence("bare") > allMatches.length * 0.2;

  pricedRuns.forEach((scannedRun, position) => {
    const { run, index } = scannedRun;
    const next = pricedRuns[position + 1];
    const precedesPrice = next?.index === index + 1 && next.matches[0]?.start === 0;
    scannedRun.matches = scannedRun.matches.filter((match, matchIndex) => {
      if (match.evidence === "market") return true;
      if (match.evidence === "currency") {
        // A rare word is more likely a unit or part of a name, as in "6 ft sub".
        const symbol = match.currencySymbol.toLowerCase();
        return !/^(?!eur)[a-z]+$/.test(symbol) || countSymbol(symbol) > allMatches.length * 0.1;
      }
      if (run.roleHint === "price" || isInPriceList(scannedRun, matchIndex)) return true;
      if (
        matchIndex === 0 &&
        match.start > 0 &&
        precedesPrice &&
        (usesCurrency || match.evidence === "bare")
      )
        return false;
      if (match.evidence === "bare") return usesBareNumbers;
      return !usesCurrency || (match.end === run.text.length && !match.amountText?.startsWith("0"));
    });
  });
}

function isPriceTag({ run, matches }: ScannedRun): boolean {
  return (
    run.roleHint === "price" ||
    (isSizeText(run.text.slice(0, matches[0]?.start)) &&
      isSizeText(run.text.slice(matches.at(-1)?.end)))
  );
}

/** Removes the prices that text mentions inside a card with a price tag of its own. */
function removeMentionedPrices(runs: readonly TextRun[], pricedRuns: readonly ScannedRun[]): void {
  const runsByKind = groupBy(
    pricedRuns.filter(({ matches }) => matches.length > 0),
    isPriceTag,
  );
  const mentionsByIndex = new Map(
    runsByKind.get(false)?.map((mention) => [mention.index, mention]),
  );
  if (mentionsByIndex.size === 0) return;
  for (const tags of groupBy(runsByKind.get(true) ?? [], ({ run }) => run.style).values()) {
    const listHeight = findListHeight(
      runs,
      tags.map((tag) => tag.index),
    );
    if (listHeight === null || tags.length < mentionsByIndex.size * 0.8) continue;
    let end = -1;
    for (const { run, index } of tags) {
      if (index <= end) continue;
      let start = index;
      while (start > end + 1 && getBoundaryDepth(runs, start) > run.depth - listHeight) start--;
      end = index;
      while (getBoundaryDepth(runs, end + 1) > Math.max(0, run.depth - listHeight)) end++;
      for (; start <= end; start++) mentionsByIndex.get(start)?.matches.splice(0);
    }
  }
}

/** Pairs each run with the product prices in it. */
export function locatePrices(sourceRuns: readonly TextRun[]): ScannedRun[] {
  const runs = joinPriceFragments(sourceRuns);
  const scannedRuns = runs.map((run, index) => ({
    run,
    index,
    matches: scanPrices(run.text, runs[index + 1]?.text),
  }));
  const pricedRuns = scannedRuns.filter(({ matches }) => matches.length > 0);
  removeNumbering(pricedRuns);
  removeUnconventionalPrices(pricedRuns);
  removeMentionedPrices(runs, pricedRuns);
  return scannedRuns;
}
