import { LiveModeBanner } from '@/components/records/LiveModeBanner';
import { NotesCard } from '@/components/records/NotesCard';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { BalanceCard } from '../components/BalanceCard';
import { DoubleBookingNotices } from '../components/DoubleBookingNotices';
import { EventDetailsCard } from '../components/EventDetailsCard';
import { EventStatusSection } from '../components/EventStatusSection';
import { VenueCard } from '../components/VenueCard';

export function EventOverviewScreen() {
  const event = useCurrentEvent();
  return (
    <ScrollContent>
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
