import type { RunStepRecord } from '@/services/api/generated';
import { compareStrings } from '@/utils/collections';
import { getMinuteNumber, MINUTES_PER_DAY } from '@/utils/dates';
import { getEventTimeRange, type EventSchedule, type TimeRange } from './time-range';

export const MAX_RUN_STEPS_PER_EVENT = 200;

const ASSUMED_START_TIME = '18:00';
const ASSUMED_DURATION_MINUTES = 6 * 60;

type TimedValues = Pick<RunStepRecord, 'time'>;

/** Two offline devices can choose the same position, so the id breaks ties. */
export function sortRunSteps(steps: RunStepRecord[]): RunStepRecord[] {
  return [...steps].sort(
    (first, second) => first.position - second.position || compareStrings(first.id, second.id),
  );
}

/** The event's time range. Without both times it assumes an evening, so 00:15 follows 23:30. */
export function getRunningTimeRange(event: EventSchedule): TimeRange {
  if (event.startTime !== null && event.endTime !== null) return getEventTimeRange(event);
  const start = getMinuteNumber(event.date, event.startTime ?? ASSUMED_START_TIME);
  return { start, end: start + ASSUMED_DURATION_MINUTES };
}

/** Returns the minute number of `time` on the day that is nearest to the event's time range. */
function getStepMinuteNumber(event: EventSchedule, time: string): number {
  const { start, end } = getRunningTimeRange(event);
  const getDistance = (minuteNumber: number) =>
    Math.max(start - minuteNumber, minuteNumber - end, 0);
  const sameDay = getMinuteNumber(event.date, time);
  return [sameDay, sameDay + MINUTES_PER_DAY, sameDay - MINUTES_PER_DAY].reduce(
    (nearest, candidate) => (getDistance(candidate) < getDistance(nearest) ? candidate : nearest),
  );
}

export interface ScheduledStep<Step> {
  step: Step;
  /** A step without a time takes that of the step before it, or `-Infinity` if there is none. */
  minuteNumber: number;
}

/** Gives each of `steps`, which are in display order, its minute number. */
export function scheduleSteps<Step extends TimedValues>(
  event: EventSchedule,
  steps: Step[],
): ScheduledStep<Step>[] {
  let minuteNumber = -Infinity;
  return steps.map((step) => {
    if (step.time !== null) minuteNumber = getStepMinuteNumber(event, step.time);
    return { step, minuteNumber };
  });
}

/** Sorts stably by time. A step without a time stays behind the step that precedes it. */
export function sortStepsByTime<Step extends TimedValues>(
  event: EventSchedule,
  steps: Step[],
): Step[] {
  return scheduleSteps(event, steps)
    .sort((first, second) => first.minuteNumber - second.minuteNumber || 0)
    .map(({ step }) => step);
}

export function areStepsInTimeOrder(event: EventSchedule, steps: TimedValues[]): boolean {
  return sortStepsByTime(event, steps).every((step, index) => step === steps[index]);
}

/** Returns the index before the first later step. A step without a time goes last. */
export function findInsertionIndex(
  event: EventSchedule,
  steps: TimedValues[],
  time: string | null,
): number {
  if (time === null) return steps.length;
  const insertedMinuteNumber = getStepMinuteNumber(event, time);
  const index = scheduleSteps(event, steps).findIndex(
    ({ minuteNumber }) => minuteNumber > insertedMinuteNumber,
  );
  return index === -1 ? steps.length : index;
}

/** Returns the first of `steps` that falls on the day after the event's date. */
export function findFirstStepAfterMidnight<Step extends TimedValues>(
  event: EventSchedule,
  steps: Step[],
): Step | undefined {
  const midnight = getMinuteNumber(event.date, '00:00') + MINUTES_PER_DAY;
  return scheduleSteps(event, steps).find(({ minuteNumber }) => minuteNumber >= midnight)?.step;
}
