import { createSelector } from '@reduxjs/toolkit';
import type { PackingCheckRecord } from '@/services/api/generated';
import { findEventChildren, selectEventChildren } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { groupByKey } from '@/utils/collections';
import { formatNumber } from '@/utils/text';
import { groupByCategory, type CategoryGroup } from './equipment-categories';
import { calculateDemand, selectEquipmentTables, type EquipmentTables } from './equipment-demand';

/** The heading of sub-rentals that are not linked to an owned item. */
const SUB_RENTAL_CATEGORY = 'Sub-rentals';

export type PackingStage = PackingCheckRecord['stage'];

export interface PackingLine {
  /** The id of the item or of the sub-rental. */
  id: string;
  kind: 'item' | 'subRental';
  name: string;
  category: string;
  quantity: number;
  /** Empty for an owned item. */
  supplier: string;
  checks: PackingCheckRecord[];
}

export type PackingList = CategoryGroup<PackingLine>[];

/** Each check records the line's total, so checks do not add up. One without it covers the line. */
function countCheckedUnits(line: PackingLine, stage: PackingStage): number {
  const stageChecks = line.checks.filter((check) => check.stage === stage);
  return Math.max(0, ...stageChecks.map((check) => check.quantity ?? line.quantity));
}

/** False again once the line's quantity is raised above what was checked. */
export function isLineChecked(line: PackingLine, stage: PackingStage): boolean {
  return countCheckedUnits(line, stage) >= line.quantity;
}

/** Says how the line's quantity differs from what was checked earlier. Empty if it does not. */
export function describeQuantityChange(line: PackingLine, stage: PackingStage): string {
  const checkedCount = countCheckedUnits(line, stage);
  if (checkedCount > 0 && checkedCount < line.quantity) {
    return `${formatNumber(checkedCount)} ${stage}, ${formatNumber(line.quantity - checkedCount)} to go`;
  }
  const loadedCount = countCheckedUnits(line, 'loaded');
  return loadedCount > 0 && loadedCount !== line.quantity
    ? `${formatNumber(loadedCount)} loaded`
    : '';
}

/** Says where a sub-rented line comes from. Empty for an owned item. */
export function describeLineSource({ kind, supplier }: PackingLine): string {
  if (kind === 'item') return '';
  return supplier ? `From ${supplier}` : 'Sub-rented';
}

/** A linked sub-rental has its own line, and reduces the line of the owned item. */
function createPackingList(
  tables: EquipmentTables,
  checks: PackingCheckRecord[],
  eventId: string,
): PackingList {
  const checksByLineId = groupByKey(checks, (check) => check.itemId ?? check.subRentalId);

  const itemLines = [...calculateDemand(tables, eventId)].map(
    ([{ id, name, category }, quantity]): PackingLine => ({
      id,
      kind: 'item',
      name,
      category,
      quantity,
      supplier: '',
      checks: checksByLineId.get(id) ?? [],
    }),
  );
  const subRentalLines = findEventChildren(tables.subRentals, eventId).map(
    ({ id, itemId, description, quantity, supplier }): PackingLine => ({
      id,
      kind: 'subRental',
      name: description,
      category: tables.itemsById.get(itemId ?? '')?.category ?? SUB_RENTAL_CATEGORY,
      quantity,
      supplier,
      checks: checksByLineId.get(id) ?? [],
    }),
  );
  return groupByCategory([...itemLines, ...subRentalLines]);
}

export const selectPackingList = createSelector(
  [
    selectEquipmentTables,
    (state: RootState, eventId: string) => selectEventChildren(state, 'packingCheck', eventId),
    (_state: RootState, eventId: string) => eventId,
  ],
  createPackingList,
);
