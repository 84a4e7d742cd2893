import type { EventRecord, MembershipRecord } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';
import { EVENT_STATUS_STYLES } from './event-status';
import { countFreeMembers, formatAvailability } from './staffing';

export interface DateAvailability {
  label: string;
  tone: Tone;
  /** The events that start on the date, except cancelled ones. */
  events: EventRecord[];
}

interface Bookings {
  eventsByDate: Map<string, EventRecord[]>;
  members: MembershipRecord[];
}

/** Answers "are you free that day?". The previous night's event does not occupy a date. */
export function getDateAvailability(
  { eventsByDate, members }: Bookings,
  date: string | null,
  today: string,
): DateAvailability {
  if (date === null) return { label: 'No date yet', tone: 'neutral', events: [] };
  if (date < today) return { label: 'Date has passed', tone: 'neutral', events: [] };

  const events = (eventsByDate.get(date) ?? []).filter((event) => event.status !== 'cancelled');
  if (events.length === 0) return { label: 'Date is free', tone: 'success', events };
  if (countFreeMembers(members, events) > 0) {
    return { label: formatAvailability(members, events), tone: 'info', events };
  }
  const firmEvents = events.filter(({ status }) => status !== 'inquiry' && status !== 'quoted');
  return countFreeMembers(members, firmEvents) > 0
    ? { label: 'Pencilled in', tone: 'warning', events }
    : { label: 'Already booked', tone: 'danger', events };
}

/** One line per event: `Martin wedding · 18:00–03:00 · Confirmed`. */
export function describeBookings({ formatTimeRange }: Formatter, events: EventRecord[]): string {
  return events
    .map(({ title, startTime, endTime, status }) =>
      joinDetails([title, formatTimeRange(startTime, endTime), EVENT_STATUS_STYLES[status].label]),
    )
    .join('\n');
}
