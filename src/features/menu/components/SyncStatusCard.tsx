import { router } from 'expo-router';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/useWorkspace';
import { selectNotSavedCount, selectWaitingCount } from '@/store/sync-selectors';
import { formatCount } from '@/utils/text';

export function SyncStatusCard() {
  const pendingCount = useAppSelector(selectWaitingCount);
  const refusedCount = useAppSelector(selectNotSavedCount);

  return (
    <ListCard>
      {pendingCount > 0 && (
        <ListRow
          title={`${formatCount(pendingCount, 'change')} waiting`}
          subtitle="Saved on this phone, and sent when there is signal."
          leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
        />
      )}
      {refusedCount > 0 && (
        <ListRow
          title="Not saved"
          subtitle={`${formatCount(refusedCount, 'change')} to review`}
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          onPress={() => router.push('/not-saved')}
        />
      )}
      {pendingCount + refusedCount === 0 && (
        <ListRow
          title="All changes sent"
          subtitle="Nothing is waiting on this phone."
          leading={<IconTile icon="cloud-done-outline" tone="success" />}
        />
      )}
    </ListCard>
  );
}
