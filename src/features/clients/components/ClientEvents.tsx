import { router } from 'expo-router';
import { useState } from 'react';
import { EventRow } from '@/components/records/EventRow';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { selectEventsByClientId } from '@/domain/event-selectors';
import { convertToCents } from '@/domain/money';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { joinDetails } from '@/utils/text';

/** A resident DJ's client can have hundreds of events. */
const PAGE_SIZE = 20;

export function ClientEvents({ clientId }: { clientId: string }) {
  const events = useAppSelector((state) => selectEventsByClientId(state).get(clientId)) ?? [];
  const { formatMonth, formatShortAmount } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const latestEvents = events.slice(-visibleCount).reverse();

  return (
    <>
      <SectionHeader
        title={events.length === 0 ? 'Events' : `Events · ${events.length}`}
        action={{
          label: 'New event',
          onPress: () => router.push(`/events/new?clientId=${clientId}`),
        }}
      />
      {events.length === 0 ? (
        <Card>
          <Text color="secondary">No events with this client yet.</Text>
        </Card>
      ) : (
        <ListCard>
          {latestEvents.map((event) => (
            <EventRow
              key={event.id}
              event={event}
              subtitle={joinDetails([
                formatMonth(event.date),
                event.fee !== '0.00' && formatShortAmount(convertToCents(event.fee)),
              ])}
            />
          ))}
        </ListCard>
      )}
      {events.length > visibleCount && (
        <Button
          label="Show earlier events"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
