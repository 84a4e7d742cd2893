import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Region } from '@/utils/formatter';

export function getNativeRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? ',',
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
