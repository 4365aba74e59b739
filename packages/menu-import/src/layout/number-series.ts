import { createCounter, getRatio, groupBy } from "../collections";
import type { ScannedRun } from "./scan-prices";
import type { TextRun } from "./text-run";
import { MONTH } from "./vocabulary";

const MIN_SERIES_LENGTH = 5;

/** A wine list may ascend by price, so numbering with gaps counts only beside other prices. */
function isNumbering(amounts: readonly string[], hasOtherPrices: boolean): boolean {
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

/** Removes the bare numbers of a style that shows product numbers, ratings, quantities or days. */
export function removeNumberSeries(
  runs: readonly TextRun[],
  pricedRuns: readonly ScannedRun[],
): void {
  const isDay = ({ index }: ScannedRun): boolean =>
    MONTH.test(runs[index - 1]?.text ?? "") || MONTH.test(runs[index + 1]?.text ?? "");
  // A style whose numbers rarely follow each other alternates with other prices.
  const countRepeats = createCounter(
    pricedRuns.map(({ run }, index) => run.style === pricedRuns[index + 1]?.run.style && run.style),
  );
  const numberedRuns = pricedRuns.filter(
    ({ run, matches }) => matches[0]?.evidence === "bare" && run.roleHint !== "price",
  );
  for (const [style, sameStyle] of groupBy(numberedRuns, ({ run }) => run.style)) {
    const amounts = sameStyle.map(({ matches }) => matches[0]?.amountText ?? "");
    const hasOtherPrices =
      sameStyle.length >= MIN_SERIES_LENGTH && countRepeats(style) < sameStyle.length * 0.3;
    if (
      isNumbering(amounts, hasOtherPrices) ||
      isRatings(amounts, hasOtherPrices) ||
      amounts.every((amount) => amount === "1") ||
      getRatio(sameStyle, isDay) > 0.6
    )
      sameStyle.forEach(({ matches }) => matches.shift());
  }
}
