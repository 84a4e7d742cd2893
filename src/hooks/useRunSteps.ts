import { useMemo } from 'react';
import { sortRunSteps } from '@/domain/run-steps';
import type { RunStepRecord } from '@/services/api/generated';
import { useEventChildren } from './useRecords';

/** The event's steps in display order. */
export function useRunSteps(eventId: string): RunStepRecord[] {
  const steps = useEventChildren('runStep', eventId);
  return useMemo(() => sortRunSteps(steps), [steps]);
}
