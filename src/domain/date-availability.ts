import type { EventRecord } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';

export interface DateAvailability {
  label: string;
  tone: Tone;
  /** The events that start on the date, except cancelled ones. */
  events: EventRecord[];
}

/** Answers "are you free that day?". The previous night's event does not occupy a date. */
export function getDateAvailability(
  eventsByDate: Map<string, EventRecord[]>,
  date: string | null,
  today: string,
): DateAvailability {
  if (date === null) return { label: 'No date yet', tone: 'neutral', events: [] };
  if (date < today) return { label: 'Date has passed', tone: 'neutral', events: [] };

  const events = (eventsByDate.get(date) ?? []).filter((event) => event.status !== 'cancelled');
  if (events.length === 0) return { label: 'Date is free', tone: 'success', events };
  return events.some(({ status }) => status === 'confirmed' || status === 'completed')
    ? { label: 'Already booked', tone: 'danger', events }
    : { label: 'Pencilled in', tone: 'warning', events };
}
