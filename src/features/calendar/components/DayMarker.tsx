import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/fonts';
import { useColors } from '@/theme/ThemeScope';
import { ENTRY_STYLES } from '../constants/entry-styles';
import type { CalendarEntry } from '../utils/calendar-entries';

const MAX_DOT_COUNT = 4;

const VARIANTS = {
  selected: { fill: 'bg-primary', color: 'on-primary' },
  today: { fill: 'bg-primary-tint', color: 'info' },
  plain: { fill: 'bg-transparent', color: 'foreground' },
} as const;

interface DayMarkerProps {
  date: string;
  entries: CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
}

/** The day's number, above a dot per entry, or per category on a crowded day. */
export function DayMarker({ date, entries, isToday, isSelected }: DayMarkerProps) {
  const colors = useColors();
  const unselectedVariant = isToday ? 'today' : 'plain';
  const { fill, color } = VARIANTS[isSelected ? 'selected' : unselectedVariant];
  const categories = entries.map((entry) => entry.category);
  const dots = categories.length > MAX_DOT_COUNT ? [...new Set(categories)] : categories;

  return (
    <View className="h-11 items-center gap-0.5">
      <View className={`h-8 w-8 items-center justify-center overflow-hidden rounded-full ${fill}`}>
        <Text weight="medium" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {dots.map((category, index) => (
          <View
            key={index}
            className="h-1.5 w-1.5 rounded-full"
            style={{ backgroundColor: colors[ENTRY_STYLES[category].tone] }}
          />
        ))}
      </View>
    </View>
  );
}
