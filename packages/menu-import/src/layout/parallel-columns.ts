import { groupBy, splitBefore } from "../collections";
import { getBoundaryDepth, type Token } from "./text-run";
import { getSentenceScore } from "./text-shape";

const MIN_COLUMN_LENGTH = 3;

/** Returns both columns' tokens row by row, or `null` if no reading gives them the same length. */
function pairColumns(nameColumn: readonly Token[], priceColumn: readonly Token[]): Token[] | null {
  const priceLines = splitBefore(priceColumn, (token) => token.startsLine);
  if (priceLines.length < MIN_COLUMN_LENGTH) return null;
  const priceReadings = [priceLines, splitBefore(priceColumn, (token) => token.kind === "price")];
  const lines = nameColumn.filter((token) => token.kind === "text" && token.startsLine);
  const nameReadings = [
    lines.filter((token) => getSentenceScore(token.text) < 1.5),
    lines.filter((token) => /^\d+\w?\. /.test(token.text)),
    ...groupBy(lines, (token) => token.style).values(),
  ];

  for (const prices of priceReadings) {
    const names = new Set(nameReadings.find((reading) => reading.length === prices.length));
    // One card's name and details, unlike a column of names, differ in prominence.
    if (new Set([...names].map((name) => name.prominence)).size !== 1) continue;
    let rowIndex = 0;
    return nameColumn.flatMap((token) => [
      token,
      ...((names.has(token) && prices[rowIndex++]) || []).map((price) => ({
        ...price,
        boundaryDepth: token.depth + 0.5,
        startsLine: false,
      })),
    ]);
  }
  return null;
}

/**
 * Reorders `tokens` in place where one block lists names and the next lists their prices, so that
 * each price follows its name.
 */
export function interleaveParallelColumns(tokens: Token[]): void {
  let textStart = 0;
  for (let start = 1; start < tokens.length; start++) {
    if (tokens[start]?.kind !== "price") continue;
    let end = start + 1;
    while (tokens[end]?.kind === "price") end++;
    if (end - start >= MIN_COLUMN_LENGTH) {
      let nameStart = start - 1;
      while (
        nameStart > textStart &&
        getBoundaryDepth(tokens, nameStart) > getBoundaryDepth(tokens, start)
      )
        nameStart--;
      pairColumns(tokens.slice(nameStart, start), tokens.slice(start, end))?.forEach(
        (token, offset) => {
          tokens[nameStart + offset] = { ...token, index: nameStart + offset };
        },
      );
    }
    textStart = end;
    start = end;
  }
}
