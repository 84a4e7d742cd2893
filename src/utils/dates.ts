import dayjs from 'dayjs';

// Dates are `YYYY-MM-DD` and times `HH:mm`, both wall-clock values. They compare as strings.
// The arithmetic here uses UTC, where every day has 24 hours.

export const MINUTES_PER_DAY = 1_440;
const MS_PER_DAY = 86_400_000;

/** Counts the days from 1970-01-01 to `date`. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the `YYYY-MM` part of a date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Takes and returns `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts any minute count, negative or past midnight, to `HH:mm`. */
export function convertMinutesToTime(minuteCount: number): string {
  return new Date(minuteCount * 60_000).toISOString().slice(11, 16);
}

/** Wraps around midnight in either direction. */
export function addMinutes(time: string, minuteCount: number): string {
  return convertMinutesToTime(getMinuteOfDay(time) + minuteCount);
}

/** Counts the wall-clock minutes from 1970-01-01 00:00. */
export function getMinuteNumber(date: string, time: string): number {
  return getDayNumber(date) * MINUTES_PER_DAY + getMinuteOfDay(time);
}

/** Returns the date of an instant in the phone's time zone. */
export function getLocalDate(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getLocalTime(instant: Date): string {
  return dayjs(instant).format('HH:mm');
}

export function getLocalMinuteNumber(instant: Date): number {
  return getMinuteNumber(getLocalDate(instant), getLocalTime(instant));
}
