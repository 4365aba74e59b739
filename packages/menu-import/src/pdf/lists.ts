/** Returns the items before the first that fails `predicate`. */
export function takeWhile<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  const endIndex = items.findIndex((item) => !predicate(item));
  return items.slice(0, endIndex < 0 ? items.length : endIndex);
}

/** Returns the upper median, or 0 if there are no `values`. */
export function getMedian(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
