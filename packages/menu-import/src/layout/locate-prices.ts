import { CURRENCY_SYMBOL_PATTERN } from "@cloche/domain";
import { concatLists, createCounter, groupBy, splitBefore } from "../collections";
import { removeNumberSeries, removeOpeningHours } from "./number-series";
import { removeOldPrices } from "./sale-prices";
import { scanPrices, type PriceMatch, type ScannedRun } from "./scan-prices";
import { findListHeight, getBoundaryDepth, type TextRun } from "./text-run";
import { addUnknownCurrencyPrices } from "./unknown-currency";
import { isSizeText } from "./vocabulary";

const SYMBOL_ONLY = new RegExp(`^(?:${CURRENCY_SYMBOL_PATTERN})\\.?$`, "i");
const MAX_SYMBOL_LENGTH = 7;
const MIN_BARE_SECTION_LENGTH = 6;
/** Two of the 14 allergen numbers, such as `3,11`, look like a price with cents. */
const ALLERGEN_NUMBERS = /^\d{1,2},1[1-4]$/;
const PRICE_LIST_SEPARATOR = /^ ?[/|] ?$/;
const MIN_PROSE_LENGTH = 60;
const PROSE_AFTER_PRICE = /\p{L}{3}/u;

function isCurrencySymbol(text: string): boolean {
  return text.length <= MAX_SYMBOL_LENGTH && SYMBOL_ONLY.test(text);
}

