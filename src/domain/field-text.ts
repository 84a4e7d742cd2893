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

export function splitCamelCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function formatValue(field: string, value: unknown, formatter: Formatter): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (value === null || value === '') return 'Cleared';
  if (typeof value !== 'string') return JSON.stringify(value);
  if (AMOUNT_FIELD_PATTERN.test(field)) return formatter.formatAmount(convertToCents(value));
  return DATE_FIELD_PATTERN.test(field) ? formatter.formatFullDate(value) : value;
}

/** Formats any record's values for the user, without the fields that mean nothing to them. */
export function formatFieldValues(values: FieldValues, formatter: Formatter): FieldText[] {
  return Object.entries(values)
    .filter(([field]) => !HIDDEN_FIELD_PATTERN.test(field))
    .map(([field, value]) => ({
      label: field.charAt(0).toUpperCase() + splitCamelCase(field.slice(1)),
      text: formatValue(field, value, formatter),
    }));
}
