export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** A deep comparison for small, JSON-serialisable values. */
export function areEqualAsJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns a sorted copy. `getKey` runs once per item. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}

/** Several times faster than `flat` without a JIT compiler. For up to some 10,000 lists. */
export function concatenateLists<Item>(lists: Item[][]): Item[] {
  return ([] as Item[]).concat(...lists);
}

/** Groups in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(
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

/** Caches `compute` per object. Records are immutable, so a result lasts until the next edit. */
export function memoiseByObject<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
