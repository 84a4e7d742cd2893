import { doRangesOverlap, getEventTimeRange, type TimeRange } from '@/domain/time-range';
import { addDays, getMinuteNumber, MINUTES_PER_DAY } from '@/utils/dates';
import type { CalendarEntry, EntriesByDate } from './calendar-entries';

/** A shorter entry is drawn this long, so that it can be read and tapped. */
const MIN_BLOCK_MINUTES = 60;

/** The part of an entry within one date. `start` and `end` count minutes from its midnight. */
interface Segment extends TimeRange {
  entry: CalendarEntry;
}

export interface TimeBlock extends Segment {
  columnIndex: number;
  columnCount: number;
}

export function isAllDay({ startTime, endTime }: CalendarEntry): boolean {
  return startTime === null || endTime === null;
}

function listSegments(entriesByDate: EntriesByDate, date: string): Segment[] {
  const midnight = getMinuteNumber(date, '00:00');
  return [addDays(date, -1), date]
    .flatMap((startDate) => entriesByDate.get(startDate) ?? [])
    .filter((entry) => !isAllDay(entry))
    .flatMap((entry) => {
      const range = getEventTimeRange(entry);
      if (range.end <= midnight) return [];
      const latestStart = MINUTES_PER_DAY - MIN_BLOCK_MINUTES;
      const start = Math.min(Math.max(range.start - midnight, 0), latestStart);
      const end = Math.max(range.end - midnight, start + MIN_BLOCK_MINUTES);
      return [{ entry, start, end: Math.min(end, MINUTES_PER_DAY) }];
    });
}

/** Splits segments in start order into runs that overlap, directly or through another. */
function groupOverlappingSegments(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    if (group?.some((other) => doRangesOverlap(other, segment))) group.push(segment);
    else groups.push([segment]);
  }
  return groups;
}

/** Puts each segment in the first column that is free at its start. */
function assignColumns(segments: Segment[]): TimeBlock[] {
  const columnEnds: number[] = [];
  const assignedSegments = segments.map((segment) => {
    const freeIndex = columnEnds.findIndex((end) => end <= segment.start);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = segment.end;
    return { ...segment, columnIndex };
  });
  return assignedSegments.map((segment) => ({ ...segment, columnCount: columnEnds.length }));
}

/** Lays out a date's timed entries, including the rest of the previous night's. */
export function layOutTimeBlocks(entriesByDate: EntriesByDate, date: string): TimeBlock[] {
  return groupOverlappingSegments(listSegments(entriesByDate, date)).flatMap(assignColumns);
}
