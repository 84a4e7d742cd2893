import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { AssignedAvatars } from '@/components/records/AssignedAvatars';
import { ClashBadge } from '@/components/records/ClashBadge';
import { DateTile } from '@/components/records/DateTile';
import { EventStatusBadge } from '@/components/records/EventStatusBadge';
import { UnsyncedBadge } from '@/components/records/UnsyncedBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { convertToCents, isDepositDue } from '@/domain/money';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import type { EventRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

export function EventCard({ event }: { event: EventRecord }) {
  const client = useRecord('client', event.clientId);
  const { formatShortAmount, formatTimeRange } = useFormatter();
  const feeCents = convertToCents(event.fee);

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/events/${event.id}`)}
      className="active:opacity-70"
    >
      <Card className="flex-row gap-3 p-4">
        <DateTile date={event.date} tone={event.status === 'cancelled' ? 'neutral' : 'info'} />
        <View className="flex-1">
          {/* A fee wider than a third of the row wraps under the title. */}
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="row" numberOfLines={3} className="grow basis-2/3">
              {event.title}
            </Text>
            {feeCents > 0 && <Text weight="bold">{formatShortAmount(feeCents)}</Text>}
          </View>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {joinDetails([client?.name, formatTimeRange(event.startTime, event.endTime)])}
          </Text>
          <View className="mt-2 flex-row flex-wrap items-center gap-1.5">
            <EventStatusBadge status={event.status} />
            <ClashBadge event={event} />
            {event.status === 'confirmed' && isDepositDue(event) && (
              <Badge label="Deposit due" tone="warning" />
            )}
            <UnsyncedBadge recordId={event.id} />
            <View className="ml-auto">
              <AssignedAvatars event={event} />
            </View>
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
