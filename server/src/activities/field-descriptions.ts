import { formatFieldLabel } from '../http/validation.js';
import type { DescriptionPart } from './activities.schemas.js';
import type { FieldChanges } from './activities.table.js';

const LOCALE = 'en-GB';

const DAY_OPTIONS = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const DAY_FORMAT = new Intl.DateTimeFormat(LOCALE, DAY_OPTIONS);
const DAY_WITH_YEAR_FORMAT = new Intl.DateTimeFormat(LOCALE, { ...DAY_OPTIONS, year: 'numeric' });

interface FormatContext {
  currency: string;
  createdAt: Date;
}

/** Text, optionally followed by a value that a client may format for its region. */
export interface Phrase {
  text: string;
  valuePart?: DescriptionPart;
}

type FieldChange = FieldChanges[string];

/** Omits the year when it is that of the entry. */
function createDatePart(value: unknown, { createdAt }: FormatContext): DescriptionPart {
  const date = new Date(String(value));
  const isSameYear = date.getUTCFullYear() === createdAt.getUTCFullYear();
  return isSameYear
    ? { text: DAY_FORMAT.format(date), format: 'dayAndMonth', value: String(value) }
    : { text: DAY_WITH_YEAR_FORMAT.format(date), format: 'date', value: String(value) };
}

function createTimePart(value: unknown): DescriptionPart {
  return { text: String(value), format: 'time', value: String(value) };
}

function createAmountPart(value: unknown, { currency }: FormatContext): DescriptionPart {
  const text = Number(value).toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
    trailingZeroDisplay: 'stripIfInteger',
  });
  return { text, format: 'amount', value: Number(value).toFixed(2) };
}

function describePayment({ from, to }: FieldChange, context: FormatContext): Phrase {
  const paymentAmount = Number(to) - Number(from);
  return paymentAmount > 0
    ? { text: 'recorded a payment of ', valuePart: createAmountPart(paymentAmount, context) }
    : { text: 'corrected the amount received to ', valuePart: createAmountPart(to, context) };
}

/** The fields whose phrase states the new value, most important first. */
const VALUE_DESCRIBERS: Record<string, (change: FieldChange, context: FormatContext) => Phrase> = {
  status: ({ to }) => ({ text: `changed the status to ${String(to).replaceAll('_', ' ')}` }),
  date: ({ to }, context) => ({
    text: 'moved the date to ',
    valuePart: createDatePart(to, context),
  }),
  wishedDate: ({ to }, context) => ({
    text: 'moved the wished date to ',
    valuePart: createDatePart(to, context),
  }),
  startTime: ({ to }) => ({ text: 'moved the start to ', valuePart: createTimePart(to) }),
  endTime: ({ to }) => ({ text: 'moved the end to ', valuePart: createTimePart(to) }),
  fee: ({ to }, context) => ({
    text: 'changed the fee to ',
    valuePart: createAmountPart(to, context),
  }),
  depositAmount: ({ to }, context) => ({
    text: 'changed the deposit to ',
    valuePart: createAmountPart(to, context),
  }),
  depositPaid: ({ to }) => ({ text: `marked the deposit ${to ? 'paid' : 'unpaid'}` }),
  balanceReceivedAmount: describePayment,
  title: ({ from }) => ({ text: `renamed it from “${String(from)}”` }),
  name: ({ from }) => ({ text: `changed the name from “${String(from)}”` }),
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
export function describeFieldChanges(changes: FieldChanges, context: FormatContext): Phrase[] {
  const fields = new Set([...Object.keys(VALUE_DESCRIBERS), ...Object.keys(changes)]);
  const phrases = [...fields].flatMap((field) => {
    const change = changes[field];
    if (!change) return [];
    const describeValue = VALUE_DESCRIBERS[field];
    return describeValue && change.to !== null
      ? describeValue(change, context)
      : { text: `changed the ${getFieldName(field)}` };
  });
  return [...new Map(phrases.map((phrase) => [phrase.text, phrase])).values()];
}
