import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Button } from '@/components/ui/Button';
import { createTextField } from '@/domain/form-fields';
import { useConfirm } from '@/hooks/useConfirm';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import type { EventRecord, RunStepRecord } from '@/services/api/generated';
import { zRunStepRecord } from '@/services/api/generated/zod.gen';
import { draftDelete } from '@/sync/mutation-drafts';
import { chooseStepIndex, draftPositions } from '../utils/step-positions';

const stepFormSchema = z.object({
  label: createTextField(zRunStepRecord.shape.label, { required: 'Say what happens.' }),
  time: createTextField(zRunStepRecord.shape.time),
  note: createTextField(zRunStepRecord.shape.note),
});

interface StepSheetProps {
  event: EventRecord;
  /** All of the event's steps, in display order. */
  steps: RunStepRecord[];
  /** Undefined for a new step. */
  stepId: string | undefined;
  onClose: () => void;
}

export function StepSheet({ event, steps, stepId, onClose }: StepSheetProps) {
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  const { recordId, originalRecord, initialValues, saveRecord } = useRecordEditor({
    entityType: 'runStep',
    recordId: stepId,
    defaultValues: { eventId: event.id, position: 0, time: null, label: '', note: '' },
  });
  const { label, time, note } = initialValues;
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: { label, time: time ?? '', note },
  });

  function saveStep(values: z.output<typeof stepFormSchema>) {
    if (originalRecord && values.time === originalRecord.time) return saveRecord(values);
    const position = chooseStepIndex(event, steps, { id: recordId, time: values.time });
    const otherSteps = steps.filter((step) => step.id !== recordId);
    return saveRecord({ ...values, position }, { after: draftPositions(otherSteps, position) });
  }

  async function deleteStep() {
    const isConfirmed = await confirmAction({
      title: `Delete ${label}?`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveMutations([draftDelete('runStep', recordId)]))) onClose();
  }

  return (
    <FormSheet
      title={originalRecord ? 'Edit step' : 'New step'}
      form={form}
      submitLabel="Save step"
      onSubmit={saveStep}
      onClose={onClose}
      footer={
        originalRecord && (
          <Button label="Delete step" variant="danger" onPress={() => void deleteStep()} />
        )
      }
    >
      <TextField
        control={form.control}
        name="label"
        label="What happens"
        placeholder="First dance, speeches, cake…"
      />
      <TimeField
        control={form.control}
        name="time"
        label="Time"
        suggestedTime={steps.at(-1)?.time ?? event.startTime ?? undefined}
        isOptional
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint="The client sees this on the share page."
        multiline
      />
    </FormSheet>
  );
}
