import { ActivityRow } from '@/components/records/ActivityRow';
import { ListCard } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFeedErrorMessage } from '@/hooks/useFeedErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useWorkspace';
import { getLocalDate, getLocalTime } from '@/utils/dates';
import { formatRelativeDate } from '@/utils/formatter';
import { CardSection, EmptyRow, PREVIEW_ROW_COUNT, type CardProps } from './CardSection';

export function RecentActivityCard({ title, today }: CardProps) {
  const entries = useAppSelector((state) => state.activityFeed.entries);
  const errorMessage = useFeedErrorMessage();
  const { formatTime } = useFormatter();

  function formatCreationTime(createdAt: string): string {
    const instant = new Date(createdAt);
    const date = getLocalDate(instant);
    return date >= today ? formatTime(getLocalTime(instant)) : formatRelativeDate(date, today);
  }

  return (
    <CardSection title={title} href="/notifications">
      {!entries && errorMessage === undefined ? (
        <Skeleton rowCount={1} />
      ) : (
        <ListCard>
          {entries?.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
            <ActivityRow
              key={entry.id}
              entry={entry}
              timeLabel={formatCreationTime(entry.createdAt)}
            />
          ))}
          {!entries?.length && (
            <EmptyRow
              icon="notifications-outline"
              title={entries ? 'No activity yet' : "Activity isn't here yet"}
              subtitle={entries ? "Your team's changes show here." : 'It loads at the next sync.'}
            />
          )}
        </ListCard>
      )}
    </CardSection>
  );
}
