import { createSelector } from '@reduxjs/toolkit';
import type { EventRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { groupByKey, sortByKey } from '@/utils/collections';
import { addDays, getLocalDate } from '@/utils/dates';
import { hasEventEnded } from './event-status';
import { doRangesOverlap, getEventTimeRange, type EventSchedule } from './time-range';

export const selectEventsInDateOrder = createSelector(
  [(state: RootState) => selectRecords(state, 'event')],
  (events) => sortByKey(events, (event) => `${event.date} ${event.startTime ?? ''} ${event.id}`),
);

/** Events by start date, each list in time order. */
export const selectEventsByDate = createSelector([selectEventsInDateOrder], (events) =>
  groupByKey(events, (event) => event.date),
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

/** Returns the events, except cancelled ones, whose time overlaps `schedule`. */
export function findOverlappingEvents(
  eventsByDate: Map<string, EventRecord[]>,
  schedule: EventSchedule,
): EventRecord[] {
  const range = getEventTimeRange(schedule);
  // An event lasts at most 24 hours, so only the neighbouring dates can overlap.
  return [-1, 0, 1]
    .flatMap((dayOffset) => eventsByDate.get(addDays(schedule.date, dayOffset)) ?? [])
    .filter(
      (event) => event.status !== 'cancelled' && doRangesOverlap(range, getEventTimeRange(event)),
    );
}
