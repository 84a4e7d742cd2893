import { groupByKey, sortByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';

/** The heading of items without a category. */
export const UNCATEGORISED = 'Other';

export interface CategoryGroup<Entry> {
  category: string;
  entries: Entry[];
}

/** Sorts groups and their entries by name, with `UNCATEGORISED` last. Ignores case and accents. */
export function groupByCategory<Entry extends { name: string; category: string }>(
  entries: Entry[],
): CategoryGroup<Entry>[] {
  const getCategory = (entry?: Entry) => entry?.category || UNCATEGORISED;
  const uncategorisedKey = normaliseText(UNCATEGORISED);
  const sortedEntries = sortByKey(entries, (entry) => normaliseText(entry.name));
  const groups = groupByKey(sortedEntries, (entry) => normaliseText(getCategory(entry)));
  return sortByKey([...groups], ([key]) => `${Number(key === uncategorisedKey)} ${key}`).map(
    ([, groupEntries]) => ({ category: getCategory(groupEntries[0]), entries: groupEntries }),
  );
}
