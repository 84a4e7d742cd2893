import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { MAX_LARGE_LABEL_LENGTH } from '../constants/step-label';
import { countMinutesUntil, formatCountdown, type TimeSlot } from '../utils/timeline';

export function NextStepCard({ slot, now }: { slot: TimeSlot; now: Date }) {
  const { formatTime } = useFormatter();
  const { label, note } = slot.step;
  return (
    <Card className="flex-row items-center gap-3 px-5 py-4">
      <View className="flex-1">
        <Text color="secondary">{`Next · ${formatTime(slot.time)}`}</Text>
        <Text variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'heading' : 'title'}>{label}</Text>
        {note !== '' && (
          <Text color="secondary" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      <Text role="timer" variant="title" color="warning">
        {formatCountdown(countMinutesUntil(slot, now))}
      </Text>
    </Card>
  );
}
