import { router, useLocalSearchParams } from 'expo-router';
import { NotesCard } from '@/components/records/NotesCard';
import { RecordHeading } from '@/components/records/RecordHeading';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { APPOINTMENT_KIND_STYLES, getAppointmentDate } from '@/domain/appointments';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useToday } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { formatRelativeDate } from '@/utils/formatter';
import { AppointmentDetailsCard } from '../components/AppointmentDetailsCard';

export function AppointmentDetailScreen() {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointment = useRecord('appointment', appointmentId);
  const today = useToday();
  const deleteRecord = useDeleteRecord();
  if (!appointment) return <MissingRecordLayout recordName="appointment" />;

  const deleteAppointment = () =>
    deleteRecord({
      entityType: 'appointment',
      recordId: appointmentId,
      title: `Delete ${appointment.title}?`,
      message: 'It leaves the calendar for your whole team.',
      successMessage: 'Appointment deleted',
    });

  return (
    <DetailLayout
      title="Appointment"
      action={
        <IconButton
          icon="create-outline"
          label="Edit appointment"
          onPress={() => router.push(`/appointments/${appointmentId}/edit`)}
        />
      }
    >
      <ScrollContent>
        <RecordHeading
          recordId={appointmentId}
          title={appointment.title}
          caption={formatRelativeDate(getAppointmentDate(appointment), today)}
        >
          <Badge {...APPOINTMENT_KIND_STYLES[appointment.kind]} />
        </RecordHeading>
        <AppointmentDetailsCard appointment={appointment} />
        <NotesCard label="Notes" text={appointment.notes} />
        <Button
          label="Delete appointment"
          icon="trash-outline"
          variant="danger"
          className="mt-auto"
          onPress={() => void deleteAppointment()}
        />
      </ScrollContent>
    </DetailLayout>
  );
}
