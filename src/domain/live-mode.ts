import type { EventRecord } from '@/services/api/generated';
import { addDays, getLocalDate, getLocalMinuteNumber } from '@/utils/dates';
import { getRunningTimeRange } from './run-steps';

/** Covers a set-up before midnight and a night that overruns. */
const MARGIN_MINUTES = 3 * 60;

/** True for an open event on its date, and on the adjacent dates around its running time. */
export function isLiveModeOffered(event: EventRecord, now: Date): boolean {
  if (event.status === 'cancelled' || event.status === 'completed') return false;
  if (event.date === getLocalDate(now)) return true;
  const { start, end } = getRunningTimeRange(event);
  const minuteNumber = getLocalMinuteNumber(now);
  return minuteNumber >= start - MARGIN_MINUTES && minuteNumber < end + MARGIN_MINUTES;
}

export function findLiveModeEvents(
  eventsByDate: Map<string, EventRecord[]>,
  now: Date,
): EventRecord[] {
  const today = getLocalDate(now);
  return [-1, 0, 1]
    .flatMap((dayOffset) => eventsByDate.get(addDays(today, dayOffset)) ?? [])
    .filter((event) => isLiveModeOffered(event, now));
}
