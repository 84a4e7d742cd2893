import { View } from 'react-native';
import { TONE_FILL_CLASSES, type Tone } from '@/theme/colors';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${TONE_FILL_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {label}
      </Text>
    </View>
  );
}
