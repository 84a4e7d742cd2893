import { DateTime, Info } from 'luxon';
import { CellError, foldCell, type Cell } from './cell.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date, as `YYYY-MM-DD`, under each order. It is undefined where no such date exists. */
type DateReadings = Record<DateOrder, string | undefined>;

const LOCALES = ['en', 'fr'];
const MONTH_NAMES = LOCALES.map((locale) => Info.months('long', { locale }).map(foldCell));
const WEEKDAY_NAMES = LOCALES.flatMap((locale) => Info.weekdays('long', { locale }).map(foldCell));
const TRAILING_TIME_PATTERN = /(?<=\d)(?:t|,? (?:at |a |- )?)(\d{1,2}[:h].*)$/;
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}(\.\d+)?$/;
const SERIAL_NUMBER_EPOCH = DateTime.utc(1899, 12, 30);

function formatDate(year: string, month: string, day: string): string | undefined {
  if (!/^(\d{2}|\d{4})$/.test(year)) return undefined;
  const fullYear = year.length === 2 ? 2000 + Number(year) : Number(year);
  return DateTime.utc(fullYear, Number(month), Number(day)).toISODate() ?? undefined;
}

function findMonthNumber(word: string): string | undefined {
  if (word.length < 3) return undefined;
  const monthNumbers = new Set(
    MONTH_NAMES.flatMap((names) =>
      names.flatMap((name, index) => (name.startsWith(word) ? [index + 1] : [])),
    ),
  );
  return monthNumbers.size === 1 ? [...monthNumbers].join() : undefined;
}

/** Splits a date into its numbers and its month name, without a weekday or an ordinal suffix. */
function splitDateParts(text: string): string[] {
  const parts = text.replace(/(?<=\d)(st|nd|rd|th|er)\b| of /g, ' ').match(/\d+|[a-z]+/g) ?? [];
  const [firstPart = ''] = parts;
  const hasWeekday = parts.length === 4 && WEEKDAY_NAMES.some((name) => name.startsWith(firstPart));
  return hasWeekday ? parts.slice(1) : parts;
}

function createSingleReading(date: string | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

function findDateReadings(cell: Cell): DateReadings {
  const text = foldCell(cell).replace(TRAILING_TIME_PATTERN, '');
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    const date = SERIAL_NUMBER_EPOCH.plus({ days: Math.floor(Number(text)) });
    return createSingleReading(date.toISODate() ?? undefined);
  }

  const [first, second, third, ...otherParts] = splitDateParts(text);
  if (!first || !second || !third || otherParts.length > 0) return createSingleReading(undefined);
  if (!/^\d+$/.test(third)) return createSingleReading(undefined);
  const isNumeric = /^\d+$/.test(first + second);
  if (isNumeric && first.length === 4) return createSingleReading(formatDate(first, second, third));
  if (isNumeric) {
    return {
      dayFirst: formatDate(third, second, first),
      monthFirst: formatDate(third, first, second),
    };
  }

  const [day, monthName] = /^\d/.test(first) ? [first, second] : [second, first];
  const month = findMonthNumber(monthName);
  return createSingleReading(
    month && /^\d+$/.test(day) ? formatDate(third, month, day) : undefined,
  );
}

export function isDate(cell: Cell): boolean {
  return Object.values(findDateReadings(cell)).some(Boolean);
}

export function isAmbiguousDate(cell: Cell): boolean {
  const { dayFirst, monthFirst } = findDateReadings(cell);
  return dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;
}

/** Returns the order that a column's dates prove, or undefined if they prove neither or both. */
export function inferDateOrder(cells: Cell[]): DateOrder | undefined {
  const readings = cells.map(findDateReadings);
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return undefined;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Parses a date to `YYYY-MM-DD`. `dateOrder` applies only where both orders give a valid date. */
export function parseDate(cell: Cell, dateOrder: DateOrder | undefined): string {
  if (!dateOrder && isAmbiguousDate(cell)) {
    throw new CellError('could start with the day or with the month. Choose which comes first.');
  }
  const readings = findDateReadings(cell);
  const date = (dateOrder && readings[dateOrder]) ?? readings.dayFirst ?? readings.monthFirst;
  if (!date) throw new CellError("isn't a date. Write it like 2027-06-12 or 12 June 2027.");
  return date;
}

/** Returns the text of the time that follows a date, as in `12/06/2027 20:30`. */
export function findTrailingTime(cell: Cell): string | undefined {
  return TRAILING_TIME_PATTERN.exec(foldCell(cell))?.[1];
}
