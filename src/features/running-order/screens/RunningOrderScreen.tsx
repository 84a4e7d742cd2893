import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRunSteps } from '@/hooks/useRunSteps';
import { ScrollContent } from '@/layouts/ScrollContent';
import { PlanPicker } from '../components/PlanPicker';
import { StepList } from '../components/StepList';
import { StepSheet } from '../components/StepSheet';
import { useApplyPlan } from '../hooks/useApplyPlan';

export function RunningOrderScreen() {
  const event = useCurrentEvent();
  const steps = useRunSteps(event.id);
  const applyPlan = useApplyPlan(event, steps);
  const planPicker = useDisclosure();
  const [editor, setEditor] = useState<{ stepId?: string }>();
  const addStep = () => setEditor({});

  return (
    <>
      {steps.length > 0 ? (
        <StepList
          event={event}
          steps={steps}
          onAddStep={addStep}
          onEditStep={(stepId) => setEditor({ stepId })}
          onUseTemplate={planPicker.open}
        />
      ) : (
        <ScrollContent>
          <EmptyView
            icon="time-outline"
            title="Plan the night"
            message="List what happens when, from the first guest to the last song."
          >
            <Button label="Use a template" icon="copy-outline" onPress={planPicker.open} />
            <Button label="Add a step" variant="plain" onPress={addStep} />
          </EmptyView>
        </ScrollContent>
      )}
      {editor && (
        <StepSheet
          event={event}
          steps={steps}
          stepId={editor.stepId}
          onClose={() => setEditor(undefined)}
        />
      )}
      {planPicker.isOpen && (
        <PlanPicker
          event={event}
          onSelect={(plan) => void applyPlan(plan)}
          onClose={planPicker.close}
        />
      )}
    </>
  );
}
