import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFeedErrorMessage } from '@/hooks/useFeedErrorMessage';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useAppSelector } from '@/hooks/useWorkspace';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { ActivityList } from '../components/ActivityList';

function FirstPagePlaceholder() {
  const errorMessage = useFeedErrorMessage();
  const { refreshing, onRefresh } = useSyncRefresh();
  if (errorMessage === undefined) return <Skeleton />;
  return (
    <EmptyView icon="cloud-download-outline" title="Activity isn't here yet" message={errorMessage}>
      <Button label="Retry" isLoading={refreshing} onPress={onRefresh} />
    </EmptyView>
  );
}

export function NotificationsScreen() {
  const entries = useAppSelector((state) => state.activityFeed.entries);
  return (
    <DetailLayout title="Notifications">
      {entries?.length ? (
        <ActivityList entries={entries} />
      ) : (
        <ScrollContent>
          {entries ? (
            <EmptyView
              icon="notifications"
              title="No activity yet"
              message="When you or your team change an event, a client or a request, it shows here."
            />
          ) : (
            <FirstPagePlaceholder />
          )}
        </ScrollContent>
      )}
    </DetailLayout>
  );
}
