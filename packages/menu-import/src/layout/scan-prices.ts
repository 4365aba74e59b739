import { CURRENCY_SYMBOL_PATTERN, normalizeDigits } from "@cloche/domain";
import type { TextRun } from "./text-run";
import { MARKET_PRICE, SURCHARGE_PREFIX, SURCHARGE_SUFFIX, UNIT_SUFFIX } from "./vocabulary";

/** A span of text that may be a price. */
export interface PriceMatch {
  start: number;
  end: number;
  amountText: string | null;
  currencySymbol: string;
  /** `currency` for `$9`, `cents` for `9.50`, `bare` for `9` and `market` for `Market price`. */
  evidence: "currency" | "cents" | "bare" | "market";
}

export interface ScannedRun {
  run: TextRun;
  index: number;
  matches: PriceMatch[];
}

const SYMBOL = `(${CURRENCY_SYMBOL_PATTERN})`;
const DIGIT = /\d/g;
const NUMBER = new RegExp(
  [
    /\d+€\d\d(?![\d.,€])/, // 9€50
    /(?<![\d,] ?)\d\d?, (?:00|[5-9]\d)(?= ?€)/, // 9, 50 €
    /\d{1,3}(?: \d\d0)+(?:,\d\d)?(?=[.,] ?[-–]| ?[^\d\s.,/|])/, // 2 500 Ft
    /(?<=^\D{0,3})(?:\d \d{3}|\d{2,3} \d00)(?:,\d\d)?(?![\d.])/, // 1 295, where no name precedes it
    /\d+(?:[.,']\d+)*(?:k(?![\wč]))?/, // 1.234,50 or 25k
    /(?<=[ $£€]|^)\.\d\d(?![.,]?\d)/, // .75, but not the last dot of a leader
  ]
    .map((pattern) => pattern.source)
    .join("|"),
  "gi",
);
const SYMBOL_BEFORE = new RegExp(`(?<![a-z](?=[a-z]))${SYMBOL}[.:]? ?$`, "i");
const MAX_PREFIX_LENGTH = 10;
/** `9 €` or `9,-`, but not the start of a date range such as `3. - 7. 8.` */
const SYMBOL_AFTER = new RegExp(
  `(?:[.,][-–—]+)? ?${SYMBOL}|[.,] ?[-–—]+(?! ?\\d+\\. ?\\d+\\.)`,
  "iy",
);
const MINOR_UNIT = /(?<=(?:^|[ .])\d\d)(?:¢|p(?![\p{L}.]))/uy;
const UNMARKED_NUMBER = / ?\d[\d.,]*(?:$| ?[/|])/y;
const TIME_RANGE =
  /(?:[01]?\d|2[0-3])[.:][03]0 ?(?:[-–—]|bis|to|tot|till|à|a) ?(?:[01]?\d|2[0-4])[.:][03]0/;
const PRICE_RANGE = /^\d{1,3}(?:[.,]\d\d?)? ?[-–] ?\d{1,3}(?:[.,]\d\d?)? ?(\p{Sc})$/u;
/** Text before a serving count or an allergen number. */
const COUNT_PREFIX = /(?:\(for|serves|feeds|rg[eé]n\w*:) $/i;
const DATE = /\b(?:19[1-9]|20[0-3])[1-9]\b|\b20[12]0\b/;
/** After a number without a currency, these end the price. */
const PRICE_END = new RegExp(
  [
    /[.)*~+\]]*$| ?[/|•·]/, // the end of the text, or a list separator
    /(?:[ ,(]+(?:v|vg|ve|gf|df)\)?)+$/, // diet marks
    / ?(?:each|ea|pp|per \w+)\.?$/, // a qualifier
    / (?:glass|bottle|btl|cup|bowl|half|full|small|medium|large|sm|md|lg)(?:$| ?[/|\d])/, // a size
  ]
    .map((pattern) => pattern.source)
    .join("|"),
  "iy",
);
/** Typists and character recognition both write `6,5O`. */
const CENTS_WITH_LETTER_O = /O(?<=\d[.,][\dO]?O)(?=O?\b)/g;
const LETTER = /\p{Ll}|\p{Lu}/u;
const CONTEXT_LENGTH = 70;

function matchPattern(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Finds the first number from `fromIndex`. `NUMBER` is slow, so it skips text without digits. */
function findNumber(text: string, fromIndex: number): RegExpExecArray | null {
  const digit = matchPattern(DIGIT, text, fromIndex);
  // `.75` starts one character before its first digit.
  return digit && matchPattern(NUMBER, text, Math.max(fromIndex, digit.index - 1));
}

function splitsWord(text: string, index: number): boolean {
  return LETTER.test(text.charAt(index - 1)) && LETTER.test(text.charAt(index));
}

function classifyNumber(
  text: string,
  start: number,
  amountText: string,
  previousEnd: number,
): PriceMatch | null {
  const end = start + amountText.length;
  if (amountText.includes("€"))
    return {
      start,
      end,
      amountText: amountText.replace("€", "."),
      currencySymbol: "€",
      evidence: "currency",
    };
  const [minorUnit] = matchPattern(MINOR_UNIT, text, end) ?? [];
  if (minorUnit)
    return {
      start,
      end: end + 1,
      amountText: `0.${amountText.slice(-2)}`,
      currencySymbol: minorUnit,
      evidence: "currency",
    };
  const hasCents = /^(?:\d+|\d{1,3}[.,]\d{3})?[.,]\d\d$|\dk$|^\d+[.,]\d00$/i.test(amountText);

  const textBefore = text.slice(Math.max(previousEnd, start - MAX_PREFIX_LENGTH), start);
  const [prefix, prefixSymbol = ""] = SYMBOL_BEFORE.exec(textBefore) ?? [];
  if (prefix && !splitsWord(text, start - prefix.length)) {
    return {
      start: start - prefix.length,
      end,
      amountText,
      currencySymbol: prefixSymbol,
      evidence: "currency",
    };
  }

  const [suffix, suffixSymbol = ""] = matchPattern(SYMBOL_AFTER, text, end) ?? [];
  if (suffix && !splitsWord(text, end + suffix.length)) {
    // In "Menu 2 €12" the symbol belongs to the second number.
    if (!hasCents && matchPattern(UNMARKED_NUMBER, text, end + suffix.length)) return null;
    return {
      start,
      end: end + suffix.length,
      amountText: amountText.replace(", ", ","),
      currencySymbol: suffixSymbol,
      evidence: "currency",
    };
  }

  const [, rangeSymbol] = (start === 0 && PRICE_RANGE.exec(text)) || [];
  if (rangeSymbol)
    return { start, end, amountText, currencySymbol: rangeSymbol, evidence: "currency" };

  const isPartOfCode = /(?:[\p{L}#]|\d[:-])$/u.test(text.slice(Math.max(0, start - 2), start));
  if (isPartOfCode || matchPattern(UNIT_SUFFIX, text, end)) return null;
  if (hasCents && TIME_RANGE.test(text)) return null;
  if (hasCents) return { start, end, amountText, currencySymbol: "", evidence: "cents" };
  const isBare =
    matchPattern(PRICE_END, text, end) &&
    /^[1-9]\d{0,5}(?:[.,]\d| \d{3})?$/.test(amountText) &&
    !/(?:\(|\d[, ] ?)$/.test(text.slice(Math.max(0, start - 3), start)) &&
    !COUNT_PREFIX.test(textBefore) &&
    !/^1\/[2-4](?!\d)/.test(text.slice(start, start + 4)) &&
    !DATE.test(text);
  return isBare ? { start, end, amountText, currencySymbol: "", evidence: "bare" } : null;
}

function findMarketPrice(text: string): PriceMatch | null {
  const offset = Math.max(0, text.length - 20);
  const match = MARKET_PRICE.exec(text.slice(offset));
  if (!match) return null;
  const start = offset + match.index;
  return { start, end: text.length, amountText: null, currencySymbol: "", evidence: "market" };
}

/**
 * Finds the spans of `sourceText` that may be a product's price, leaving out quantities, times and
 * surcharges. `nextText` is the text that follows it.
 */
export function scanPrices(sourceText: string, nextText = ""): PriceMatch[] {
  const text = normalizeDigits(sourceText).replace(CENTS_WITH_LETTER_O, "0");
  const matches: PriceMatch[] = [];
  let previousEnd = 0;
  for (let number = findNumber(text, 0); number; number = findNumber(text, NUMBER.lastIndex)) {
    const match = classifyNumber(text, number.index, number[0], previousEnd);
    if (!match) continue;
    const textBefore = text.slice(Math.max(0, match.start - CONTEXT_LENGTH), match.start);
    const textAfter = text.slice(match.end, match.end + CONTEXT_LENGTH) || nextText;
    if (!SURCHARGE_PREFIX.test(textBefore) && !SURCHARGE_SUFFIX.test(textAfter))
      matches.push(match);
    previousEnd = match.end;
  }
  const marketPrice = findMarketPrice(text);
  return marketPrice && marketPrice.start >= previousEnd ? [...matches, marketPrice] : matches;
}
