import { useMemo } from 'react';
import { View } from 'react-native';
import { EmptyView } from '@/components/ui/EmptyView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { ListContent } from '@/layouts/ListContent';
import { formatRelativeDate } from '@/utils/formatter';
import { groupEntriesByDate } from '../utils/calendar-entries';
import { formatDayHeading } from '../utils/entry-labels';
import { AddEntryButtons } from './AddEntryButtons';
import type { CalendarViewProps } from './calendar-view-props';
import { EntryList } from './EntryList';
import { PeriodHeader } from './PeriodHeader';
import { SwipeArea } from './SwipeArea';

const LATEST_DATE = '9999-12-31';

/** Everything from the selected date on. */
export function AgendaView({ navigation, records }: CalendarViewProps) {
  const { date: firstDate, today, moveByMonth } = navigation;
  const formatter = useFormatter();
  const firstDateText = formatter.formatShortDate(firstDate);
  const days = useMemo(
    () => [...groupEntriesByDate(records, { firstDate, lastDate: LATEST_DATE })],
    [records, firstDate],
  );

  return (
    <View className="flex-1 pt-1">
      <PeriodHeader
        title={firstDate === today ? 'From today' : `From ${firstDateText}`}
        shortTitle={firstDate === today ? 'From today' : firstDateText}
        unit="month"
        navigation={navigation}
      />
      <SwipeArea onSwipe={moveByMonth}>
        <ListContent
          key={firstDate}
          data={days}
          keyExtractor={([date]) => date}
          renderItem={({ item: [date, entries] }) => (
            <View className="gap-2">
              <SectionHeader
                title={formatDayHeading(formatter, date, today)}
                caption={formatRelativeDate(date, today)}
              />
              <EntryList entries={entries} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyView
              icon="calendar"
              title="Nothing coming up"
              message="Events, appointments and requests are listed here, day by day."
            >
              <AddEntryButtons date={firstDate} />
            </EmptyView>
          }
        />
      </SwipeArea>
    </View>
  );
}
