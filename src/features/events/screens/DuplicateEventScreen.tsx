import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { ClashNotices } from '@/components/records/ClashNotices';
import { ClientField } from '@/components/records/ClientField';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import type { EventRecord } from '@/services/api/generated';
import { showToast } from '@/utils/toast';
import { BookedDateNotice } from '../components/BookedDateNotice';
import { DuplicateSummary } from '../components/DuplicateSummary';
import { copyEventValues, draftChildCopies } from '../utils/duplicate-event';
import { REQUIRED_EVENT_FIELDS } from '../utils/event-form';

const duplicateFormSchema = z.object(REQUIRED_EVENT_FIELDS);

function DuplicateEventForm({ event }: { event: EventRecord }) {
  const { generateId } = useServices();
  const { store } = useWorkspace();
  const editor = useRecordEditor({ entityType: 'event', defaultValues: copyEventValues(event) });
  const form = useForm({
    resolver: zodResolver(duplicateFormSchema),
    defaultValues: { title: event.title, clientId: event.clientId, date: '' },
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const copy = { ...editor.initialValues, id: editor.recordId, date, sourceEventId: event.id };

  async function saveCopy(values: z.output<typeof duplicateFormSchema>) {
    const children = draftChildCopies(store.getState(), event.id, editor.recordId, generateId);
    await editor.saveRecord(values, { after: children });
    router.replace(`/events/${editor.recordId}`);
    showToast('Event duplicated');
  }

  return (
    <FormLayout title="Duplicate event" form={form} submitLabel="Create copy" onSubmit={saveCopy}>
      <DateField control={control} name="date" label="New date" />
      {date !== '' && <BookedDateNotice eventId={copy.id} schedule={copy} />}
      {date !== '' && <ClashNotices event={copy} />}
      <TextField control={control} name="title" label="Title" />
      <ClientField control={control} name="clientId" label="Client" />
      <DuplicateSummary event={event} />
    </FormLayout>
  );
}

export function DuplicateEventScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useRecord('event', eventId);
  return event ? <DuplicateEventForm event={event} /> : <MissingRecordLayout recordName="event" />;
}
