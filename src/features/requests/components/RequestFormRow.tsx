import { router } from 'expo-router';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/useRecords';

export function RequestFormRow() {
  const [form] = useRecords('requestForm');
  return (
    <ListCard>
      <ListRow
        title="Request form"
        leading={<Icon name="globe-outline" size={22} color="info" />}
        trailing={
          <>
            <Badge
              label={form?.active ? 'On' : 'Off'}
              tone={form?.active ? 'success' : 'neutral'}
            />
            <Icon name="chevron-forward" size={18} />
          </>
        }
        onPress={() => router.push('/request-form')}
      />
    </ListCard>
  );
}
