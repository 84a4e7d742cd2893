import { areStepsInTimeOrder, findInsertionIndex } from '@/domain/run-steps';
import type { EventSchedule } from '@/domain/time-range';
import type { RunStepRecord } from '@/services/api/generated';
import { draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';

/** Numbers `steps` from 0, leaving the position `skippedIndex` free. */
export function draftPositions(steps: RunStepRecord[], skippedIndex = Infinity): MutationDraft[] {
  return steps.map((step, index) =>
    draftUpdate('runStep', step, { position: index < skippedIndex ? index : index + 1 }),
  );
}

/** Returns the index for a step that is saved with `time`. It moves only if the time requires it. */
export function chooseStepIndex(
  event: EventSchedule,
  steps: RunStepRecord[],
  { id, time }: Pick<RunStepRecord, 'id' | 'time'>,
): number {
  const currentIndex = steps.findIndex((step) => step.id === id);
  const editedSteps = steps.map((step) => (step.id === id ? { ...step, time } : step));
  const canStay =
    currentIndex !== -1 &&
    (time === null ||
      time === steps[currentIndex]?.time ||
      areStepsInTimeOrder(event, editedSteps));
  if (canStay) return currentIndex;
  const otherSteps = steps.filter((step) => step.id !== id);
  return findInsertionIndex(event, otherSteps, time);
}
