import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';

interface VerdictCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  lines: string[];
}

/** A notice in type that can be read at arm's length. */
export function VerdictCard({ tone, icon, title, lines }: VerdictCardProps) {
  return (
    <View
      accessible
      aria-live="polite"
      className={`flex-row gap-3 rounded-card p-4 ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} size={28} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" color={tone}>
          {title}
        </Text>
        {lines.length > 0 && (
          <Text variant="row" weight="regular">
            {lines.join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}
