import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { selectEventsByDate } from '@/domain/event-selectors';
import { findLiveModeEvents } from '@/domain/live-mode';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ThemeScope } from '@/theme/ThemeScope';
import { joinDetails } from '@/utils/text';

/** Offers live mode for each event that is on today, or only for `eventId`. */
export function LiveModeBanner({ eventId }: { eventId?: string }) {
  const eventsByDate = useAppSelector(selectEventsByDate);
  const { formatTimeRange } = useFormatter();
  const events = findLiveModeEvents(eventsByDate, useNow()).filter(
    (event) => eventId === undefined || event.id === eventId,
  );

  return events.map(({ id, title, startTime, endTime }) => (
    <ThemeScope key={id} scheme="dark" className="">
      <Pressable
        role="button"
        onPress={() => router.push(`/events/${id}/live`)}
        className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-4 active:opacity-80"
      >
        <IconTile icon="headset" tone="warning" />
        <View className="flex-1">
          <Text variant="heading">Start live mode</Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {joinDetails([formatTimeRange(startTime, endTime), eventId === undefined && title])}
          </Text>
        </View>
        <Icon name="play-circle" size={34} color="warning" />
      </Pressable>
    </ThemeScope>
  ));
}
