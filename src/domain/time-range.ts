import type { EventRecord } from '@/services/api/generated';
import { getMinuteNumber, MINUTES_PER_DAY } from '@/utils/dates';

/** Wall-clock minute numbers (see `getMinuteNumber`). `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

export type EventSchedule = Pick<EventRecord, 'date' | 'startTime' | 'endTime'>;

/** Equal times mean 24 hours. */
export function endsOnNextDay({ startTime, endTime }: Omit<EventSchedule, 'date'>): boolean {
  return startTime !== null && endTime !== null && endTime <= startTime;
}

/** An event without both times occupies its whole date. */
export function getEventTimeRange(event: EventSchedule): TimeRange {
  const { date, startTime, endTime } = event;
  if (startTime === null || endTime === null) {
    const start = getMinuteNumber(date, '00:00');
    return { start, end: start + MINUTES_PER_DAY };
  }
  return {
    start: getMinuteNumber(date, startTime),
    end: getMinuteNumber(date, endTime) + (endsOnNextDay(event) ? MINUTES_PER_DAY : 0),
  };
}

export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}
