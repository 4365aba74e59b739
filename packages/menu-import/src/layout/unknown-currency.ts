import type { ScannedRun } from "./scan-prices";
import { isSizeText } from "./vocabulary";

/** An amount with a short word on one side, such as `Q25`, `Bs. 40` or `18.50 KM`. */
const AMOUNT_WITH_WORD = /^(?:\p{L}{1,5}\.? ?(\d[\d.,]*)|(\d[\d.,]*) ?\p{L}{1,5}\.?)$/u;

/**
 * Adds a match to each price element that holds an amount and an unknown word, if those outnumber
 * the prices in a known currency.
 */
export function addUnknownCurrencyPrices(scannedRuns: readonly ScannedRun[]): void {
  const tags = scannedRuns.filter(
    ({ run, matches }) =>
      run.roleHint === "price" &&
      matches.length === 0 &&
      AMOUNT_WITH_WORD.test(run.text) &&
      !isSizeText(run.text),
  );
  const knownPrices = scannedRuns.filter(({ matches }) => matches[0]?.evidence === "currency");
  if (tags.length <= knownPrices.length) return;
  for (const { run, matches } of tags) {
    const amountText = run.text.replace(AMOUNT_WITH_WORD, "$1$2");
    matches.push({
      start: 0,
      end: run.text.length,
      amountText,
      currencySymbol: "",
      evidence: "bare",
    });
  }
}
