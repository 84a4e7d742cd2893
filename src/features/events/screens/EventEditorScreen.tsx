import { AmountField } from '@/components/form/AmountField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldRow } from '@/components/form/FieldRow';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { ClientField } from '@/components/records/ClientField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EVENT_STATUS_STYLES, EVENT_STATUSES, getNextStatuses } from '@/domain/event-status';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { ScheduleFields } from '../components/ScheduleFields';
import { TeamField } from '../components/TeamField';
import { VenueFields } from '../components/VenueFields';
import { useEventForm } from '../hooks/useEventForm';

export function EventEditorScreen() {
  const { editor, form, newClient, saveEvent } = useEventForm();
  if (editor.isMissing) return <MissingRecordLayout recordName="event" />;

  const { control } = form;
  const originalStatus = editor.originalRecord?.status;
  const statuses = originalStatus
    ? [originalStatus, ...getNextStatuses(originalStatus)]
    : EVENT_STATUSES;

  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit event' : 'New event'}
      form={form}
      submitLabel="Save event"
      onSubmit={saveEvent}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Wedding, birthday, club night…"
      />
      <ClientField control={control} name="clientId" label="Client" newClient={newClient} />

      <SectionHeader title="When and where" />
      <ScheduleFields form={form} eventId={editor.recordId} />
      <VenueFields form={form} />

      <SectionHeader title="Money" />
      <FieldRow>
        <AmountField control={control} name="fee" label="Fee" />
        <AmountField control={control} name="depositAmount" label="Deposit" />
      </FieldRow>
      <SwitchField control={control} name="depositPaid" label="Deposit paid" />

      <SectionHeader title="Booking" />
      <TeamField form={form} eventId={editor.recordId} />
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        options={statuses.map((value) => ({ value, label: EVENT_STATUS_STYLES[value].label }))}
      />
      <TextField
        control={control}
        name="internalNotes"
        label="Internal notes"
        hint="The client never sees these."
        multiline
      />
    </FormLayout>
  );
}
