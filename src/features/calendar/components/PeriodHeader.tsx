import dayjs from 'dayjs';
import { Pressable, View } from 'react-native';
import { PickerPanel } from '@/components/form/PickerPanel';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { getLocalDate } from '@/utils/dates';
import type { CalendarNavigation } from '../hooks/useCalendarNavigation';

interface PeriodHeaderProps {
  title: string;
  /** Replaces `title` on a narrow phone. */
  shortTitle: string;
  unit: 'month' | 'week';
  navigation: CalendarNavigation;
}

/** The title opens the date picker, because bookings are often more than a year ahead. */
export function PeriodHeader({ title, shortTitle, unit, navigation }: PeriodHeaderProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const picker = useDisclosure();
  const movePeriod = unit === 'month' ? navigation.moveByMonth : navigation.moveByWeek;
  return (
    <View className="flex-row items-center gap-2 pl-4 pr-1">
      <Pressable
        role="button"
        aria-label={`${title}: go to a date`}
        onPress={picker.open}
        className="min-h-11 flex-1 flex-row items-center gap-1 active:opacity-60"
      >
        <Text
          aria-live="polite"
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {isNarrowScreen ? shortTitle : title}
        </Text>
        <Icon name="chevron-down" size={14} color="info" />
      </Pressable>
      <TextButton label="Today" onPress={navigation.selectToday} />
      <View className="flex-row">
        <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => movePeriod(-1)} />
        <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => movePeriod(1)} />
      </View>
      {picker.isOpen && (
        <PickerPanel
          title="Go to a date"
          mode="date"
          value={dayjs(navigation.date).toDate()}
          onChange={(date) => navigation.selectDate(getLocalDate(date))}
          onClose={picker.close}
        />
      )}
    </View>
  );
}
