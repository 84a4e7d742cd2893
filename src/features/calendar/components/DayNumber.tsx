import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';

const VARIANTS = {
  selected: { fill: 'bg-primary', color: 'on-primary' },
  today: { fill: 'bg-primary-tint', color: 'info' },
  plain: { fill: 'bg-transparent', color: 'foreground' },
} as const;

interface DayNumberProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
}

export function DayNumber({ date, isToday, isSelected }: DayNumberProps) {
  const unselectedVariant = isToday ? 'today' : 'plain';
  const { fill, color } = VARIANTS[isSelected ? 'selected' : unselectedVariant];
  return (
    <View className={`h-8 w-8 items-center justify-center overflow-hidden rounded-full ${fill}`}>
      <Text weight="medium" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}
