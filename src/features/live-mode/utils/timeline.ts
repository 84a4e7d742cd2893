import { scheduleSteps, sortStepsByTime } from '@/domain/run-steps';
import type { EventSchedule } from '@/domain/time-range';
import type { RunStepRecord } from '@/services/api/generated';
import { draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';
import { addMinutes, getLocalMinuteNumber } from '@/utils/dates';

/** A step with a time, and the steps that follow it at the same time or without one. */
export interface TimeSlot {
  minuteNumber: number;
  time: string;
  step: RunStepRecord;
  followingSteps: RunStepRecord[];
}

export interface Timeline {
  /** The steps without a time that precede the first step with one. */
  leadingSteps: RunStepRecord[];
  currentSlot: TimeSlot | undefined;
  remainingSlots: TimeSlot[];
}

/** Splits `steps`, which are in display order, at `now`. */
export function createTimeline(event: EventSchedule, steps: RunStepRecord[], now: Date): Timeline {
  const leadingSteps: RunStepRecord[] = [];
  const slots: TimeSlot[] = [];
  for (const { step, minuteNumber } of scheduleSteps(event, sortStepsByTime(event, steps))) {
    const lastSlot = slots.at(-1);
    if (lastSlot?.minuteNumber === minuteNumber) lastSlot.followingSteps.push(step);
    else if (step.time === null) leadingSteps.push(step);
    else slots.push({ minuteNumber, time: step.time, step, followingSteps: [] });
  }

  const nowMinuteNumber = getLocalMinuteNumber(now);
  return {
    leadingSteps,
    currentSlot: slots.filter((slot) => slot.minuteNumber <= nowMinuteNumber).at(-1),
    remainingSlots: slots.filter((slot) => slot.minuteNumber > nowMinuteNumber),
  };
}

/** Counts elapsed minutes, which differ from wall-clock minutes on the night the clocks change. */
export function countMinutesUntil({ minuteNumber }: Pick<TimeSlot, 'minuteNumber'>, now: Date) {
  const start = new Date(1970, 0, 1, 0, minuteNumber);
  return Math.ceil((start.getTime() - now.getTime()) / 60_000);
}

/** Formats `6 min`, `2 h` or `1 h 05`. */
export function formatCountdown(minuteCount: number): string {
  if (minuteCount < 60) return `${minuteCount} min`;
  const hours = `${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? hours : `${hours} ${String(minuteCount % 60).padStart(2, '0')}`;
}

export function draftDelay(slots: TimeSlot[], delayMinutes: number): MutationDraft[] {
  return slots.flatMap(({ time, step, followingSteps }) =>
    [step, ...followingSteps]
      .filter((slotStep) => slotStep.time !== null)
      .map((slotStep) =>
        draftUpdate('runStep', slotStep, { time: addMinutes(time, delayMinutes) }),
      ),
  );
}
