import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { UnsyncedIcon } from '@/components/records/UnsyncedBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { RunStepRecord } from '@/services/api/generated';

const TIME_WIDTHS = { hours24: 48, hours12: 72 };

interface StepRowProps {
  step: RunStepRecord;
  dragHandle: ReactElement;
  onPress: () => void;
}

export function StepRow({ step, dragHandle, onPress }: StepRowProps) {
  const { formatTime, region } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const timeWidth = TIME_WIDTHS[region.uses24HourClock ? 'hours24' : 'hours12'] * fontScale;

  return (
    <View className="flex-row items-center gap-2.5">
      <Text
        weight="bold"
        color={step.time ? 'info' : 'secondary'}
        aria-label={step.time ? undefined : 'No time'}
        style={{ minWidth: timeWidth }}
      >
        {step.time ? formatTime(step.time) : '—'}
      </Text>
      <Card className="flex-1 flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={onPress}
          className="min-h-[60px] flex-1 justify-center py-2.5 pl-3.5 active:opacity-60"
        >
          <Text variant="row">{step.label}</Text>
          {step.note !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {step.note}
            </Text>
          )}
        </Pressable>
        <UnsyncedIcon recordId={step.id} />
        {dragHandle}
      </Card>
    </View>
  );
}
