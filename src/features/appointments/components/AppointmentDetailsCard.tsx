import { router } from 'expo-router';
import { Platform } from 'react-native';
import { ContactButtons } from '@/components/records/ContactButtons';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getAppointmentSchedule } from '@/domain/appointments';
import { endsOnNextDay } from '@/domain/time-range';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useRecord } from '@/hooks/useRecords';
import type { AppointmentRecord } from '@/services/api/generated';
import { createMapsUrl } from '@/utils/contact-urls';

export function AppointmentDetailsCard({ appointment }: { appointment: AppointmentRecord }) {
  const { clientId, contactName, location } = appointment;
  const client = useRecord('client', clientId);
  const { formatFullDate, formatTimeRange } = useFormatter();
  const openLink = useOpenLink();
  const schedule = getAppointmentSchedule(appointment);
  const timeText = formatTimeRange(schedule.startTime, schedule.endTime);
  const [placeName = '', ...addressParts] = location.split(', ');

  return (
    <ListCard>
      <ListRow
        title={formatFullDate(schedule.date)}
        subtitle={endsOnNextDay(schedule) ? `${timeText} next day` : timeText}
        leading={<IconTile icon="calendar-outline" />}
      />
      {client && (
        <ListRow
          title={client.name}
          subtitle={client.company ?? 'Client'}
          leading={<Avatar name={client.name} />}
          actions={<ContactButtons name={client.name} phone={client.phone} email={client.email} />}
          onPress={() => router.push(`/clients/${client.id}`)}
        />
      )}
      {!client && contactName ? (
        <ListRow title={contactName} subtitle="Contact" leading={<Avatar name={contactName} />} />
      ) : null}
      {location ? (
        <ListRow
          title={placeName}
          subtitle={addressParts.join(', ') || 'Location'}
          leading={<IconTile icon="location-outline" />}
          actions={
            <IconButton
              icon="navigate-outline"
              tone="info"
              label="Directions"
              onPress={() => openLink(createMapsUrl(location, Platform.OS))}
            />
          }
        />
      ) : null}
    </ListCard>
  );
}
