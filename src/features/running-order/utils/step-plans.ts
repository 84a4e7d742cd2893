import type { EventRecord, RunStepRecord } from '@/services/api/generated';
import { addMinutes, getMinuteOfDay } from '@/utils/dates';

export type PlannedStep = Pick<RunStepRecord, 'time' | 'label'>;

/** Steps to copy into an event. Their times are relative to `startTime`. */
export interface StepPlan {
  startTime: string | null;
  steps: PlannedStep[];
}

/** Leaves out the notes, which are about another client. `steps` are in display order. */
export function createPlanFromEvent(event: EventRecord, steps: RunStepRecord[]): StepPlan {
  return {
    startTime: event.startTime ?? steps.find((step) => step.time !== null)?.time ?? null,
    steps: steps.map(({ time, label }) => ({ time, label })),
  };
}

/** Shifts the plan to begin at `startTime`. Without one, the times are unchanged. */
export function shiftPlan(plan: StepPlan, startTime: string | null): PlannedStep[] {
  if (startTime === null || plan.startTime === null) return plan.steps;
  const offsetMinutes = getMinuteOfDay(startTime) - getMinuteOfDay(plan.startTime);
  return plan.steps.map(({ time, label }) => ({
    time: time === null ? null : addMinutes(time, offsetMinutes),
    label,
  }));
}
