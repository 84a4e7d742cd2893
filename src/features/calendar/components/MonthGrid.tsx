import dayjs from 'dayjs';
import { createContext } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { getMonth } from '@/utils/dates';
import type { EntriesByDate } from '../utils/calendar-entries';
import { describeDay } from '../utils/entry-labels';
import { getWeekStart, listWeekDates } from '../utils/periods';
import { DayMarker } from './DayMarker';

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
  if (!dateData) return null;

  const date = dateData.dateString;
  const isSelected = date === grid.selectedDate;
  const entries = grid.entriesByDate.get(date) ?? [];

  return (
    <Pressable
      role="button"
      aria-label={describeDay(formatter, date, entries)}
      aria-selected={isSelected}
      onPress={() => grid.onSelectDate(date)}
      className="self-stretch active:opacity-60"
    >
      <DayMarker
        date={date}
        entries={entries}
        isToday={date === grid.today}
        isSelected={isSelected}
      />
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
