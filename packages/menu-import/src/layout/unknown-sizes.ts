import { groupBy, splitBefore } from "../collections";
import { FOOD_WORD } from "./food-words";
import type { Token } from "./text-run";

const MIN_REPETITION_COUNT = 3;
const MAX_SIZE_COUNT = 4;

function findRepeated<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return [...groupBy(items, getText).values()]
    .filter((sameText) => sameText.length >= MIN_REPETITION_COUNT)
    .flat();
}

/** Finds the labels that repeatedly continue a list of sizes: `Cup $3`, then `Bucket $9`. */
function findSizesAfterKnownSize(tokens: readonly Token[], labels: readonly Token[]): Token[] {
  const followsSize = ({ index, style }: Token): boolean =>
    tokens[index - 1]?.kind === "price" &&
    tokens[index - 2]?.kind === "size" &&
    tokens[index - 2]?.style === style;
  return findRepeated(labels.filter(followsSize), (label) => label.text);
}

function isSizeList(labels: readonly Token[]): boolean {
  return (
    labels.length > 1 &&
    labels.length <= MAX_SIZE_COUNT &&
    new Set(labels.map(({ text }) => text)).size === labels.length &&
    !labels.some(({ text, roleHint }) => roleHint === "name" || FOOD_WORD.test(text))
  );
}

/** Finds the short lists of labelled prices that several products repeat word for word. */
function findRepeatedSizeLists(labels: readonly Token[]): Token[] {
  const labelIndexes = new Set(labels.map(({ index }) => index));
  const lists = splitBefore(labels, ({ index }) => !labelIndexes.has(index - 2)).filter(isSizeList);
  return findRepeated(lists, (list) => list.map(({ text }) => text).join()).flat();
}

/** Finds the sizes that the vocabulary lacks, among the texts that directly precede a price. */
export function findUnknownSizes(tokens: readonly Token[]): Token[] {
  const labels = tokens.filter(
    ({ kind, index }) => kind === "text" && tokens[index + 1]?.kind === "price",
  );
  return [...findSizesAfterKnownSize(tokens, labels), ...findRepeatedSizeLists(labels)];
}
