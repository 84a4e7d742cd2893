import { EventRow } from '@/components/records/EventRow';
import { ListCard } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { formatRelativeDate } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';
import { selectNextEvents } from '../utils/card-selectors';
import { CardSection, EmptyRow, type CardProps } from './CardSection';

export function UpcomingEventsCard({ title, now, today }: CardProps) {
  const events = useAppSelector((state) => selectNextEvents(state, now));
  const hasEvents = useRecords('event').length > 0;
  const { formatTimeRange } = useFormatter();
  return (
    <CardSection title={title} href="/events?segment=events">
      <ListCard>
        {events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            subtitle={joinDetails([
              formatTimeRange(event.startTime, event.endTime),
              event.date < today ? 'On now' : formatRelativeDate(event.date, today),
            ])}
          />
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
