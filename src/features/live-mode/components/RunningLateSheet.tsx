import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField } from '@/components/form/ChoiceField';
import { SwitchField } from '@/components/form/SwitchField';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useWorkspace } from '@/hooks/useWorkspace';
import { addMinutes } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { draftDelay, type Timeline } from '../utils/timeline';

const PREVIEW_SLOT_COUNT = 3;
const DELAY_OPTIONS = ['5', '10', '15', '20', '30', '45'].map((value) => ({
  value,
  label: `${value} min`,
}));

interface RunningLateSheetProps {
  timeline: Timeline;
  onClose: () => void;
}

export function RunningLateSheet({ timeline, onClose }: RunningLateSheetProps) {
  const { outbox } = useWorkspace();
  const { formatTime } = useFormatter();
  // A step whose time arrives while the sheet is open still counts as remaining.
  const [{ currentSlot, remainingSlots }] = useState(timeline);
  const form = useForm({
    defaultValues: { delay: '10', includesCurrentStep: remainingSlots.length === 0 },
  });
  const { control } = form;
  const [delay, includesCurrentStep] = useWatch({
    control,
    name: ['delay', 'includesCurrentStep'],
  });
  const delayMinutes = Number(delay);
  const slots =
    currentSlot && includesCurrentStep ? [currentSlot, ...remainingSlots] : remainingSlots;
  const drafts = draftDelay(slots, delayMinutes);
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async () => {
    await outbox.enqueueMutations(drafts);
    onClose();
  });

  return (
    <Sheet title="Running late" onClose={onClose}>
      <ChoiceField control={control} name="delay" label="How late?" options={DELAY_OPTIONS} />
      {currentSlot && remainingSlots.length > 0 && (
        <SwitchField
          control={control}
          name="includesCurrentStep"
          label={`${currentSlot.step.label} hasn't started yet`}
        />
      )}
      <ListCard>
        {slots.slice(0, PREVIEW_SLOT_COUNT).map(({ step, time }) => (
          <View key={step.id} className="flex-row items-center gap-2 py-3">
            <Text variant="row" numberOfLines={1} className="flex-1">
              {step.label}
            </Text>
            <Text color="secondary" className="line-through">
              {formatTime(time)}
            </Text>
            <Text variant="row" weight="bold" color="warning">
              {formatTime(addMinutes(time, delayMinutes))}
            </Text>
          </View>
        ))}
      </ListCard>
      <ErrorNotice error={error} />
      <Button
        label={`Move ${formatCount(drafts.length, 'step')} by ${delayMinutes} min`}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
