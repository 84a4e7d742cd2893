import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useAppSelector } from '@/hooks/useWorkspace';
import { selectHasRecords } from '@/store/sync-selectors';

/** Replaces a screen's content until this phone has downloaded the organisation's records once. */
export function FirstSyncGate({ children }: PropsWithChildren) {
  const hasRecords = useAppSelector(selectHasRecords);
  const failure = useAppSelector((state) => state.syncStatus.failure);
  const { refreshing, onRefresh } = useSyncRefresh();

  if (hasRecords) return children;
  if (!failure) {
    return (
      <View className="p-4">
        <Skeleton />
      </View>
    );
  }
  return (
    <EmptyView
      icon="cloud-download-outline"
      title="Your records aren't here yet"
      message={`${failure.message} After one download, they work without signal.`}
    >
      <Button label="Retry" isLoading={refreshing} onPress={onRefresh} />
    </EmptyView>
  );
}
