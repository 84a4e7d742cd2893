import { getAppointmentDate, getAppointmentSchedule } from '@/domain/appointments';
import { getRequestTitle, isRequestOpen } from '@/domain/requests';
import type { EventSchedule } from '@/domain/time-range';
import type { AppointmentRecord, EventRecord, RequestRecord } from '@/services/api/generated';
import { groupByKey, sortByKey } from '@/utils/collections';
import type { EntryCategory } from '../constants/entry-styles';
import type { DateRange } from './periods';

export type CalendarEntry = EventSchedule & { title: string; category: EntryCategory } & (
    | { type: 'event'; record: EventRecord }
    | { type: 'appointment'; record: AppointmentRecord }
    | { type: 'request'; record: RequestRecord }
  );

export type EntriesByDate = Map<string, CalendarEntry[]>;

export interface CalendarRecords {
  events: EventRecord[];
  appointments: AppointmentRecord[];
  requests: RequestRecord[];
}

function createEventEntry(record: EventRecord): CalendarEntry {
  const { title, date, startTime, endTime, status } = record;
  const category = status === 'cancelled' ? 'cancelled' : 'event';
  return { type: 'event', record, title, category, date, startTime, endTime };
}

function createAppointmentEntry(record: AppointmentRecord): CalendarEntry {
  const { title, kind: category } = record;
  return { type: 'appointment', record, title, category, ...getAppointmentSchedule(record) };
}

function createRequestEntry(record: RequestRecord, date: string): CalendarEntry {
  const schedule = { date, startTime: null, endTime: null };
  const title = getRequestTitle(record);
  return { type: 'request', record, title, category: 'request', ...schedule };
}

/** Orders a date's entries: bookings without a time, then by time, then requests. */
function getSortKey({ type, date, startTime, record }: CalendarEntry): string {
  return `${date} ${type === 'request' ? '24:00' : (startTime ?? '')} ${record.id}`;
}

/** Lists each entry on its start date only, with the dates in order. */
export function groupEntriesByDate(
  { events, appointments, requests }: CalendarRecords,
  { firstDate, lastDate }: DateRange,
): EntriesByDate {
  const isInRange = (date: string) => date >= firstDate && date <= lastDate;
  const entries = [
    ...events.filter((event) => isInRange(event.date)).map(createEventEntry),
    ...appointments
      .filter((appointment) => isInRange(getAppointmentDate(appointment)))
      .map(createAppointmentEntry),
    ...requests.flatMap((request) =>
      request.wishedDate && isInRange(request.wishedDate) && isRequestOpen(request)
        ? [createRequestEntry(request, request.wishedDate)]
        : [],
    ),
  ];
  return groupByKey(sortByKey(entries, getSortKey), (entry) => entry.date);
}
