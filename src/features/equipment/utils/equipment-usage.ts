import type { EquipmentTables } from '@/domain/equipment-demand';
import type { EventRecord } from '@/services/api/generated';
import { findEventChildren } from '@/store/record-selectors';
import { formatCount } from '@/utils/text';

const MAX_LISTED_NAME_COUNT = 3;

export interface EventUsage {
  event: EventRecord;
  quantity: number;
}

/** Finds the `events` to which the item or pack `targetId` is assigned, directly or in a pack. */
export function findEventUsages(
  tables: EquipmentTables,
  events: EventRecord[],
  targetId: string,
): EventUsage[] {
  const item = tables.itemsById.get(targetId);
  const countUnits = (assignedId: string) => {
    if (assignedId === targetId) return 1;
    return (item && tables.contentsByPackId.get(assignedId)?.get(item)) ?? 0;
  };
  return events
    .map((event) => ({
      event,
      quantity: findEventChildren(tables.assignments, event.id).reduce(
        (total, { itemId, packId, quantity }) =>
          total + quantity * countUnits(itemId ?? packId ?? ''),
        0,
      ),
    }))
    .filter((usage) => usage.quantity > 0);
}

function describeNames(names: string[], noun: string): string {
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `${formatCount(names.length, noun)} (${names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')}${suffix})`;
}

/** The sentence of a delete confirmation that says which links are removed. */
export function describeRemovedLinks(packNames: string[], eventTitles: string[]): string {
  const parts = [
    packNames.length > 0 && describeNames(packNames, 'pack'),
    eventTitles.length > 0 && describeNames(eventTitles, 'event'),
  ].filter(Boolean);
  return parts.length === 0
    ? "It isn't used anywhere."
    : `It will be removed from ${parts.join(' and ')}.`;
}
