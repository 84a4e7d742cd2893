import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { ClientField } from '@/components/records/ClientField';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { APPOINTMENT_KIND_STYLES } from '@/domain/appointments';
import { endsOnNextDay } from '@/domain/time-range';
import { FormLayout } from '@/layouts/FormLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { useAppointmentForm } from '../hooks/useAppointmentForm';

const KIND_OPTIONS = Object.entries(APPOINTMENT_KIND_STYLES).map(([value, { label }]) => ({
  value,
  label,
}));

export function AppointmentEditorScreen() {
  const { editor, form } = useAppointmentForm();
  const { control } = form;
  const [clientId, startTime, endTime] = useWatch({
    control,
    name: ['clientId', 'startTime', 'endTime'],
  });
  if (editor.isMissing) return <MissingRecordLayout recordName="appointment" />;

  return (
    <FormLayout
      title={editor.originalRecord ? 'Edit appointment' : 'New appointment'}
      form={form}
      submitLabel="Save appointment"
      onSubmit={async (values) => {
        await editor.saveRecord(values);
        navigateBack();
        showToast('Appointment saved');
      }}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Venue visit, first meeting…"
      />
      <ChoiceField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
      <ClientField control={control} name="clientId" label="Client" isOptional />
      {clientId === '' && (
        <TextField
          control={control}
          name="contactName"
          label="Contact name"
          hint="If you're meeting someone who isn't a client."
          autoCapitalize="words"
        />
      )}

      <SectionHeader title="When and where" />
      <DateField control={control} name="date" label="Date" />
      <FieldRow>
        <TimeField control={control} name="startTime" label="Starts" />
        <TimeField
          control={control}
          name="endTime"
          label="Ends"
          badge={endsOnNextDay({ startTime, endTime }) && <Badge label="Next day" tone="info" />}
        />
      </FieldRow>
      <TextField control={control} name="location" label="Location" icon="location-outline" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormLayout>
  );
}
