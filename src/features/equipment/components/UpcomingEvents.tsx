import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { EventRow } from '@/components/records/EventRow';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { selectEventClashes } from '@/domain/equipment-clashes';
import { selectEquipmentTables } from '@/domain/equipment-demand';
import { findUpcomingEvents, selectEventsInDateOrder } from '@/domain/event-selectors';
import { EVENT_STATUS_STYLES } from '@/domain/event-status';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useWorkspace';
import { joinDetails } from '@/utils/text';
import { findEventUsages, type EventUsage } from '../utils/equipment-usage';
import { QuantityText } from './QuantityText';
import { ShortfallBadge } from './ShortfallBadge';

const PAGE_SIZE = 10;

function UsageRow({ event, quantity, targetId }: EventUsage & { targetId: string }) {
  const { formatMonth } = useFormatter();
  const clash = useAppSelector((state) => selectEventClashes(state, event)).find(
    ({ item }) => item.id === targetId,
  );
  return (
    <EventRow
      event={event}
      subtitle={joinDetails([formatMonth(event.date), EVENT_STATUS_STYLES[event.status].label])}
      trailing={
        <View className="items-end gap-0.5">
          <QuantityText quantity={quantity} />
          {clash && <ShortfallBadge shortfall={clash.shortfall} />}
        </View>
      }
    />
  );
}

/** The upcoming events to which the item or pack `targetId` is assigned. */
export function UpcomingEvents({ targetId }: { targetId: string }) {
  const tables = useAppSelector(selectEquipmentTables);
  const events = useAppSelector(selectEventsInDateOrder);
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const usages = useMemo(
    () => findEventUsages(tables, findUpcomingEvents(events, now), targetId),
    [tables, events, now, targetId],
  );

  return (
    <>
      <SectionHeader
        title={joinDetails(['Upcoming events', usages.length > 0 && `${usages.length}`])}
      />
      {usages.length === 0 ? (
        <Card>
          <Text color="secondary">{"Not booked. Assign it from an event's Equipment tab."}</Text>
        </Card>
      ) : (
        <ListCard>
          {usages.slice(0, visibleCount).map((usage) => (
            <UsageRow key={usage.event.id} {...usage} targetId={targetId} />
          ))}
        </ListCard>
      )}
      {usages.length > visibleCount && (
        <Button
          label="Show later events"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
