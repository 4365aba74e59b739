/** Returns the items before the first that fails `predicate`. */
export function takeWhile<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item[] {
  const endIndex = items.findIndex((item) => !predicate(item));
  return items.slice(0, endIndex < 0 ? items.length : endIndex);
}
