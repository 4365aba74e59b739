import { findMaxBy, groupBy } from "../collections";
import { isNumbering } from "./number-series";
import type { ScannedRun } from "./scan-prices";
import { isSizeText } from "./vocabulary";

/** `18.50 KM` or `35 KM / kg` at the end of a text. */
const AMOUNT_AND_WORD = /(?<![\d.,])(\d[\d.,]*) ?(\p{L}{1,5})\.?(?: ?\/ ?kg)?$/iu;
/** `Q25` or `Bs. 40` at the end of a text. */
const WORD_AND_AMOUNT = /(?<!\p{L})(\p{Lu}\p{L}{0,2})\.? ?(\d[\d.,]*)$/u;
const OTHER_UNIT = /^(?:k|k?cals?|kj|ibu|abv|mins?|[ap]m|h|uhr|items?|stars?|days?|years?)$/i;
const MAX_SUFFIX_LENGTH = 12;
const MIN_PRICE_COUNT = 5;

interface AmountWithWord {
  scannedRun: ScannedRun;
  start: number;
  amountText: string;
  word: string;
}

function findAmountWithWord(scannedRun: ScannedRun): AmountWithWord[] {
  const { text } = scannedRun.run;
  if (scannedRun.matches[0]?.evidence === "currency") return [];
  if (!/\d/.test(text.slice(-MAX_SUFFIX_LENGTH - 1))) return [];
  const suffixed = AMOUNT_AND_WORD.exec(text);
  if (suffixed) {
    const [, amountText = "", word = ""] = suffixed;
    return isSizeText(word) || OTHER_UNIT.test(word)
      ? []
      : [{ scannedRun, start: suffixed.index, amountText, word }];
  }
  const prefixed = WORD_AND_AMOUNT.exec(text);
  const [, word = "", amountText = ""] = prefixed ?? [];
  return prefixed ? [{ scannedRun, start: prefixed.index, amountText, word }] : [];
}

/** Takes a short word for a currency if most of the amounts in a document have it. */
export function addUnknownCurrencyPrices(scannedRuns: readonly ScannedRun[]): void {
  const amountsByWord = groupBy(scannedRuns.flatMap(findAmountWithWord), ({ word }) => word);
  const amounts = findMaxBy([...amountsByWord.values()], ({ length }) => length) ?? [];
  if (amounts.length < MIN_PRICE_COUNT) return;
  if (
    isNumbering(
      amounts.map(({ amountText }) => amountText),
      false,
    )
  )
    return;
  const runsWithWord = new Set(amounts.map(({ scannedRun }) => scannedRun));
  const otherPricedRuns = scannedRuns.filter(
    (scannedRun) => scannedRun.matches.length > 0 && !runsWithWord.has(scannedRun),
  );
  if (amounts.length <= otherPricedRuns.length * 2) return;
  for (const { scannedRun, start, amountText } of amounts) {
    const end = scannedRun.run.text.length;
    scannedRun.matches = [
      ...scannedRun.matches.filter((match) => match.end <= start),
      { start, end, amountText, currencySymbol: "", evidence: "currency" },
    ];
  }
}
