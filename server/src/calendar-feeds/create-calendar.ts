import { ICalCalendar, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { DateTime } from 'luxon';
import type { appointments } from '../appointments/appointments.table.js';
import type { events } from '../events/events.table.js';

const REFRESH_INTERVAL_SEC = 60 * 60;

type FeedEvent = typeof events.$inferSelect;
type FeedAppointment = typeof appointments.$inferSelect;

interface CalendarContent {
  organisation: { name: string; timeZone: string };
  events: FeedEvent[];
  appointments: FeedAppointment[];
}

function convertToInstant(localDateTime: string, timeZone: string): Date {
  return DateTime.fromISO(localDateTime, { zone: timeZone }).toJSDate();
}

/** An end time that is not after the start time is on the next day. */
function getEventRange({ date, startTime, endTime }: FeedEvent, timeZone: string) {
  const day = DateTime.fromISO(date, { zone: 'utc' });
  const nextDay = day.plus({ days: 1 });
  if (!startTime || !endTime) {
    return { allDay: true, start: day.toJSDate(), end: nextDay.toJSDate() };
  }

  const endDate = endTime <= startTime ? nextDay.toISODate() : date;
  return {
    start: convertToInstant(`${date}T${startTime}`, timeZone),
    end: convertToInstant(`${endDate}T${endTime}`, timeZone),
  };
}

/** An event with only one of its times is an all-day entry, so its title states that time. */
function formatSummary({ title, startTime, endTime }: FeedEvent): string {
  if (startTime && !endTime) return `From ${startTime}: ${title}`;
  if (endTime && !startTime) return `Until ${endTime}: ${title}`;
  return title;
}

function describeRevision({ id, updatedAt }: FeedEvent | FeedAppointment) {
  return { id, stamp: updatedAt, lastModified: updatedAt };
}

function convertEvent(event: FeedEvent, timeZone: string): ICalEventData {
  const isBooked = event.status === 'confirmed' || event.status === 'completed';
  return {
    ...describeRevision(event),
    ...getEventRange(event, timeZone),
    summary: formatSummary(event),
    location: [event.venueName, event.venueAddress].filter(Boolean).join(', ') || null,
    status: isBooked ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
  };
}

function convertAppointment(appointment: FeedAppointment, timeZone: string): ICalEventData {
  return {
    ...describeRevision(appointment),
    start: convertToInstant(appointment.start, timeZone),
    end: convertToInstant(appointment.end, timeZone),
    summary: appointment.title,
    location: appointment.location || null,
  };
}

/** Writes titles, times in UTC and locations. Amounts, notes and contact details are left out. */
export function createCalendar({ organisation, events, appointments }: CalendarContent): string {
  return new ICalCalendar({
    // The library writes the calendar's name unescaped, where a line break would start a property.
    name: organisation.name.replace(/\s+/g, ' '),
    prodId: { company: 'Cuebook', product: 'Calendar feed' },
    ttl: REFRESH_INTERVAL_SEC,
    events: [
      ...events.map((event) => convertEvent(event, organisation.timeZone)),
      ...appointments.map((appointment) => convertAppointment(appointment, organisation.timeZone)),
    ],
  }).toString();
}
