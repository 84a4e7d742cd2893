import type { ItemQuantities } from '@/domain/equipment-demand';
import type { EquipmentItemRecord } from '@/services/api/generated';
import { formatNumber } from '@/utils/text';
import type { PackSummary } from './inventory-selectors';

export interface Availability {
  /** Per item, the peak demand of the other events during this one. */
  reserved: ItemQuantities;
  /** This event's demand. */
  demand: ItemQuantities;
}

/** Negative when the item is over-booked. */
function calculateBalance({ reserved, demand }: Availability, item: EquipmentItemRecord): number {
  return item.quantityOwned - (reserved.get(item) ?? 0) - (demand.get(item) ?? 0);
}

export function countFreeUnits(availability: Availability, item: EquipmentItemRecord): number {
  return Math.max(0, calculateBalance(availability, item));
}

/** 0 for an item that this event does not need, even if other events over-book it. */
export function countShortUnits(availability: Availability, item: EquipmentItemRecord): number {
  return availability.demand.has(item) ? Math.max(0, -calculateBalance(availability, item)) : 0;
}

/** The number of complete packs that the free units make up. */
export function countFreePacks(availability: Availability, { contents }: PackSummary): number {
  if (contents.length === 0) return 0;
  return Math.min(
    ...contents.map(({ item, quantity }) =>
      Math.floor(countFreeUnits(availability, item) / quantity),
    ),
  );
}

/** Names the pack's over-booked items, as in `Speaker: 1 short`. Empty if there are none. */
export function describePackShortfall(
  availability: Availability,
  { contents }: PackSummary,
): string {
  return contents
    .filter(({ item }) => countShortUnits(availability, item) > 0)
    .map(({ item }) => `${item.name}: ${formatNumber(countShortUnits(availability, item))} short`)
    .join(', ');
}
