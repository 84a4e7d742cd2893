import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { RunStepRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { MAX_LARGE_LABEL_LENGTH } from '../constants/step-label';
import type { TimeSlot } from '../utils/timeline';

interface CurrentStepCardProps {
  /** Undefined before the first step with a time. */
  slot: TimeSlot | undefined;
  leadingSteps: RunStepRecord[];
}

export function CurrentStepCard({ slot, leadingSteps }: CurrentStepCardProps) {
  const { formatTime } = useFormatter();
  const title = slot?.step.label ?? 'Getting ready';
  const otherSteps = slot?.followingSteps ?? leadingSteps;

  return (
    <View accessible className="gap-0.5 rounded-card bg-primary p-5">
      <Text color="on-primary">{slot ? `Now · since ${formatTime(slot.time)}` : 'Now'}</Text>
      <Text
        variant={title.length > MAX_LARGE_LABEL_LENGTH ? 'title' : 'display'}
        color="on-primary"
      >
        {title}
      </Text>
      {slot?.step.note ? (
        <Text variant="heading" weight="regular" color="on-primary">
          {slot.step.note}
        </Text>
      ) : null}
      {otherSteps.map(({ id, label, note }) => (
        <View key={id} className="mt-2 border-t border-white/30 pt-2">
          <Text variant="row" color="on-primary">
            {joinDetails([`Then: ${label}`, note])}
          </Text>
        </View>
      ))}
    </View>
  );
}
