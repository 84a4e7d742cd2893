import { useEffect, useMemo, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { ScrollContent } from '@/layouts/ScrollContent';
import { ENTRY_STYLES } from '../constants/entry-styles';
import { groupEntriesByDate } from '../utils/calendar-entries';
import { formatShortMonths, getMonthRange, getMonthStart } from '../utils/periods';
import type { CalendarViewProps } from './calendar-view-props';
import { DayHeading } from './DayHeading';
import { DaySheet } from './DaySheet';
import { EmptyDayCard } from './EmptyDayCard';
import { EntryList } from './EntryList';
import { MonthGrid } from './MonthGrid';
import { PeriodHeader } from './PeriodHeader';
import { SwipeArea } from './SwipeArea';

function Legend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-1.5 px-2 pb-3 pt-1">
      <Badge label="Events" tone={ENTRY_STYLES.event.tone} />
      <Badge label="Prospecting" tone={ENTRY_STYLES.prospecting.tone} />
      <Badge label="Requests" tone={ENTRY_STYLES.request.tone} />
    </View>
  );
}

export function MonthView({ navigation, records }: CalendarViewProps) {
  const { date, today, moveByMonth } = navigation;
  const formatter = useFormatter();
  const daySheet = useDisclosure();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tappedEmptyDate, setTappedEmptyDate] = useState<string>();
  const monthStart = getMonthStart(date);
  const entriesByDate = useMemo(
    () => groupEntriesByDate(records, getMonthRange(monthStart)),
    [records, monthStart],
  );
  const entries = entriesByDate.get(date);

  // On a short screen, an empty day's buttons are below the grid and out of view.
  useEffect(() => {
    if (tappedEmptyDate) scrollViewRef.current?.scrollToEnd();
  }, [tappedEmptyDate]);

  function selectDate(tappedDate: string) {
    navigation.selectDate(tappedDate);
    setTappedEmptyDate(entriesByDate.has(tappedDate) ? undefined : tappedDate);
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <Card className="-mt-1 pt-1">
        <PeriodHeader
          title={formatter.formatMonth(date)}
          shortTitle={formatShortMonths(getMonthRange(date))}
          unit="month"
          navigation={navigation}
        />
        <SwipeArea onSwipe={moveByMonth}>
          <MonthGrid
            selectedDate={date}
            today={today}
            entriesByDate={entriesByDate}
            onSelectDate={selectDate}
          />
        </SwipeArea>
        <Legend />
      </Card>
      <DayHeading date={date} today={today} onAdd={entries && daySheet.open} />
      {entries ? <EntryList entries={entries} /> : <EmptyDayCard date={date} />}
      {daySheet.isOpen && <DaySheet date={date} entries={entries} onClose={daySheet.close} />}
    </ScrollContent>
  );
}
