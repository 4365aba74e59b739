import { groupBy, memoize, splitBefore } from "../collections";
import type { Token } from "./text-run";

const MIN_REPETITION_COUNT = 3;
const MAX_SIZE_COUNT = 7;

/** Finds the sizes that the vocabulary lacks: the labels in short price lists that products repeat. */
export function findUnknownSizes(tokens: readonly Token[]): Token[] {
  const isLabel = (token: Token | undefined): boolean =>
    !!token?.text && token.kind !== "price" && tokens[token.index + 1]?.kind === "price";
  const getOwner = ([first]: readonly Token[]): Token | undefined =>
    first && tokens[first.index - 1];
  const labels = tokens.filter(isLabel);
  const lists = splitBefore(
    labels,
    ({ index, style }) => !isLabel(tokens[index - 2]) || tokens[index - 2]?.style !== style,
  ).filter(
    (list) => list.length > 1 && list.length <= MAX_SIZE_COUNT && getOwner(list)?.kind === "text",
  );
  const ownedLabels = lists.flatMap((list) =>
    list.map(({ text }) => ({ text, owner: getOwner(list)?.text })),
  );
  const labelsByText = groupBy(ownedLabels, ({ text }) => text);
  const countOwners = memoize(
    (text: string) => new Set(labelsByText.get(text)?.map(({ owner }) => owner)).size,
  );
  const isSize = ({ kind, text }: Token): boolean =>
    kind === "size" || countOwners(text) >= MIN_REPETITION_COUNT;
  return lists.filter((list) => list[0]?.text !== list[1]?.text && list.every(isSize)).flat();
}
