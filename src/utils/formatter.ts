import dayjs from 'dayjs';
import { getDayNumber } from './dates';

export interface Region {
  languageTag: string;
  currencyCode: string | null;
  timeZone: string;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export type Formatter = ReturnType<typeof createFormatter>;

function isDayBeforeMonth(languageTag: string): boolean {
  const sample = new Date(2000, 11, 31).toLocaleDateString(languageTag);
  return sample.indexOf('31') <= sample.indexOf('12');
}

/** Formats in English words, with the region's order, clock and separators. */
export function createFormatter(region: Region, currency: string) {
  const createCurrencyFormat = (fractionDigitCount: number) =>
    new Intl.NumberFormat(region.languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  const exactFormat = createCurrencyFormat(2);
  const wholeFormat = createCurrencyFormat(0);
  const isDayFirst = isDayBeforeMonth(region.languageTag);

  const formatCents = (format: Intl.NumberFormat, cents: number) =>
    (cents < 0 ? '−' : '') + format.format(Math.abs(cents) / 100);
  const formatDate = (date: string, dayFirstPattern: string, monthFirstPattern: string) =>
    dayjs(date).format(isDayFirst ? dayFirstPattern : monthFirstPattern);
  const formatTime = (time: string) =>
    region.uses24HourClock ? time : dayjs(`2000-01-01T${time}`).format('h:mm\u00a0A');

  return {
    region,
    currencySymbol: wholeFormat.format(0).replace(/[\d\s]/g, ''),
    /** `€1,200.00` */
    formatAmount: (cents: number) => formatCents(exactFormat, cents),
    /** `€1,200`, or `€1,200.50` if there are cents. */
    formatShortAmount: (cents: number) =>
      formatCents(cents % 100 === 0 ? wholeFormat : exactFormat, cents),
    /** `Saturday 12 June 2027` */
    formatFullDate: (date: string) => formatDate(date, 'dddd D MMMM YYYY', 'dddd, MMMM D, YYYY'),
    /** `Saturday 12 June` */
    formatWeekdayAndDate: (date: string) => formatDate(date, 'dddd D MMMM', 'dddd, MMMM D'),
    /** `12 June` */
    formatDayAndMonth: (date: string) => formatDate(date, 'D MMMM', 'MMMM D'),
    /** `12 Jun 2027`, with non-breaking spaces. */
    formatShortDate: (date: string) =>
      formatDate(date, 'D\u00a0MMM\u00a0YYYY', 'MMM\u00a0D,\u00a0YYYY'),
    /** `June 2027`, from `YYYY-MM` or a date. */
    formatMonth: (month: string) => dayjs(month).format('MMMM YYYY'),
    formatTime,
    /** `18:00–03:00`, `From 18:00`, `Until 03:00` or `All day`. */
    formatTimeRange(startTime: string | null, endTime: string | null): string {
      if (startTime && endTime) return `${formatTime(startTime)}–${formatTime(endTime)}`;
      if (startTime) return `From ${formatTime(startTime)}`;
      return endTime ? `Until ${formatTime(endTime)}` : 'All day';
    },
  };
}

/** `Today`, `Tomorrow`, `In 3 days`, `2 weeks ago`. */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = getDayNumber(date) - getDayNumber(today);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  const distance = formatDayCount(Math.abs(dayOffset));
  return dayOffset > 0 ? `In ${distance}` : `${distance} ago`;
}

function formatDayCount(dayCount: number): string {
  if (dayCount < 14) return `${dayCount} days`;
  if (dayCount < 61) return `${Math.round(dayCount / 7)} weeks`;
  if (dayCount < 730) return `${Math.round(dayCount / 30.4)} months`;
  return `${Math.round(dayCount / 365)} years`;
}
