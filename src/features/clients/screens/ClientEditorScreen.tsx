import { router, useLocalSearchParams } from 'expo-router';
import { TextField } from '@/components/form/TextField';
import { ClientFields } from '@/components/records/ClientFields';
import { useClientForm } from '@/hooks/useClientForm';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { navigateBack } from '@/utils/navigation';

export function ClientEditorScreen() {
  const params = useLocalSearchParams<{ clientId?: string; refusedMutationId?: string }>();
  const { editor, form, saveClient } = useClientForm(params);
  if (editor.isMissing) return <MissingRecordLayout recordName="client" />;

  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit client' : 'New client'}
      form={form}
      submitLabel="Save client"
      onSubmit={async (values) => {
        await saveClient(values);
        if (editor.originalRecord) navigateBack();
        else router.replace(`/clients/${editor.recordId}`);
      }}
    >
      <ClientFields control={form.control} />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="Only your team sees these."
        multiline
      />
    </FormLayout>
  );
}
