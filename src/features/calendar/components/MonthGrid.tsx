import dayjs from 'dayjs';
import { createContext } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useColors } from '@/theme/ThemeScope';
import { getMonth } from '@/utils/dates';
import { ENTRY_STYLES } from '../constants/entry-styles';
import type { EntriesByDate } from '../utils/calendar-entries';
import { describeDay } from '../utils/entry-labels';
import { getWeekStart, listWeekDates } from '../utils/periods';
import { DayNumber } from './DayNumber';

const MAX_DOT_COUNT = 4;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps {
  selectedDate: string;
  today: string;
  entriesByDate: EntriesByDate;
  onSelectDate: (date: string) => void;
}

/** The library passes no custom props to its header and day components. */
const MonthGridContext = createContext<MonthGridProps | undefined>(undefined);

function WeekdayHeader() {
  const { today } = useRequiredContext(MonthGridContext, 'MonthGrid');
  const { region } = useFormatter();
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekDates(getWeekStart(today, region.firstWeekday)).map((date) => (
        <Text key={date} variant="caption" color="secondary" className="flex-1 text-center">
          {dayjs(date).format('dd').charAt(0)}
        </Text>
      ))}
    </View>
  );
}

function MonthDay({ date: dateData }: { date?: DateData }) {
  const grid = useRequiredContext(MonthGridContext, 'MonthGrid');
  const formatter = useFormatter();
  const colors = useColors();
  if (!dateData) return null;

  const date = dateData.dateString;
  const isSelected = date === grid.selectedDate;
  const entries = grid.entriesByDate.get(date) ?? [];
  const categories = entries.map((entry) => entry.category);
  const dots = categories.length > MAX_DOT_COUNT ? [...new Set(categories)] : categories;

  return (
    <Pressable
      role="button"
      aria-label={describeDay(formatter, date, entries)}
      aria-selected={isSelected}
      onPress={() => grid.onSelectDate(date)}
      className="h-11 items-center gap-0.5 self-stretch active:opacity-60"
    >
      <DayNumber date={date} isToday={date === grid.today} isSelected={isSelected} />
      <View className="flex-row gap-0.5">
        {dots.map((category, index) => (
          <View
            key={index}
            className="h-1.5 w-1.5 rounded-full"
            style={{ backgroundColor: colors[ENTRY_STYLES[category].tone] }}
          />
        ))}
      </View>
    </Pressable>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const { region } = useFormatter();
  return (
    <MonthGridContext value={props}>
      <Calendar
        // The library reads `current` only when it mounts.
        key={getMonth(props.selectedDate)}
        current={props.selectedDate}
        firstDay={region.firstWeekday}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayHeader}
        dayComponent={MonthDay}
      />
    </MonthGridContext>
  );
}
