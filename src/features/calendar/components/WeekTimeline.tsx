import { useRef } from 'react';
import { Pressable, RefreshControl, ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { convertMinutesToTime, getLocalTime, getMinuteOfDay } from '@/utils/dates';
import { GUTTER_WIDTH, HOUR_HEIGHT, SMALL_TEXT_STYLE } from '../constants/week-metrics';
import { layOutTimeBlocks, type TimeBlock } from '../utils/day-layout';
import { WeekEntry } from './WeekEntry';
import type { WeekProps } from './WeekHeader';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
const LATEST_INITIAL_MINUTE = 18 * 60;
const LEAD_MINUTES = 45;

function HourLines() {
  const { formatTime, region } = useFormatter();
  return HOURS.map((hour) => {
    const timeText = formatTime(convertMinutesToTime(hour * 60));
    return (
      <View key={hour} aria-hidden className="flex-row" style={{ height: HOUR_HEIGHT }}>
        <Text
          color="secondary"
          allowFontScaling={false}
          style={[SMALL_TEXT_STYLE, { width: GUTTER_WIDTH }]}
          className={`pr-1 text-right ${hour === 0 ? '' : '-mt-1.5'}`}
        >
          {region.uses24HourClock ? timeText : timeText.replace(':00', '')}
        </Text>
        <View className="flex-1 border-b border-border" />
      </View>
    );
  });
}

function CurrentTimeLine() {
  const top = getMinuteOfDay(getLocalTime(useNow())) * MINUTE_HEIGHT;
  return (
    <View style={{ top }} className="pointer-events-none absolute inset-x-0 h-0.5 bg-danger">
      <View className="-ml-1 -mt-[3px] h-2 w-2 rounded-full bg-danger" />
    </View>
  );
}

function TimedEntry({ entry, start, end, columnIndex, columnCount }: TimeBlock) {
  return (
    <WeekEntry
      entry={entry}
      height={(end - start) * MINUTE_HEIGHT}
      isNarrow={columnCount > 1}
      position={{
        position: 'absolute',
        top: start * MINUTE_HEIGHT,
        left: `${(100 * columnIndex) / columnCount}%`,
        width: `${100 / columnCount}%`,
      }}
    />
  );
}

/** Every day has 24 wall-clock hours. It opens just above the week's earliest start. */
export function WeekTimeline({ dates, today, entriesByDate, onOpenDate }: WeekProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const refreshProps = useSyncRefresh();
  const startMinutes = dates
    .flatMap((date) => entriesByDate.get(date) ?? [])
    .flatMap(({ startTime, endTime }) => (startTime && endTime ? getMinuteOfDay(startTime) : []));
  const initialOffset =
    (Math.min(...startMinutes, LATEST_INITIAL_MINUTE) - LEAD_MINUTES) * MINUTE_HEIGHT;

  function scrollToInitialOffset() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      className="flex-1"
      refreshControl={<RefreshControl {...refreshProps} />}
      onContentSizeChange={scrollToInitialOffset}
    >
      <HourLines />
      <View className="absolute inset-y-0 right-0 flex-row" style={{ left: GUTTER_WIDTH }}>
        {dates.map((date) => (
          <View key={date} className="flex-1 border-l border-border">
            <Pressable
              accessible={false}
              onPress={() => onOpenDate(date)}
              className="flex-1 active:bg-muted"
            />
            {layOutTimeBlocks(entriesByDate, date).map((block) => (
              <TimedEntry key={block.entry.record.id} {...block} />
            ))}
            {date === today && <CurrentTimeLine />}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
