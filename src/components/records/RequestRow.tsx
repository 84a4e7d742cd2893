import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getRequestTitle, isRequestOpen, REQUEST_STYLE } from '@/domain/requests';
import { useDateAvailability } from '@/hooks/useDateAvailability';
import { useFormatter } from '@/hooks/useFormatter';
import type { RequestRecord } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { UnsyncedBadge } from './UnsyncedBadge';

interface RequestRowProps {
  request: RequestRecord;
  /** Replaces the wished date. */
  detail?: string;
}

/** A row for a `ListCard`. It opens the request. */
export function RequestRow({ request, detail }: RequestRowProps) {
  const { id, contactName, eventType, wishedDate } = request;
  const { formatShortDate } = useFormatter();
  const { label, tone } = useDateAvailability(wishedDate);
  const isOpen = isRequestOpen(request);

  return (
    <ListRow
      title={getRequestTitle(request)}
      subtitle={joinDetails([
        detail ?? (wishedDate && formatShortDate(wishedDate)),
        eventType && contactName,
      ])}
      leading={
        <IconTile icon={REQUEST_STYLE.icon} tone={isOpen ? REQUEST_STYLE.tone : 'neutral'} />
      }
      onPress={() => router.push(`/requests/${id}`)}
    >
      <View className={`flex-row flex-wrap gap-1.5 ${isOpen ? 'mt-1.5' : ''}`}>
        {isOpen && <Badge label={label} tone={tone} />}
        <UnsyncedBadge recordId={id} />
      </View>
    </ListRow>
  );
}
