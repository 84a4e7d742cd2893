import type { ActivityEntry, DescriptionPart } from '@/services/api/generated';
import type { Formatter } from '@/utils/formatter';
import { convertToCents } from './money';

function formatPart({ text, format, value = '' }: DescriptionPart, formatter: Formatter): string {
  switch (format) {
    case 'amount':
      return formatter.formatShortAmount(convertToCents(value));
    case 'date':
      return formatter.formatShortDate(value);
    case 'dayAndMonth':
      return formatter.formatDayAndMonth(value);
    case 'time':
      return formatter.formatTime(value);
    default:
      return text;
  }
}

/** The entry's sentence in the phone's formats. An entry cached by version 1.0 has no parts. */
export function formatActivityDescription(entry: ActivityEntry, formatter: Formatter): string {
  const parts = entry.descriptionParts ?? [{ text: entry.description }];
  return parts.map((part) => formatPart(part, formatter)).join('');
}
