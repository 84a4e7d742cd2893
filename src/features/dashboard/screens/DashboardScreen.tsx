import { router } from 'expo-router';
import { EventRow } from '@/components/records/EventRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findUpcomingEvents, selectEventsInDateOrder } from '@/domain/event-selectors';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ScrollContent } from '@/layouts/ScrollContent';
import { TabLayout } from '@/layouts/TabLayout';
import { getLocalDate } from '@/utils/dates';
import { formatRelativeDate } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

const UPCOMING_EVENT_COUNT = 5;

export function DashboardScreen() {
  const events = useAppSelector(selectEventsInDateOrder);
  const now = useNow();
  const { formatTimeRange } = useFormatter();
  const upcomingEvents = findUpcomingEvents(events, now).slice(0, UPCOMING_EVENT_COUNT);

  return (
    <TabLayout title="Home">
      <ScrollContent>
        {events.length === 0 ? (
          <EmptyView
            icon="musical-notes"
            title="Create your first event"
            message="Keep the venue, the music, the equipment and the fee together."
          >
            <Button label="New event" icon="add" onPress={() => router.push('/events/new')} />
          </EmptyView>
        ) : (
          <>
            <SectionHeader
              title="Upcoming events"
              action={{ label: 'See all', onPress: () => router.navigate('/events') }}
            />
            <ListCard>
              {upcomingEvents.map((event) => (
                <EventRow
                  key={event.id}
                  event={event}
                  subtitle={joinDetails([
                    formatTimeRange(event.startTime, event.endTime),
                    formatRelativeDate(event.date, getLocalDate(now)),
                  ])}
                />
              ))}
              {upcomingEvents.length === 0 && (
                <ListRow
                  title="Nothing coming up"
                  subtitle="Add your next event."
                  onPress={() => router.push('/events/new')}
                />
              )}
            </ListCard>
          </>
        )}
      </ScrollContent>
    </TabLayout>
  );
}
