import { LiveModeBanner } from '@/components/records/LiveModeBanner';
import { NotesCard } from '@/components/records/NotesCard';
import { Text } from '@/components/ui/Text';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { BalanceCard } from '../components/BalanceCard';
import { DoubleBookingNotices } from '../components/DoubleBookingNotices';
import { EventDetailsCard } from '../components/EventDetailsCard';
import { EventStatusSection } from '../components/EventStatusSection';
import { VenueCard } from '../components/VenueCard';

/** The header can cut a longer title short, so Overview repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 36;

export function EventOverviewScreen() {
  const event = useCurrentEvent();
  return (
    <ScrollContent>
      {event.title.length > MAX_HEADER_TITLE_LENGTH && <Text variant="heading">{event.title}</Text>}
      <LiveModeBanner eventId={event.id} />
      <EventStatusSection event={event} />
      <BalanceCard event={event} />
      <DoubleBookingNotices event={event} />
      <EventDetailsCard event={event} />
      <VenueCard event={event} />
      <NotesCard label="Internal notes" icon="lock-closed-outline" text={event.internalNotes} />
    </ScrollContent>
  );
}
