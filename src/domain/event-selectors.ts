import { createSelector } from '@reduxjs/toolkit';
import type { EventRecord } from '@/services/api/generated';
import { selectRecords } from '@/store/record-selectors';
import type { RootState } from '@/store/store';
import { compareStrings, concatenateLists, groupByKey } from '@/utils/collections';
import { addDays, getLocalDate } from '@/utils/dates';
import { hasEventEnded } from './event-status';
import { doRangesOverlap, getEventTimeRange, type EventSchedule } from './time-range';

function compareStartTimes(first: EventRecord, second: EventRecord): number {
  return (
    compareStrings(first.startTime ?? '', second.startTime ?? '') ||
    compareStrings(first.id, second.id)
  );
}

/**
 * Events by start date: the dates in order, and each list in time order. Grouping before sorting
 * needs far fewer comparator calls, which dominate the cost without a JIT compiler.
 */
export const selectEventsByDate = createSelector(
  [(state: RootState) => selectRecords(state, 'event')],
  (events) => {
    const groups = groupByKey(events, (event) => event.date);
    const eventsByDate = new Map<string, EventRecord[]>();
    for (const date of [...groups.keys()].sort()) {
      eventsByDate.set(date, groups.get(date)?.sort(compareStartTimes) ?? []);
    }
    return eventsByDate;
  },
);

export const selectEventsInDateOrder = createSelector([selectEventsByDate], (eventsByDate) =>
  concatenateLists([...eventsByDate.values()]),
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
