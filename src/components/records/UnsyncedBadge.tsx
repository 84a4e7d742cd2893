import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useAppSelector } from '@/hooks/useWorkspace';
import { selectIsUnsynced } from '@/store/sync-selectors';

export function UnsyncedBadge({ recordId }: { recordId: string }) {
  const isUnsynced = useAppSelector((state) => selectIsUnsynced(state, recordId));
  return isUnsynced ? (
    <Badge label="Not synced" tone="neutral" icon="cloud-upload-outline" />
  ) : null;
}

/** The compact form, for a row without badges. */
export function UnsyncedIcon({ recordId }: { recordId: string }) {
  const isUnsynced = useAppSelector((state) => selectIsUnsynced(state, recordId));
  if (!isUnsynced) return null;
  return (
    <View accessible role="img" aria-label="Not synced">
      <Icon name="cloud-upload-outline" size={18} />
    </View>
  );
}
