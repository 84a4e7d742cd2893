import type { Region } from '@/utils/formatter';

export const IRISH_REGION: Region = {
  languageTag: 'en-IE',
  currencyCode: 'EUR',
  timeZone: 'Europe/Dublin',
  decimalSeparator: '.',
  groupSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
};
