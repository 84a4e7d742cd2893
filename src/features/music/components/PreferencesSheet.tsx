import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { createTextField } from '@/domain/form-fields';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import type { EventRecord } from '@/services/api/generated';
import { zEventRecord } from '@/services/api/generated/zod.gen';

const preferencesFormSchema = z.object({
  musicNote: createTextField(zEventRecord.shape.musicNote),
});

interface PreferencesSheetProps {
  event: EventRecord;
  onClose: () => void;
}

export function PreferencesSheet({ event, onClose }: PreferencesSheetProps) {
  const editor = useRecordEditor({ entityType: 'event', recordId: event.id, defaultValues: event });
  const form = useForm({
    resolver: zodResolver(preferencesFormSchema),
    defaultValues: { musicNote: editor.initialValues.musicNote },
  });

  return (
    <FormSheet
      title="Music preferences"
      form={form}
      submitLabel="Save"
      onSubmit={editor.saveRecord}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="musicNote"
        label="Styles, decades and mood"
        hint="The client sees this on the share page."
        multiline
      />
    </FormSheet>
  );
}
