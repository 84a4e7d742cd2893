import { Pressable, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { TONE_FILL_CLASSES } from '@/theme/colors';
import { useColors } from '@/theme/ThemeScope';
import { ENTRY_STYLES } from '../constants/entry-styles';
import { SMALL_TEXT_STYLE } from '../constants/week-metrics';
import type { CalendarEntry } from '../utils/calendar-entries';
import { describeEntry } from '../utils/entry-labels';
import { openEntry } from '../utils/entry-navigation';

const ICON_SIZE = 12;
/** The height of the border, the padding and the icon above the title. */
const TITLE_OFFSET = 18;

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
  const rotatedStyle = { width: titleHeight, transform: [{ rotate: '90deg' }] };

  return (
    <Pressable
      role="button"
      aria-label={describeEntry(formatter, entry)}
      onPress={() => openEntry(entry)}
      style={[{ height }, position]}
      className="pr-px active:opacity-60"
    >
      <View
        style={{ borderColor: colors[tone] }}
        className={`flex-1 overflow-hidden rounded-md border-t-2 px-0.5 pt-0.5 ${TONE_FILL_CLASSES[tone]} ${isNarrow ? 'items-center' : ''}`}
      >
        <Icon name={icon} size={ICON_SIZE} color={tone} />
        <View className={`flex-1 ${isNarrow ? 'items-center justify-center' : ''}`}>
          <Text
            weight="medium"
            color={tone}
            allowFontScaling={false}
            numberOfLines={isNarrow ? 1 : Math.floor(titleHeight / SMALL_TEXT_STYLE.lineHeight)}
            style={[SMALL_TEXT_STYLE, isNarrow && rotatedStyle]}
          >
            {entry.title}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
