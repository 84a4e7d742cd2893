import type { Formatter } from '@/utils/formatter';
import { ENTRY_STYLES } from '../constants/entry-styles';
import type { CalendarEntry } from './calendar-entries';

/** Omits the current year. */
export function formatDayHeading(formatter: Formatter, date: string, today: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatter.formatWeekdayAndDate(date) : formatter.formatFullDate(date);
}

/** For screen readers, which see neither colour nor icon. */
export function describeEntry(formatter: Formatter, entry: CalendarEntry): string {
  const { category, title, startTime, endTime } = entry;
  return `${ENTRY_STYLES[category].label}: ${title}, ${formatter.formatTimeRange(startTime, endTime)}`;
}

export function describeDay(formatter: Formatter, date: string, entries: CalendarEntry[]): string {
  const labels = entries.map(({ category }) => ENTRY_STYLES[category].label);
  return `${formatter.formatWeekdayAndDate(date)}: ${labels.join(', ') || 'nothing planned'}`;
}
