/** Returns a predicate that is true for values equal to those of an earlier call. */
export function createRepeatDetector(): (values: object) => boolean {
  const seenValues = new Set<string>();
  return (values) => {
    const serialisedValues = JSON.stringify(values);
    const isRepeat = seenValues.has(serialisedValues);
    seenValues.add(serialisedValues);
    return isRepeat;
  };
}

/**
 * Returns a predicate that is true once per occurrence of a key in `storedKeys`. A stored record
 * therefore stands for one row, and a second row with the same key is still imported.
 */
export function createStoredKeyMatcher(storedKeys: string[]): (key: string) => boolean {
  const countsByKey = new Map<string, number>();
  for (const key of storedKeys) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return (key) => {
    const count = countsByKey.get(key) ?? 0;
    countsByKey.set(key, count - 1);
    return count > 0;
  };
}
