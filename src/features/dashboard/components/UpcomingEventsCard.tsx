import { EventRow } from '@/components/records/EventRow';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { selectHasClash } from '@/domain/equipment-clashes';
import { selectHasEvents } from '@/domain/event-selectors';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { addDays } from '@/utils/dates';
import { formatRelativeDate, type Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';
import { selectNextEvents } from '../utils/card-selectors';
import { CardSection, EmptyRow, type CardProps } from './CardSection';

const MAX_RELATIVE_DAY_COUNT = 13;

/** The row's tile has no month, and "In 5 months" does not identify one. */
function formatEventDate(formatter: Formatter, date: string, today: string): string {
  if (date < today) return 'On now';
  return date <= addDays(today, MAX_RELATIVE_DAY_COUNT)
    ? formatRelativeDate(date, today)
    : formatter.formatShortDate(date);
}

function UpcomingEventRow({ event, today }: { event: EventRecord; today: string }) {
  const hasClash = useAppSelector((state) => selectHasClash(state, event));
  const formatter = useFormatter();
  return (
    <EventRow
      event={event}
      subtitle={joinDetails([
        formatter.formatTimeRange(event.startTime, event.endTime),
        formatEventDate(formatter, event.date, today),
      ])}
      badge={hasClash && <Badge label="Clash" tone="danger" />}
    />
  );
}

export function UpcomingEventsCard({ title, now, today }: CardProps) {
  const events = useAppSelector((state) => selectNextEvents(state, now));
  const hasEvents = useAppSelector(selectHasEvents);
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
