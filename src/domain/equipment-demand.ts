import { createSelector } from '@reduxjs/toolkit';
import type { AssignmentRecord, EquipmentItemRecord } from '@/services/api/generated';
import { findEventChildren, selectRecords, selectTable } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { groupByKey } from '@/utils/collections';
import { selectEventsByDate } from './event-selectors';

// The server deletes a record's links. Until the next pull they remain in the store, so every
// function here ignores a link whose item or pack is missing.

export type ItemQuantities = Map<EquipmentItemRecord, number>;

export type EquipmentTables = ReturnType<typeof selectEquipmentTables>;

type AssignedTarget = Pick<AssignmentRecord, 'itemId' | 'packId' | 'quantity'>;

function addQuantity(quantities: ItemQuantities, item: EquipmentItemRecord, quantity: number) {
  quantities.set(item, (quantities.get(item) ?? 0) + quantity);
}

const selectItemsById = createSelector(
  [(state: RootState) => selectRecords(state, 'equipmentItem')],
  (items) => new Map(items.map((item) => [item.id, item])),
);

export const selectPackContents = createSelector(
  [
    selectItemsById,
    (state: RootState) => selectRecords(state, 'pack'),
    (state: RootState) => selectRecords(state, 'packItem'),
  ],
  (itemsById, packs, packItems) => {
    const packItemsByPackId = groupByKey(packItems, (packItem) => packItem.packId);
    const contentsByPackId = new Map<string, ItemQuantities>();
    for (const pack of packs) {
      const contents: ItemQuantities = new Map();
      for (const { itemId, quantity } of packItemsByPackId.get(pack.id) ?? []) {
        const item = itemsById.get(itemId);
        if (item) addQuantity(contents, item, quantity);
      }
      contentsByPackId.set(pack.id, contents);
    }
    return contentsByPackId;
  },
);

/** Everything from which demand and clashes are derived. */
export const selectEquipmentTables = createSelector(
  [
    selectEventsByDate,
    selectItemsById,
    selectPackContents,
    (state: RootState) => selectTable(state, 'assignment'),
    (state: RootState) => selectTable(state, 'subRental'),
  ],
  (eventsByDate, itemsById, contentsByPackId, assignments, subRentals) => ({
    eventsByDate,
    itemsById,
    contentsByPackId,
    assignments,
    subRentals,
  }),
);

/** Replaces each pack with its items, and adds up the quantities per item. */
function expandAssignments(
  { itemsById, contentsByPackId }: EquipmentTables,
  assignments: AssignedTarget[],
): ItemQuantities {
  const quantities: ItemQuantities = new Map();
  for (const { itemId, packId, quantity } of assignments) {
    const item = itemId ? itemsById.get(itemId) : undefined;
    if (item) addQuantity(quantities, item, quantity);

    const contents = packId ? contentsByPackId.get(packId) : undefined;
    contents?.forEach((count, packedItem) => addQuantity(quantities, packedItem, count * quantity));
  }
  return quantities;
}

/**
 * The owned units that an event needs: its assignments, less its linked sub-rentals. Pass
 * `assignments` to calculate the demand of a selection that is not saved yet.
 */
export function calculateDemand(
  tables: EquipmentTables,
  eventId: string,
  assignments: AssignedTarget[] = findEventChildren(tables.assignments, eventId),
): ItemQuantities {
  const demand = expandAssignments(tables, assignments);
  for (const { itemId, quantity } of findEventChildren(tables.subRentals, eventId)) {
    const item = itemId ? tables.itemsById.get(itemId) : undefined;
    if (!item) continue;
    if (quantity < (demand.get(item) ?? 0)) addQuantity(demand, item, -quantity);
    else demand.delete(item);
  }
  return demand;
}
