import type { EquipmentItemRecord, EventRecord } from '@/services/api/generated';
import type { RootState } from '@/store/store';
import { memoiseByObject, sortByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';
import {
  calculateDemand,
  selectEquipmentTables,
  type EquipmentTables,
  type ItemQuantities,
} from './equipment-demand';
import { findOverlappingEvents, listNeighbouringDates } from './event-selectors';
import { getEventTimeRange, type EventSchedule, type TimeRange } from './time-range';

/** An event as it is stored, or as the editor would save it. */
export interface PlannedEvent extends EventSchedule, Pick<EventRecord, 'id' | 'status'> {
  /** For a copy that is not saved yet: the event whose equipment it will get. */
  sourceEventId?: string;
}

/** Another event's demand for one item. */
export interface Reservation {
  event: EventRecord;
  quantity: number;
  range: TimeRange;
}

export interface Clash {
  item: EquipmentItemRecord;
  /** This event's demand. */
  quantity: number;
  /** The peak demand of all events during this one, less the quantity owned. */
  shortfall: number;
  /** The other events that hold the item at some instant when it is over-booked. */
  reservations: Reservation[];
}

function findReservationsByItem(tables: EquipmentTables, plannedEvent: PlannedEvent) {
  const reservationsByItem = new Map<EquipmentItemRecord, Reservation[]>();
  for (const event of findOverlappingEvents(tables.eventsByDate, plannedEvent)) {
    if (event.id === plannedEvent.id) continue;
    const range = getEventTimeRange(event);
    for (const [item, quantity] of calculateDemand(tables, event.id)) {
      const reservations = reservationsByItem.get(item) ?? [];
      reservationsByItem.set(item, [...reservations, { event, quantity, range }]);
    }
  }
  return reservationsByItem;
}

/**
 * Demand only rises when a reservation starts, so it peaks at one of those instants. Returns the
 * reservations that are active at each of them, with their total quantity.
 */
function listConcurrentGroups(reservations: Reservation[], rangeStart: number) {
  return reservations.map((reservation) => {
    const instant = Math.max(reservation.range.start, rangeStart);
    const members = reservations.filter(
      ({ range }) => range.start <= instant && instant < range.end,
    );
    return { members, quantity: members.reduce((total, member) => total + member.quantity, 0) };
  });
}

function getPeakQuantity(groups: { quantity: number }[]): number {
  return Math.max(0, ...groups.map((group) => group.quantity));
}

/** Per item, the most units that other events hold at one instant during `event`. */
export function calculateReservedQuantities(
  tables: EquipmentTables,
  event: PlannedEvent,
): ItemQuantities {
  const { start } = getEventTimeRange(event);
  const reservedQuantities: ItemQuantities = new Map();
  for (const [item, reservations] of findReservationsByItem(tables, event)) {
    reservedQuantities.set(item, getPeakQuantity(listConcurrentGroups(reservations, start)));
  }
  return reservedQuantities;
}

/** Returns the items that `event` needs and that are over-booked during it, in name order. */
export function findClashes(tables: EquipmentTables, event: PlannedEvent): Clash[] {
  const demand = calculateDemand(tables, event.sourceEventId ?? event.id);
  if (event.status === 'cancelled' || demand.size === 0) return [];

  const { start } = getEventTimeRange(event);
  const reservationsByItem = findReservationsByItem(tables, event);
  const clashes: Clash[] = [];
  for (const [item, quantity] of demand) {
    const reservations = reservationsByItem.get(item) ?? [];
    const groups = listConcurrentGroups(reservations, start);
    const spareQuantity = item.quantityOwned - quantity;
    const shortfall = getPeakQuantity(groups) - spareQuantity;
    if (shortfall <= 0) continue;

    const overbookedMembers = groups
      .filter((group) => group.quantity > spareQuantity)
      .flatMap((group) => group.members);
    clashes.push({ item, quantity, shortfall, reservations: [...new Set(overbookedMembers)] });
  }
  return sortByKey(clashes, (clash) => normaliseText(clash.item.name));
}

const getClashCache = memoiseByObject((event: EventRecord) => ({
  dates: listNeighbouringDates(event.date),
  inputs: [] as unknown[],
  clashes: [] as Clash[],
}));

/** Returns the same array until an equipment record or an event on a neighbouring date changes. */
export function selectEventClashes(state: RootState, event: EventRecord): Clash[] {
  const tables = selectEquipmentTables(state);
  const { eventsByDate, ...equipmentTables } = tables;
  const cache = getClashCache(event);
  const inputs = [
    ...Object.values(equipmentTables),
    ...cache.dates.map((date) => eventsByDate.get(date)),
  ];
  if (inputs.some((input, index) => input !== cache.inputs[index])) {
    cache.inputs = inputs;
    cache.clashes = findClashes(tables, event);
  }
  return cache.clashes;
}

/** Whether a list should flag the event. A completed event's clash needs no action. */
export function selectHasClash(state: RootState, event: EventRecord): boolean {
  return event.status !== 'completed' && selectEventClashes(state, event).length > 0;
}