function continuesPrice(previous: TextRun, run: TextRun, next: TextRun | undefined): boolean {
  if (/^\d/.test(run.text)) {
    const endsMidPrice = !run.startsLine && /\d[.,]$|[$£+]$/.test(previous.text.slice(-2));
    // "RON" is also rum.
    const isName =
      previous.roleHint === "name" && previous.startsLine && /^\p{L}+$/u.test(previous.text);
    return (
      (isCurrencySymbol(previous.text) && !isName) || (endsMidPrice && /^[\d.]+$/.test(run.text))
    );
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

/** Whether the match at `index` is in a list such as `$9 / 12` or `cup 4 / bowl 6`. */
function isInPriceList({ run, matches }: ScannedRun, index: number): boolean {
  if (matches.length < 2) return false;
  if (/^\p{L}/u.test(run.text) && isSizeText(run.text)) return true;
  const isJoined = (left?: PriceMatch, right?: PriceMatch): boolean =>
    !!left && !!right && PRICE_LIST_SEPARATOR.test(run.text.slice(left.end, right.start));
  return (
    (matches[0]?.evidence === "currency" && isJoined(matches[index - 1], matches[index])) ||
    (matches.at(-1)?.evidence === "currency" && isJoined(matches[index], matches[index + 1]))
  );
}

function hasCurrency({ matches }: ScannedRun): boolean {
  return matches[0]?.evidence === "currency";
}

/** Finds the sections, such as a wine list, that drop the currency used earlier in the menu. */
function findBareNumberSections(pricedRuns: readonly ScannedRun[]): ScannedRun[] {
  const isLoneNumber = ({ run, matches }: ScannedRun): boolean =>
    matches[0]?.amountText === run.text;
  const numbers = splitBefore(pricedRuns.slice(pricedRuns.findIndex(hasCurrency)), hasCurrency)
    .filter((section) => section.length > MIN_BARE_SECTION_LENGTH)
    .flatMap((section) => [
      ...groupBy(section.filter(isLoneNumber), ({ run }) => run.style).values(),
    ])
    .filter((sameStyle) => sameStyle.length >= MIN_BARE_SECTION_LENGTH)
    .flat();
  // A style that also occurs beside prices with a currency shows something else, such as allergens.
  const countInSections = createCounter(numbers.map(({ run }) => run.style));
  const countInDocument = createCounter(
    pricedRuns.filter(isLoneNumber).map(({ run }) => run.style),
  );
  return numbers.filter(({ run }) => countInSections(run.style) > countInDocument(run.style) * 0.7);
}

/** Finds the tags that lack the currency or cents of most others in their style. */
function findBarePriceTags(pricedRuns: readonly ScannedRun[]): ScannedRun[] {
  const tags = pricedRuns.filter(
    (tag) => (tag.matches[0]?.start ?? Infinity) <= 2 && isPriceTag(tag),
  );
  return [...groupBy(tags, ({ run }) => run.style).values()].flatMap((sameStyle) => {
    const bareTags = sameStyle.filter(({ matches }) => matches[0]?.evidence === "bare");
    return bareTags.length < sameStyle.length * 0.3 ? bareTags : [];
  });
}

/** Removes the matches that are not written the way this document writes its prices. */
function removeUnconventionalPrices(pricedRuns: readonly ScannedRun[]): void {
  const allMatches = concatLists(pricedRuns.map(({ matches }) => matches));
  const countEvidence = createCounter(allMatches.map((match) => match.evidence));
  const countSymbol = createCounter(allMatches.map((match) => match.currencySymbol.toLowerCase()));
  const usesCurrency =
    countEvidence("currency") > allMatches.length * 0.4 ||
    pricedRuns.filter((tag) => hasCurrency(tag) && isPriceTag(tag)).length >
      allMatches.length * 0.15;
  const usesBareNumbers = !usesCurrency && countEvidence("bare") > allMatches.length * 0.2;
  const hasFewCents = countEvidence("cents") < allMatches.length * 0.3;
  const bareNumberRuns = new Set(
    usesBareNumbers || countEvidence("bare") === 0
      ? []
      : [...findBareNumberSections(pricedRuns), ...findBarePriceTags(pricedRuns)],
  );

  pricedRuns.forEach((scannedRun, position) => {
    const { run, index } = scannedRun;
    const next = pricedRuns[position + 1];
    const precedesPrice = next?.index === index + 1 && next.matches[0]?.start === 0;
    scannedRun.matches = scannedRun.matches.filter((match, matchIndex) => {
      if (match.evidence === "market") return true;
      if (match.evidence === "currency") {
        // A rare word is more likely a unit or part of a name, as in "6 ft sub".
        const symbol = match.currencySymbol.toLowerCase();
        if (symbol === "p") return countSymbol("£") > 0;
        if (match.end - match.start === run.text.length && symbol.length > 2) return true;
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
      if (match.evidence === "bare") return usesBareNumbers || bareNumberRuns.has(scannedRun);
      if (!usesCurrency)
        return !hasFewCents || match.start === 0 || isSizeText(run.text.slice(match.end));
      const amountText = match.amountText ?? "";
      return (
        match.end === run.text.length &&
        !amountText.startsWith("0") &&
        !ALLERGEN_NUMBERS.test(amountText)
      );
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
      for (; start <= end; start++) {
        const mention = mentionsByIndex.get(start);
        // One word and a price, styled like the tag, is another size.
        const isSize = mention?.run.style === run.style && /^\p{L}+\P{L}+$/u.test(mention.run.text);
        if (!isSize) mention?.matches.splice(0);
      }
    }
  }
}

/** Whether a run mentions its price in the middle of a sentence, as an answer or a footnote does. */
function isPricedSentence({ run: { text }, matches: [match] }: ScannedRun): boolean {
  return (
    text.length > MIN_PROSE_LENGTH &&
    PROSE_AFTER_PRICE.test(text.slice(match?.end)) &&
    /(?: \p{Ll}+){2} $/u.test(text.slice(0, match?.start))
  );
}

/** Pairs each run with the product prices in it. */
export function locatePrices(sourceRuns: readonly TextRun[]): ScannedRun[] {
  const runs = joinPriceFragments(sourceRuns);
  const scannedRuns = runs.map((run, index) => ({
    run,
    index,
    matches: scanPrices(run.text, runs[index + 1]?.text),
  }));
  addUnknownCurrencyPrices(scannedRuns);
  const pricedRuns = scannedRuns.filter(({ matches }) => matches.length > 0);
  removeOpeningHours(runs, pricedRuns);
  removeNumberSeries(runs, pricedRuns);
  removeUnconventionalPrices(pricedRuns);
  removeMentionedPrices(runs, pricedRuns);
  for (const sentence of pricedRuns.filter(isPricedSentence)) sentence.matches = [];
  removeOldPrices(pricedRuns);
  return scannedRuns;
}
