import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { addDays, getMonth } from '@/utils/dates';
import { groupEntriesByDate } from '../utils/calendar-entries';
import { DAYS_PER_WEEK, formatShortMonths, getWeekStart, listWeekDates } from '../utils/periods';
import type { CalendarViewProps } from './calendar-view-props';
import { DaySheet } from './DaySheet';
import { PeriodHeader } from './PeriodHeader';
import { SwipeArea } from './SwipeArea';
import { WeekHeader } from './WeekHeader';
import { WeekTimeline } from './WeekTimeline';

export function WeekView({ navigation, records }: CalendarViewProps) {
  const { date, today, moveByWeek } = navigation;
  const { region, formatMonth } = useFormatter();
  const [openDate, setOpenDate] = useState<string>();
  const weekStart = getWeekStart(date, region.firstWeekday);
  const lastDate = addDays(weekStart, DAYS_PER_WEEK - 1);
  // The range includes the day before, whose overnight entries end in this week.
  const entriesByDate = useMemo(
    () => groupEntriesByDate(records, { firstDate: addDays(weekStart, -1), lastDate }),
    [records, weekStart, lastDate],
  );

  const week = { dates: listWeekDates(weekStart), today, entriesByDate, onOpenDate: setOpenDate };
  const shortTitle = formatShortMonths({ firstDate: weekStart, lastDate });
  const title = getMonth(weekStart) === getMonth(lastDate) ? formatMonth(weekStart) : shortTitle;

  return (
    <View className="mt-3 flex-1 rounded-t-card bg-surface pt-1">
      <PeriodHeader title={title} shortTitle={shortTitle} unit="week" navigation={navigation} />
      <SwipeArea onSwipe={moveByWeek}>
        <WeekHeader {...week} />
        <WeekTimeline key={weekStart} {...week} />
      </SwipeArea>
      {openDate && (
        <DaySheet
          date={openDate}
          entries={entriesByDate.get(openDate)}
          onClose={() => setOpenDate(undefined)}
        />
      )}
    </View>
  );
}
