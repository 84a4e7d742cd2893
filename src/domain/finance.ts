import type { EventRecord, SubRentalRecord } from '@/services/api/generated';
import { findEventChildren } from '@/store/record-selectors';
import type { RecordTable } from '@/store/record-tables';
import type { RootState } from '@/store/store';
import { memoiseByObject } from '@/utils/collections';
import { selectEventsByMonth } from './event-selectors';
import { convertToCents } from './money';
import { calculateTotalMarginCents } from './sub-rental-margin';

// The dashboard and Finance both take their figures from this module.

export interface FeeTotal {
  cents: number;
  eventCount: number;
}

export interface EventMargin {
  event: EventRecord;
  marginCents: number;
}

const NO_EVENTS: EventRecord[] = [];

export function selectMonthEvents(state: RootState, month: string): EventRecord[] {
  return selectEventsByMonth(state).get(month) ?? NO_EVENTS;
}

export function isBooked({ status }: EventRecord): boolean {
  return status === 'confirmed' || status === 'completed';
}

export function isQuoted({ status }: EventRecord): boolean {
  return status === 'quoted';
}

export function sumCents<Item>(items: Item[], getCents: (item: Item) => number): number {
  return items.reduce((total, item) => total + getCents(item), 0);
}

function sumFees(events: EventRecord[]): FeeTotal {
  const cents = sumCents(events, (event) => convertToCents(event.fee));
  return { cents, eventCount: events.length };
}

/** Memoised, because a month's list keeps its identity until one of its events changes. */
export const calculateRevenue = memoiseByObject((events: EventRecord[]) =>
  sumFees(events.filter(isBooked)),
);

export function calculateOpenQuotes(events: EventRecord[]): FeeTotal {
  return sumFees(events.filter(isQuoted));
}

/** Returns the whole percentage of change, or null if there is nothing to compare with. */
export function calculateChangePercent(cents: number, previousCents: number): number | null {
  return previousCents === 0 ? null : Math.round(((cents - previousCents) / previousCents) * 100);
}

const getTotalMarginCents = memoiseByObject(calculateTotalMarginCents);

/** Returns the margin of each event that has sub-rentals and is not cancelled. */
export function listEventMargins(
  events: EventRecord[],
  subRentalTable: RecordTable<SubRentalRecord>,
): EventMargin[] {
  const margins: EventMargin[] = [];
  for (const event of events) {
    if (event.status === 'cancelled') continue;
    const subRentals = findEventChildren(subRentalTable, event.id);
    if (subRentals.length === 0) continue;
    margins.push({ event, marginCents: getTotalMarginCents(subRentals) });
  }
  return margins;
}

export function sumMarginCents(margins: EventMargin[]): number {
  return sumCents(margins, (margin) => margin.marginCents);
}
