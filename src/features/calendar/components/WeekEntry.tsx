import { Pressable, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useColors } from '@/theme/ThemeScope';
import { ENTRY_STYLES } from '../constants/entry-styles';
import { SMALL_TEXT_STYLE } from '../constants/week-metrics';
import type { CalendarEntry } from '../utils/calendar-entries';
import { describeEntry } from '../utils/entry-labels';
import { openEntry } from '../utils/entry-navigation';

const ICON_SIZE = 11;
/** The height of the padding and the icon above the title. */
const TITLE_OFFSET = 16;
/** A day's column fits no long word, so the title of a block with this much room runs downwards. */
const MIN_VERTICAL_TITLE_HEIGHT = 48;
/** Extends a one-hour block's touch target to 44 points. */
const HIT_SLOP = { top: 4, bottom: 4 };

interface WeekEntryProps {
  entry: CalendarEntry;
  height: number;
  /** The block shares its day's width, so the title runs downwards. */
  isNarrow?: boolean;
  position?: ViewStyle;
}

export function WeekEntry({ entry, height, isNarrow = false, position }: WeekEntryProps) {
  const formatter = useFormatter();
  const colors = useColors();
  const { icon, tone } = ENTRY_STYLES[entry.category];
  const titleHeight = height - TITLE_OFFSET;
  const isVertical = isNarrow || titleHeight >= MIN_VERTICAL_TITLE_HEIGHT;
  const rotatedStyle = { width: titleHeight, transform: [{ rotate: '90deg' }] };

  return (
    <Pressable
      role="button"
      aria-label={describeEntry(formatter, entry)}
      hitSlop={HIT_SLOP}
      onPress={() => openEntry(entry)}
      style={[{ height }, position]}
      className="pb-px pr-px active:opacity-60"
    >
      <View
        style={{ backgroundColor: colors[tone] }}
        className={`flex-1 overflow-hidden rounded-md px-0.5 pt-[3px] ${isVertical ? 'items-center' : ''}`}
      >
        <Icon name={icon} size={ICON_SIZE} color="surface" />
        <View className={`flex-1 ${isVertical ? 'items-center justify-center' : ''}`}>
          <Text
            weight="medium"
            allowFontScaling={false}
            numberOfLines={1}
            style={[SMALL_TEXT_STYLE, { color: colors.surface }, isVertical && rotatedStyle]}
          >
            {entry.title}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
