import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Sheet } from '@/components/sheets/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarEntry } from '../utils/calendar-entries';
import { AddEntryButtons } from './AddEntryButtons';
import { EmptyDayCard } from './EmptyDayCard';
import { EntryList } from './EntryList';

interface DaySheetProps {
  date: string;
  entries: CalendarEntry[] | undefined;
  onClose: () => void;
}

/** One date's entries, and the buttons that add to it. It closes when it opens a screen. */
export function DaySheet({ date, entries, onClose }: DaySheetProps) {
  const { formatFullDate } = useFormatter();
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Sheet title={formatFullDate(date)} onClose={onClose}>
      {entries ? (
        <>
          <EntryList entries={entries} />
          <AddEntryButtons date={date} />
        </>
      ) : (
        <EmptyDayCard date={date} />
      )}
    </Sheet>
  );
}
