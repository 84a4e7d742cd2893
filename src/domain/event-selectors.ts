import { createSelector } from '@reduxjs/toolkit';
import type { EventRecord } from '@/services/api/generated';
import { selectTable } from '@/store/record-selectors';
import type { Identity, RootState } from '@/store/store';
import { concatenateLists, groupByKey, memoiseByObject } from '@/utils/collections';
import { addDays, getLocalDate } from '@/utils/dates';
import { EventDateIndex } from './event-date-index';
import { hasEventEnded } from './event-status';
import { doRangesOverlap, getEventTimeRange, type EventSchedule } from './time-range';

const getIndex = memoiseByObject((_identity: Identity) => new EventDateIndex());

/** Events by start date: the dates in order, and each list in time order. */
export function selectEventsByDate(state: RootState): Map<string, EventRecord[]> {
  return getIndex(state.identity).getGroups(selectTable(state, 'event')).byDate;
}

/** Months and their events, both in date order. */
export function selectEventsByMonth(state: RootState): Map<string, EventRecord[]> {
  return getIndex(state.identity).getGroups(selectTable(state, 'event')).byMonth;
}

export function selectHasEvents(state: RootState): boolean {
  return selectEventsByMonth(state).size > 0;
}

export const selectEventsInDateOrder = createSelector([selectEventsByMonth], (eventsByMonth) =>
  concatenateLists([...eventsByMonth.values()]),
);

export const selectEventsByClientId = createSelector([selectEventsInDateOrder], (events) =>
  groupByKey(events, (event) => event.clientId),
);

/** Returns the open events that have not ended, from a list in date order. */
export function findUpcomingEvents(events: EventRecord[], now: Date): EventRecord[] {
  const today = getLocalDate(now);
  const yesterday = addDays(today, -1);
  return events.filter(
    (event) =>
      event.date >= yesterday &&
      event.status !== 'cancelled' &&
      event.status !== 'completed' &&
      (event.date > today || !hasEventEnded(event, now)),
  );
}

/** An event lasts at most 24 hours, so it can only overlap the events of these dates. */
export function listNeighbouringDates(date: string): string[] {
  return [addDays(date, -1), date, addDays(date, 1)];
}

/** Returns the events, except cancelled ones, whose time overlaps `schedule`. */
export function findOverlappingEvents(
  eventsByDate: Map<string, EventRecord[]>,
  schedule: EventSchedule,
): EventRecord[] {
  const range = getEventTimeRange(schedule);
  return listNeighbouringDates(schedule.date)
    .flatMap((date) => eventsByDate.get(date) ?? [])
    .filter(
      (event) => event.status !== 'cancelled' && doRangesOverlap(range, getEventTimeRange(event)),
    );
}
