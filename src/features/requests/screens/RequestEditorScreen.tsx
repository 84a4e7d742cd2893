import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/DateField';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { navigateBack } from '@/utils/navigation';
import { AvailabilityNotice } from '../components/AvailabilityNotice';
import {
  createNewRequestValues,
  createRequestInput,
  requestInputSchema,
} from '../utils/request-input';

export function RequestEditorScreen() {
  const params = useLocalSearchParams<{ requestId?: string; refusedMutationId?: string }>();
  const editor = useRecordEditor({
    entityType: 'request',
    recordId: params.requestId,
    defaultValues: createNewRequestValues(new Date()),
    refusedMutationId: params.refusedMutationId,
  });
  const form = useForm({
    resolver: zodResolver(requestInputSchema),
    defaultValues: createRequestInput(editor.initialValues),
  });
  const { control } = form;
  const wishedDate = useWatch({ control, name: 'wishedDate' });
  if (editor.isMissing) return <MissingRecordLayout recordName="request" />;

  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit request' : 'New request'}
      form={form}
      submitLabel="Save request"
      onSubmit={async (values) => {
        await editor.saveRecord(values);
        if (editor.originalRecord) navigateBack();
        else router.replace(`/requests/${editor.recordId}`);
      }}
    >
      <TextField
        control={control}
        name="contactName"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
      />
      <TextField control={control} name="phone" label="Phone" {...PHONE_INPUT_PROPS} />
      <TextField control={control} name="email" label="E-mail" {...EMAIL_INPUT_PROPS} />

      <SectionHeader title="What they asked for" />
      <DateField control={control} name="wishedDate" label="Wished date" isOptional />
      {wishedDate !== '' && <AvailabilityNotice date={wishedDate} />}
      <TextField
        control={control}
        name="eventType"
        label="Event type"
        placeholder="Wedding, birthday, company party…"
      />
      <TextField control={control} name="message" label="Message" multiline />
    </FormLayout>
  );
}
