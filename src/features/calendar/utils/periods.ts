import dayjs from 'dayjs';
import { addDays, addMonths, getMonth } from '@/utils/dates';

export const DAYS_PER_WEEK = 7;

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Returns the first date of the month that is `monthCount` months from that of `date`. */
export function getMonthStart(date: string, monthCount = 0): string {
  return `${addMonths(getMonth(date), monthCount)}-01`;
}

export function getMonthRange(date: string): DateRange {
  return { firstDate: getMonthStart(date), lastDate: addDays(getMonthStart(date, 1), -1) };
}

/** `firstWeekday` 0 is Sunday. */
export function getWeekStart(date: string, firstWeekday: number): string {
  const weekdayIndex = (new Date(date).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -weekdayIndex);
}

/** `Jun 2027`, or `Jun – Jul 2027` for a range that spans two months. */
export function formatShortMonths({ firstDate, lastDate }: DateRange): string {
  const lastMonth = dayjs(lastDate).format('MMM YYYY');
  if (getMonth(firstDate) === getMonth(lastDate)) return lastMonth;
  return `${dayjs(firstDate).format('MMM')} – ${lastMonth}`;
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => addDays(weekStart, dayOffset));
}
