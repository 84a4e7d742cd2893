import { createSelector } from '@reduxjs/toolkit';
import { groupByCategory } from '@/domain/equipment-categories';
import { selectPackContents, type ItemQuantities } from '@/domain/equipment-demand';
import type { EquipmentItemRecord, PackRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { memoiseByObject, sortByKey } from '@/utils/collections';
import { createSearchText, filterByQuery, normaliseText } from '@/utils/search';

export interface PackSummary {
  pack: PackRecord;
  /** In name order. */
  contents: { item: EquipmentItemRecord; quantity: number }[];
  unitCount: number;
  searchText: string;
}

/** A row's position in its card. */
interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type InventoryRow =
  | { type: 'heading'; key: string; title: string; count: number }
  | { type: 'item'; key: string; item: EquipmentItemRecord; position: CardPosition }
  | { type: 'pack'; key: string; summary: PackSummary; position: CardPosition };

function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

const getItemSearchText = memoiseByObject(({ name, category, serial }: EquipmentItemRecord) =>
  createSearchText([name, category, serial]),
);

function summarisePack(pack: PackRecord, quantities: ItemQuantities = new Map()): PackSummary {
  const contents = sortByKey(
    [...quantities].map(([item, quantity]) => ({ item, quantity })),
    ({ item }) => getItemSearchText(item),
  );
  return {
    pack,
    contents,
    unitCount: contents.reduce((total, { quantity }) => total + quantity, 0),
    searchText: createSearchText([pack.name, ...contents.map(({ item }) => item.name)]),
  };
}

export const selectItemGroups = createSelector(
  [(state: RootState) => selectRecords(state, 'equipmentItem')],
  (items) => groupByCategory(items),
);

/** In name order. */
export const selectPackSummaries = createSelector(
  [(state: RootState) => selectRecords(state, 'pack'), selectPackContents],
  (packs, contentsByPackId) =>
    sortByKey(packs, (pack) => normaliseText(pack.name)).map((pack) =>
      summarisePack(pack, contentsByPackId.get(pack.id)),
    ),
);

export function findPacksContaining(summaries: PackSummary[], itemId: string): PackSummary[] {
  return summaries.filter(({ contents }) => contents.some(({ item }) => item.id === itemId));
}

/** The items that match `query`, each category preceded by its heading. */
export function createItemRows(
  groups: ReturnType<typeof selectItemGroups>,
  query: string,
): InventoryRow[] {
  return groups.flatMap(({ category, entries }): InventoryRow[] => {
    const items = filterByQuery(entries, query, getItemSearchText);
    if (items.length === 0) return [];
    return [
      { type: 'heading', key: `category ${category}`, title: category, count: items.length },
      ...items.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        item,
        position: getCardPosition(index, items.length),
      })),
    ];
  });
}

/** The packs whose name or contents match `query`. */
export function createPackRows(summaries: PackSummary[], query: string): InventoryRow[] {
  return filterByQuery(summaries, query, (summary) => summary.searchText).map(
    (summary, index, matches) => ({
      type: 'pack',
      key: summary.pack.id,
      summary,
      position: getCardPosition(index, matches.length),
    }),
  );
}
