import { MAX_RUN_STEPS_PER_EVENT } from '@/domain/run-steps';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useServices } from '@/hooks/useServices';
import type { EventRecord, RunStepRecord } from '@/services/api/generated';
import { draftCreate, draftDelete } from '@/sync/mutation-drafts';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';
import { shiftPlan, type StepPlan } from '../utils/step-plans';

const APPEND_ACTION = { label: 'Add after them', keepsSteps: true };
const REPLACE_ACTION = { label: 'Replace them', keepsSteps: false, isDestructive: true };

/** Returns a function that copies a plan into the event, asking first if it already has steps. */
export function useApplyPlan(event: EventRecord, steps: RunStepRecord[]) {
  const { dialogs, generateId } = useServices();
  const saveMutations = useSaveMutations();

  async function chooseAction(plan: StepPlan) {
    if (steps.length === 0) return APPEND_ACTION;
    const canAppend = steps.length + plan.steps.length <= MAX_RUN_STEPS_PER_EVENT;
    return dialogs.show({
      title: `This event already has ${formatCount(steps.length, 'step')}`,
      message: 'Replacing them also deletes their notes.',
      actions: canAppend ? [APPEND_ACTION, REPLACE_ACTION] : [REPLACE_ACTION],
    });
  }

  return async function applyPlan(plan: StepPlan) {
    const action = await chooseAction(plan);
    if (!action) return;
    const deletions = action.keepsSteps ? [] : steps.map(({ id }) => draftDelete('runStep', id));
    const firstPosition = (steps.at(-1)?.position ?? -1) + 1;
    const creations = shiftPlan(plan, event.startTime).map((step, index) =>
      draftCreate('runStep', generateId(), {
        ...step,
        eventId: event.id,
        position: firstPosition + index,
        note: '',
      }),
    );
    if (await saveMutations([...deletions, ...creations])) {
      showToast(`${formatCount(creations.length, 'step')} added`);
    }
  };
}
