import { View } from 'react-native';
import { EventRow } from '@/components/records/EventRow';
import { EventStatusBadge } from '@/components/records/EventStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { selectHasClash } from '@/domain/equipment-clashes';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';
import { selectNextEvents } from '../utils/card-selectors';
import { CardSection, EmptyRow, type CardProps } from './CardSection';

function UpcomingEventRow({ event, today }: { event: EventRecord; today: string }) {
  const hasClash = useAppSelector((state) => selectHasClash(state, event));
  const { formatTimeRange } = useFormatter();
  return (
    <EventRow
      event={event}
      subtitle={joinDetails([
        formatTimeRange(event.startTime, event.endTime),
        event.date < today ? 'On now' : formatRelativeDate(event.date, today),
      ])}
      trailing={
        <View className="items-end gap-1">
          <EventStatusBadge status={event.status} />
          {hasClash && <Badge label="Clash" tone="danger" />}
        </View>
      }
    />
  );
}

export function UpcomingEventsCard({ title, now, today }: CardProps) {
  const events = useAppSelector((state) => selectNextEvents(state, now));
  const hasEvents = useRecords('event').length > 0;
  return (
    <CardSection title={title} href="/events?segment=events">
      <ListCard>
        {events.map((event) => (
          <UpcomingEventRow key={event.id} event={event} today={today} />
        ))}
        {events.length === 0 && (
          <EmptyRow
            icon="musical-notes-outline"
            title={hasEvents ? 'Nothing coming up' : 'Create your first event'}
            subtitle="Add your next booking."
            href="/events/new"
          />
        )}
      </ListCard>
    </CardSection>
  );
}
