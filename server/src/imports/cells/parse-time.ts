import { CellError, foldCell, type Cell } from './cell.js';
import { findTrailingTime } from './parse-date.js';

const MINUTES_PER_DAY = 24 * 60;
const TIME_PATTERN =
  /^(?<hours>\d{1,2})(?<separator>[:h.])?(?<minutes>[0-5]\d)?(?::\d{2})?(?:(?<meridiem>[ap])\.?m\.?)?$/;
const RANGE_SEPARATOR_PATTERN = /[-–—]| to | a /;
const NAMED_TIMES = new Map([
  ['midnight', '00:00'],
  ['minuit', '00:00'],
  ['noon', '12:00'],
  ['midi', '12:00'],
]);

function formatTime(minutesAfterMidnight: number): string {
  return new Date(minutesAfterMidnight * 60_000).toISOString().slice(11, 16);
}

/** Parses `20:30`, `20h30`, `8:30 PM`, a date with a time, or a fraction of a day, to `HH:mm`. */
export function parseTime(cell: Cell): string {
  if (typeof cell === 'number' && cell >= 0 && cell < 1) {
    return formatTime(Math.round(cell * MINUTES_PER_DAY));
  }
  // A workbook stores the typed time 20.30 as the number 20.3.
  const typedText = typeof cell === 'number' && !Number.isInteger(cell) ? cell.toFixed(2) : cell;
  const text = (findTrailingTime(typedText) ?? foldCell(typedText)).replace(/\s/g, '');
  const namedTime = NAMED_TIMES.get(text);
  if (namedTime) return namedTime;

  const { hours, separator, minutes, meridiem } = TIME_PATTERN.exec(text)?.groups ?? {};
  const isComplete = meridiem ?? minutes ?? separator === 'h';
  if (!isComplete || Number(hours) > (meridiem ? 12 : 24)) {
    throw new CellError("isn't a time. Write it like 20:30 or 8:30 PM.");
  }
  const hourOfDay = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  return formatTime(hourOfDay * 60 + Number(minutes ?? 0));
}

/** Parses a start time that may be followed by an end time, as in `20h–2h`. */
export function parseTimeRange(cell: Cell): { startTime: string; endTime?: string } {
  const [start, end, ...otherParts] = foldCell(cell).split(RANGE_SEPARATOR_PATTERN);
  if (!start || !end || otherParts.length > 0) return { startTime: parseTime(cell) };
  const startLacksMeridiem = /m\.?$/.test(end) && /^\d{1,2}[:.]\d{2} ?$/.test(start);
  const endLacksMeridiem = /m\.? ?$/.test(start) && /^ ?([1-9]|1[0-2])[:.]\d{2}$/.test(end);
  if (startLacksMeridiem || endLacksMeridiem) {
    throw new CellError('has AM or PM on only one of its times. Write it on both.');
  }
  return { startTime: parseTime(start), endTime: parseTime(end) };
}
