import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { SearchSelectField } from '@/components/form/SearchSelectField';
import { LAST_FIELD_PROPS, TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { OutboxEntry } from '@/store/outbox-slice';
import {
  getInitialText,
  listCorrectionFields,
  type CorrectionField,
} from '../utils/correction-fields';

interface CorrectionInputProps {
  control: Control<Record<string, string>, unknown, FieldValues>;
  field: CorrectionField;
  isLast: boolean;
}

function CorrectionInput({ control, field, isLast }: CorrectionInputProps) {
  const fieldProps = { control, name: field.name, label: field.label };
  switch (field.input) {
    case 'select':
      return <SearchSelectField {...fieldProps} icon="cube-outline" options={field.options} />;
    case 'time':
      return <TimeField {...fieldProps} isOptional />;
    case 'multiline':
      return <TextField {...fieldProps} multiline />;
    case 'number':
      return <TextField {...fieldProps} keyboardType="number-pad" {...LAST_FIELD_PROPS} />;
    case 'text':
      return <TextField {...fieldProps} {...(isLast ? LAST_FIELD_PROPS : {})} />;
  }
}

/** Edits a refused mutation whose type has no editor route. Saving replaces the mutation. */
export function CorrectionSheet({ entry, onClose }: { entry: OutboxEntry; onClose: () => void }) {
  const { mutation, refusalMessage } = entry;
  const { store } = useWorkspace();
  const { initialValues, saveRecord } = useRecordEditor({
    entityType: mutation.entityType,
    defaultValues: {},
    refusedMutationId: mutation.id,
  });
  const [fields] = useState(() => listCorrectionFields(store.getState(), mutation, initialValues));
  const form = useForm({
    resolver: zodResolver(
      z.object(Object.fromEntries(fields.map(({ name, schema }) => [name, schema]))),
    ),
    defaultValues: Object.fromEntries(
      fields.map((field) => [field.name, getInitialText(field, initialValues)]),
    ),
  });

  const { isDirty } = form.formState;

  function saveCorrection(values: FieldValues) {
    // A renamed track is no longer the catalogue's track.
    const isRenamedEntry = mutation.entityType === 'musicEntry' && isDirty;
    return saveRecord(
      isRenamedEntry ? { ...values, catalogueId: null, durationSec: null } : values,
    );
  }

  return (
    <FormSheet
      title="Correct this change"
      form={form}
      submitLabel="Save"
      onSubmit={saveCorrection}
      onClose={onClose}
    >
      <Notice tone="danger" icon="alert-circle-outline" message={refusalMessage} />
      {fields.map((field) => (
        <CorrectionInput
          key={field.name}
          control={form.control}
          field={field}
          isLast={field === fields.at(-1)}
        />
      ))}
    </FormSheet>
  );
}
