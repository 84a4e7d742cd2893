import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EVENT_STATUS_STYLES, STATUS_STEPS, type EventStatus } from '@/domain/event-status';

interface StatusStepperProps {
  status: EventStatus;
  /** Called for a step after the current one. */
  onSelect: (status: EventStatus) => void;
}

function Connector({ isHidden, isReached }: { isHidden: boolean; isReached: boolean }) {
  const fill = isReached ? 'bg-success' : 'bg-border';
  return <View className={`h-0.5 flex-1 ${isHidden ? '' : fill}`} />;
}

export function StatusStepper({ status, onSelect }: StatusStepperProps) {
  const currentIndex = STATUS_STEPS.indexOf(status);
  return (
    <Card className="flex-row px-1 py-3.5">
      {STATUS_STEPS.map((step, index) => {
        const { label } = EVENT_STATUS_STYLES[step];
        const isCurrent = index === currentIndex;
        const isReached = index <= currentIndex;
        const isDone = index < currentIndex || status === 'completed';
        const reachedFill = isDone ? 'bg-success' : 'bg-primary';
        return (
          <Pressable
            key={step}
            role="button"
            aria-label={
              isReached ? `${label}, ${isCurrent ? 'current status' : 'done'}` : `Move to ${label}`
            }
            disabled={isReached}
            onPress={() => onSelect(step)}
            className="flex-1 items-center gap-1.5 active:opacity-60"
          >
            <View className="flex-row items-center gap-1 self-stretch">
              <Connector isHidden={index === 0} isReached={isReached} />
              <View
                className={`h-[30px] w-[30px] items-center justify-center rounded-full ${isReached ? reachedFill : 'bg-border'}`}
              >
                {isReached && (
                  <Icon name="checkmark" size={18} color={isDone ? 'surface' : 'on-primary'} />
                )}
              </View>
              <Connector
                isHidden={index === STATUS_STEPS.length - 1}
                isReached={index < currentIndex}
              />
            </View>
            <Text
              variant="badge"
              weight={isCurrent ? 'bold' : 'regular'}
              color={isCurrent ? 'foreground' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}
