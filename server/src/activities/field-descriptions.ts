import { formatFieldLabel } from '../http/validation.js';
import type { FieldChanges } from './activities.table.js';

const LOCALE = 'en-GB';

const DAY_OPTIONS = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const DAY_FORMAT = new Intl.DateTimeFormat(LOCALE, DAY_OPTIONS);
const DAY_WITH_YEAR_FORMAT = new Intl.DateTimeFormat(LOCALE, { ...DAY_OPTIONS, year: 'numeric' });

interface FormatContext {
  currency: string;
  createdAt: Date;
}

type FieldChange = FieldChanges[string];

/** Omits the year when it is that of the entry. */
function formatDate(value: unknown, { createdAt }: FormatContext): string {
  const date = new Date(String(value));
  const isSameYear = date.getUTCFullYear() === createdAt.getUTCFullYear();
  return (isSameYear ? DAY_FORMAT : DAY_WITH_YEAR_FORMAT).format(date);
}

function formatAmount(value: unknown, { currency }: FormatContext): string {
  return Number(value).toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
    trailingZeroDisplay: 'stripIfInteger',
  });
}

function describePayment({ from, to }: FieldChange, context: FormatContext): string {
  const paymentAmount = Number(to) - Number(from);
  return paymentAmount > 0
    ? `recorded a payment of ${formatAmount(paymentAmount, context)}`
    : `corrected the amount received to ${formatAmount(to, context)}`;
}

/** The fields whose phrase states the new value, most important first. */
const VALUE_DESCRIBERS: Record<string, (change: FieldChange, context: FormatContext) => string> = {
  status: ({ to }) => `changed the status to ${String(to).replaceAll('_', ' ')}`,
  date: ({ to }, context) => `moved the date to ${formatDate(to, context)}`,
  wishedDate: ({ to }, context) => `moved the wished date to ${formatDate(to, context)}`,
  startTime: ({ to }) => `moved the start to ${String(to)}`,
  endTime: ({ to }) => `moved the end to ${String(to)}`,
  fee: ({ to }, context) => `changed the fee to ${formatAmount(to, context)}`,
  depositAmount: ({ to }, context) => `changed the deposit to ${formatAmount(to, context)}`,
  depositPaid: ({ to }) => `marked the deposit ${to ? 'paid' : 'unpaid'}`,
  balanceReceivedAmount: describePayment,
  title: ({ from }) => `renamed it from “${String(from)}”`,
  name: ({ from }) => `changed the name from “${String(from)}”`,
};

/** The fields that users know by another name. Fields with the same name share one phrase. */
const FIELD_NAMES: Record<string, string> = {
  assignedUserIds: 'team',
  balanceReceivedAmount: 'amount received',
  depositPaid: 'deposit payment',
  email: 'e-mail address',
  phone: 'phone number',
  venueAddress: 'venue',
  venueLat: 'venue',
  venueLng: 'venue',
  venueName: 'venue',
};

export function getFieldName(field: string): string {
  return FIELD_NAMES[field] ?? formatFieldLabel(field).toLowerCase();
}

/** Returns one phrase per change, such as "moved the date to 19 June". */
export function describeFieldChanges(changes: FieldChanges, context: FormatContext): string[] {
  const fields = new Set([...Object.keys(VALUE_DESCRIBERS), ...Object.keys(changes)]);
  const phrases = [...fields].flatMap((field) => {
    const change = changes[field];
    if (!change) return [];
    const describeValue = VALUE_DESCRIBERS[field];
    return describeValue && change.to !== null
      ? describeValue(change, context)
      : `changed the ${getFieldName(field)}`;
  });
  return [...new Set(phrases)];
}
