import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LabelledDivider } from '@/components/ui/LabelledDivider';
import { Notice } from '@/components/ui/Notice';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  areStepsInTimeOrder,
  findFirstStepAfterMidnight,
  MAX_RUN_STEPS_PER_EVENT,
  sortStepsByTime,
} from '@/domain/run-steps';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { EventRecord, RunStepRecord } from '@/services/api/generated';
import { formatCount } from '@/utils/text';
import { draftPositions } from '../utils/step-positions';
import { StepRow } from './StepRow';

interface StepListProps {
  event: EventRecord;
  steps: RunStepRecord[];
  onAddStep: () => void;
  onEditStep: (stepId: string) => void;
  onUseTemplate: () => void;
}

export function StepList({ event, steps, onAddStep, onEditStep, onUseTemplate }: StepListProps) {
  const saveMutations = useSaveMutations();
  const refreshProps = useSyncRefresh();
  const isInTimeOrder = areStepsInTimeOrder(event, steps);
  const firstStepAfterMidnight = isInTimeOrder && findFirstStepAfterMidnight(event, steps);
  const saveOrder = (orderedSteps: RunStepRecord[]) => saveMutations(draftPositions(orderedSteps));

  const header = (
    <>
      <SectionHeader
        title={formatCount(steps.length, 'step')}
        action={{ label: 'Use a template', onPress: onUseTemplate }}
      />
      {!isInTimeOrder && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="The times are out of order"
          message="Tap the step that you moved to change its time."
          action={{
            label: 'Sort by time',
            onPress: () => void saveOrder(sortStepsByTime(event, steps)),
          }}
        />
      )}
    </>
  );
  const footer =
    steps.length < MAX_RUN_STEPS_PER_EVENT ? (
      <Button label="Add a step" icon="add" variant="secondary" onPress={onAddStep} />
    ) : (
      <Notice
        tone="neutral"
        icon="information-circle-outline"
        message={`A running order can have up to ${MAX_RUN_STEPS_PER_EVENT} steps.`}
      />
    );

  return (
    <ReorderableList
      items={steps}
      getKey={(step) => step.id}
      getLabel={(step) => step.label}
      renderItem={(step, dragHandle) => (
        <StepRow step={step} dragHandle={dragHandle} onPress={() => onEditStep(step.id)} />
      )}
      renderDivider={(step) =>
        step === firstStepAfterMidnight && (
          <View className="pb-3">
            <LabelledDivider icon="moon-outline" label="After midnight" />
          </View>
        )
      }
      onReorder={saveOrder}
      header={header}
      footer={footer}
      refreshProps={refreshProps}
    />
  );
}
