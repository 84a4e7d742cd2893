import dayjs from 'dayjs';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { GUTTER_WIDTH, HOUR_HEIGHT, SMALL_TEXT_STYLE } from '../constants/week-metrics';
import type { EntriesByDate } from '../utils/calendar-entries';
import { isAllDay } from '../utils/day-layout';
import { describeDay } from '../utils/entry-labels';
import { DayMarker } from './DayMarker';
import { WeekEntry } from './WeekEntry';

export interface WeekProps {
  dates: string[];
  today: string;
  entriesByDate: EntriesByDate;
  onOpenDate: (date: string) => void;
}

/** Each date's heading and its first entry without times. The heading opens all of them. */
export function WeekHeader({ dates, today, entriesByDate, onOpenDate }: WeekProps) {
  const formatter = useFormatter();
  return (
    <View className="flex-row border-b border-border" style={{ paddingLeft: GUTTER_WIDTH }}>
      {dates.map((date) => {
        const entries = entriesByDate.get(date) ?? [];
        const [allDayEntry, ...hiddenEntries] = entries.filter(isAllDay);
        return (
          <View key={date} className="flex-1">
            <Pressable
              role="button"
              aria-label={describeDay(formatter, date, entries)}
              onPress={() => onOpenDate(date)}
              className="items-center active:opacity-60"
            >
              <Text variant="badge" weight="regular" color="secondary" allowFontScaling={false}>
                {dayjs(date).format('ddd')}
              </Text>
              <DayMarker
                date={date}
                entries={entries}
                isToday={date === today}
                isSelected={date === today}
              />
            </Pressable>
            {allDayEntry && <WeekEntry entry={allDayEntry} height={HOUR_HEIGHT} />}
            {hiddenEntries.length > 0 && (
              <Pressable
                role="button"
                hitSlop={12}
                onPress={() => onOpenDate(date)}
                className="active:opacity-60"
              >
                <Text color="info" style={SMALL_TEXT_STYLE} className="py-1 text-center">
                  {hiddenEntries.length} more
                </Text>
              </Pressable>
            )}
          </View>
        );
      })}
    </View>
  );
}
