import { router } from 'expo-router';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { APPOINTMENT_KIND_STYLES, getAppointmentSchedule } from '@/domain/appointments';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import type { AppointmentRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { UnsyncedIcon } from './UnsyncedBadge';

/** A row for a `ListCard` of one day. It opens the appointment. */
export function AppointmentRow({ appointment }: { appointment: AppointmentRecord }) {
  const { id, kind, title, clientId, contactName, location } = appointment;
  const client = useRecord('client', clientId);
  const { formatTimeRange } = useFormatter();
  const { startTime, endTime } = getAppointmentSchedule(appointment);
  const { icon, tone } = APPOINTMENT_KIND_STYLES[kind];

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        formatTimeRange(startTime, endTime),
        client?.name ?? contactName ?? location,
      ])}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <>
          <UnsyncedIcon recordId={id} />
          <Icon name="chevron-forward" size={18} />
        </>
      }
      onPress={() => router.push(`/appointments/${id}`)}
    />
  );
}
