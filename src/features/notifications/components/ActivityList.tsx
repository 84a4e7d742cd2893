import { useMemo } from 'react';
import { View } from 'react-native';
import { ActivityRow } from '@/components/records/ActivityRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { ListContent } from '@/layouts/ListContent';
import type { ActivityEntry } from '@/services/api/generated';
import { getErrorMessage } from '@/services/error-message';
import { groupByKey } from '@/utils/collections';
import { addDays, getLocalDate, getLocalTime } from '@/utils/dates';
import { formatRelativeDate } from '@/utils/formatter';
import { useMarkFeedRead } from '../hooks/useMarkFeedRead';
import { useOlderEntries } from '../hooks/useOlderEntries';

/** A date, which heads the entries of that day, or an entry. */
type ActivityListRow = string | ActivityEntry;

function listRows(entries: ActivityEntry[]): ActivityListRow[] {
  const entriesByDate = groupByKey(entries, (entry) => getLocalDate(new Date(entry.createdAt)));
  return [...entriesByDate].flatMap(([date, dateEntries]) => [date, ...dateEntries]);
}

export function ActivityList({ entries }: { entries: ActivityEntry[] }) {
  const { formatFullDate, formatTime } = useFormatter();
  const today = useToday();
  const unreadIds = useMarkFeedRead();
  const { loadOlderEntries, isLoading, error } = useOlderEntries();
  const rows = useMemo(() => listRows(entries), [entries]);

  function renderRow(row: ActivityListRow) {
    if (typeof row === 'string') {
      const isRecent = row >= addDays(today, -1);
      return (
        <SectionHeader title={isRecent ? formatRelativeDate(row, today) : formatFullDate(row)} />
      );
    }
    return (
      <Card className="px-4">
        <ActivityRow
          entry={row}
          timeLabel={formatTime(getLocalTime(new Date(row.createdAt)))}
          isUnread={unreadIds.has(row.id)}
        />
      </Card>
    );
  }

  return (
    <ListContent
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => renderRow(item)}
      // After a failure only Retry loads again: scrolling to the notice would replace it.
      onEndReached={error === undefined ? loadOlderEntries : undefined}
      ListFooterComponent={
        <View className="pt-3">
          {isLoading && <Skeleton rowCount={2} />}
          {error !== undefined && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              title="Older activity isn't on this phone"
              message={getErrorMessage(error)}
              action={{ label: 'Retry', onPress: loadOlderEntries }}
            />
          )}
        </View>
      }
    />
  );
}
