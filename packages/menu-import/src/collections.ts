/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** `lists.flat()`, which is several times slower in Node 20. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const items: Item[] = [];
  for (const list of lists) {
    for (const item of list) items.push(item);
  }
  return items;
}

/** Returns a function that gives the number of times a key occurs in `keys`. */
export function createCounter<Key>(keys: readonly Key[]): (key: Key) => number {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (key) => counts.get(key) ?? 0;
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

export function findMostFrequent<Key>(keys: readonly Key[]): Key | undefined {
  return findMaxBy(keys, createCounter(keys));
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function getRatio<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Splits `items` into consecutive parts, each beginning at an item that satisfies `isStart`. */
export function splitBefore<Item>(
  items: readonly Item[],
  isStart: (item: Item) => boolean,
): Item[][] {
  const parts: Item[][] = [];
  for (const item of items) {
    if (isStart(item) || parts.length === 0) parts.push([]);
    parts.at(-1)?.push(item);
  }
  return parts;
}

/** Wraps `compute` so that it runs once for each distinct argument. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = compute(key)));
    return value;
  };
}
