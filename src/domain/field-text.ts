import type { FieldValues } from '@/services/api/records';
import type { Formatter } from '@/utils/formatter';
import { convertToCents } from './money';

export interface FieldText {
  label: string;
  text: string;
}

const HIDDEN_FIELD_PATTERN = /(Ids?|Lat|Lng|^position|^durationSec|^cards)$/;
const AMOUNT_FIELD_PATTERN = /(^fee|Amount|Cost|Price)$/;
const DATE_FIELD_PATTERN = /(^d|D)ate$/;
const TIME_FIELD_PATTERN = /(^t|T)ime$/;
const DATE_TIME_FIELD_PATTERN = /^(start|end)$/;
const ENUM_FIELD_PATTERN = /^(status|kind|list|type)$/;

export function splitCamelCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatValue(field: string, value: unknown, formatter: Formatter): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === null || value === '') return 'Cleared';
  if (typeof value !== 'string') return JSON.stringify(value);
  if (AMOUNT_FIELD_PATTERN.test(field)) return formatter.formatAmount(convertToCents(value));
  if (DATE_FIELD_PATTERN.test(field)) return formatter.formatFullDate(value);
  if (TIME_FIELD_PATTERN.test(field)) return formatter.formatTime(value);
  if (DATE_TIME_FIELD_PATTERN.test(field)) {
    const [date = '', time = ''] = value.split('T');
    return `${formatter.formatFullDate(date)}, ${formatter.formatTime(time)}`;
  }
  return ENUM_FIELD_PATTERN.test(field) ? capitaliseText(value.replace('_', ' ')) : value;
}

/** Formats any record's values for the user, without the fields that mean nothing to them. */
export function formatFieldValues(values: FieldValues, formatter: Formatter): FieldText[] {
  return Object.entries(values)
    .filter(([field]) => !HIDDEN_FIELD_PATTERN.test(field))
    .map(([field, value]) => ({
      label: capitaliseText(splitCamelCase(field)),
      text: formatValue(field, value, formatter),
    }));
}
