import { router } from 'expo-router';
import { AssignedAvatars } from '@/components/records/AssignedAvatars';
import { ContactButtons } from '@/components/records/ContactButtons';
import { UnsyncedIcon } from '@/components/records/UnsyncedBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { findAssignedMembers, selectIsTeam, selectMembers } from '@/domain/staffing';
import { endsOnNextDay } from '@/domain/time-range';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';

export function EventDetailsCard({ event }: { event: EventRecord }) {
  const client = useRecord('client', event.clientId);
  const isTeam = useAppSelector(selectIsTeam);
  const assignedMembers = findAssignedMembers(useAppSelector(selectMembers), event);
  const { formatFullDate, formatTimeRange } = useFormatter();
  return (
    <ListCard>
      <ListRow
        title={formatFullDate(event.date)}
        subtitle={
          formatTimeRange(event.startTime, event.endTime) +
          (endsOnNextDay(event) ? ' next day' : '')
        }
        leading={<IconTile icon="calendar-outline" />}
        trailing={<UnsyncedIcon recordId={event.id} />}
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
      {isTeam && (
        <ListRow
          title={assignedMembers.map((member) => member.displayName).join(', ') || 'Nobody yet'}
          subtitle="Who works it"
          leading={<IconTile icon="people-outline" tone="neutral" />}
          trailing={assignedMembers.length > 0 ? <AssignedAvatars event={event} /> : undefined}
          onPress={() => router.push(`/events/${event.id}/edit`)}
        />
      )}
    </ListCard>
  );
}
