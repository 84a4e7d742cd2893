import { Controller } from 'react-hook-form';
import { LAST_FIELD_PROPS, TextField } from '@/components/form/TextField';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { PackContentsField } from '../components/PackContentsField';
import { usePackForm } from '../hooks/usePackForm';

export function PackEditorScreen() {
  const { editor, form, savePack } = usePackForm();
  if (editor.isMissing) return <MissingRecordLayout recordName="pack" />;

  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit pack' : 'New pack'}
      form={form}
      submitLabel="Save pack"
      onSubmit={savePack}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Wedding sound, club set…"
        {...LAST_FIELD_PROPS}
      />
      <Controller
        control={form.control}
        name="quantities"
        render={({ field }) => (
          <PackContentsField quantities={field.value} onChange={field.onChange} />
        )}
      />
    </FormLayout>
  );
}
