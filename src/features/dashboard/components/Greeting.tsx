import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { selectOrganisation } from '@/domain/organisation-selectors';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { getLocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** The hours after midnight count as the evening: the event is still running. */
function getGreeting(hour: number): string {
  if (hour < 5 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function Greeting({ now }: { now: Date }) {
  const organisation = useAppSelector(selectOrganisation);
  const { formatWeekdayAndDate } = useFormatter();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {getGreeting(now.getHours())}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {joinDetails([formatWeekdayAndDate(getLocalDate(now)), organisation?.name])}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label="Edit dashboard"
        hitSlop={4}
        onPress={() => router.push('/dashboard/edit')}
        className="min-h-9 justify-center rounded-full bg-primary-tint px-4 active:opacity-70"
      >
        <Text weight="medium" color="info">
          Edit
        </Text>
      </Pressable>
    </View>
  );
}
