import type { EventRecord } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';
import { getLocalDate, getLocalMinuteNumber } from '@/utils/dates';
import { getEventTimeRange } from './time-range';

export type EventStatus = EventRecord['status'];

/** The steps of a booking, in order. */
export const STATUS_STEPS: EventStatus[] = ['inquiry', 'quoted', 'confirmed', 'completed'];

export const EVENT_STATUSES: EventStatus[] = [...STATUS_STEPS, 'cancelled'];

export const EVENT_STATUS_STYLES: Record<EventStatus, { label: string; tone: Tone }> = {
  inquiry: { label: 'Inquiry', tone: 'neutral' },
  quoted: { label: 'Quoted', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

/** Status moves forward or to cancelled. A cancelled event reopens as an inquiry. */
export function getNextStatuses(status: EventStatus): EventStatus[] {
  if (status === 'cancelled') return ['inquiry'];
  return EVENT_STATUSES.slice(EVENT_STATUSES.indexOf(status) + 1);
}

export function hasEventEnded(event: EventRecord, now: Date): boolean {
  return getEventTimeRange(event).end <= getLocalMinuteNumber(now);
}

export function shouldSuggestCompletion(event: EventRecord, now: Date): boolean {
  return (
    event.status === 'confirmed' && event.date < getLocalDate(now) && hasEventEnded(event, now)
  );
}
