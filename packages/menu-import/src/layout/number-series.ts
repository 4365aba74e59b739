import { createCounter, getRatio, groupBy } from "../collections";
import type { ScannedRun } from "./scan-prices";
import type { TextRun } from "./text-run";
import { MONTH, QUANTITY_TITLE, WEEKDAYS } from "./vocabulary";

const MIN_SERIES_LENGTH = 5;
const MAX_COLUMN_TITLE_DISTANCE = 12;
const TIME = /^(?:[01]?\d|2[0-4])\.(?:[03]0|[14]5)$/;
const MAX_WEEKDAY_DISTANCE = 7;

/** A wine list may ascend by price, so numbering with gaps counts only beside other prices. */
export function isNumbering(amounts: readonly string[], hasOtherPrices: boolean): boolean {
  const steps = amounts.slice(1).map((amount, index) => Number(amount) - Number(amounts[index]));
  if (getRatio(steps, (step) => step === 1) > 0.6) return true;
  return hasOtherPrices && getRatio(steps, (step) => step > 0) > 0.9;
}

function isRatings(amounts: readonly string[], hasOtherPrices: boolean): boolean {
  return (
    amounts.length >= MIN_SERIES_LENGTH &&
    amounts.every((amount) => /^(?:[34](?:\.\d)?|5(?:\.0)?)$/.test(amount)) &&
    getRatio(amounts, (amount) => (hasOtherPrices ? /\./ : /\.[^05]/).test(amount)) > 0.5
  );
}

/** Removes the bare numbers of a style that shows product numbers, ratings, counts or days. */
export function removeNumberSeries(
  runs: readonly TextRun[],
  pricedRuns: readonly ScannedRun[],
): void {
  const numberedRuns = pricedRuns.filter(
    ({ run, matches }) => matches[0]?.evidence === "bare" && run.roleHint !== "price",
  );
  if (numberedRuns.length === 0) return;
  const isDay = ({ index }: ScannedRun): boolean =>
    MONTH.test(runs[index - 1]?.text ?? "") || MONTH.test(runs[index + 1]?.text ?? "");
  const isCountInLink = ({ run, index }: ScannedRun): boolean =>
    run.isControl && !run.startsLine && (runs[index - 1]?.depth ?? Infinity) < run.depth;
  // A style whose numbers rarely follow each other alternates with other prices.
  const countRepeats = createCounter(
    pricedRuns.map(({ run }, index) => run.style === pricedRuns[index + 1]?.run.style && run.style),
  );
  const hasMarkedPrices =
    pricedRuns.filter(({ matches }) => matches[0]?.evidence !== "bare").length >= MIN_SERIES_LENGTH;
  const pricedIndexes = new Set(pricedRuns.map(({ index }) => index));
  const isQuantityColumn = (column: readonly ScannedRun[]): boolean =>
    getRatio(column, ({ index }) => pricedIndexes.has(index + 1)) > 0.8 &&
    runs
      .slice(Math.max(0, (column[0]?.index ?? 0) - MAX_COLUMN_TITLE_DISTANCE), column[0]?.index)
      .some(({ text }) => QUANTITY_TITLE.test(text));
  for (const [style, sameStyle] of groupBy(numberedRuns, ({ run }) => run.style)) {
    const amounts = sameStyle.map(({ matches }) => matches[0]?.amountText ?? "");
    const hasOtherPrices =
      sameStyle.length >= MIN_SERIES_LENGTH && countRepeats(style) < sameStyle.length * 0.3;
    if (
      isNumbering(amounts, hasOtherPrices) ||
      isRatings(amounts, hasOtherPrices) ||
      amounts.every((amount) => amount === "1") ||
      (hasMarkedPrices && sameStyle.every(isCountInLink)) ||
      isQuantityColumn(sameStyle) ||
      getRatio(sameStyle, isDay) > 0.6
    )
      sameStyle.forEach(({ matches }) => matches.shift());
  }
}

/** Removes the times that follow weekdays, such as `22.00`, which look like prices with cents. */
export function removeOpeningHours(
  runs: readonly TextRun[],
  pricedRuns: readonly ScannedRun[],
): void {
  for (const { index, matches } of pricedRuns) {
    if (matches[0]?.evidence !== "cents" || !TIME.test(matches[0].amountText ?? "")) continue;
    const label = runs
      .slice(Math.max(0, index - MAX_WEEKDAY_DISTANCE), index + 1)
      .findLast(({ text }) => /\p{L}{2}/u.test(text));
    if (label && WEEKDAYS.test(label.text)) matches.splice(0);
  }
}
