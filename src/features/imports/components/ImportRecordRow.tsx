import { View } from 'react-native';
import { DateTile } from '@/components/records/DateTile';
import { EventStatusBadge } from '@/components/records/EventStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { convertToCents } from '@/domain/money';
import { calculateRemainingCents } from '@/domain/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import type { ImportRecord } from '@/services/api/generated';
import { formatNumber, joinDetails } from '@/utils/text';

type EventValues = Extract<ImportRecord, { entityType: 'event' }>['values'];

interface ImportRecordRowProps {
  record: ImportRecord;
  /** The names of the clients that the same import creates, by id. */
  newClientNames: Map<string, string>;
}

function ImportedEventRow({
  event,
  newClientName,
}: {
  event: EventValues;
  newClientName?: string;
}) {
  const { formatShortAmount, formatShortDate, formatTimeRange } = useFormatter();
  const client = useRecord('client', event.clientId);
  const feeCents = convertToCents(event.fee);
  const isPaid = feeCents > 0 && calculateRemainingCents(event) <= 0;
  const schedule = [formatShortDate(event.date), formatTimeRange(event.startTime, event.endTime)];

  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails([newClientName ?? client?.name, event.venueName])}
      leading={<DateTile date={event.date} />}
    >
      <Text variant="caption" color="secondary">
        {joinDetails(schedule)}
      </Text>
      <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">
        <EventStatusBadge status={event.status} />
        {isPaid && <Badge label="Paid" tone="neutral" />}
        <Text weight="bold" className="ml-auto">
          {formatShortAmount(feeCents)}
        </Text>
      </View>
    </ListRow>
  );
}

export function ImportRecordRow({ record, newClientNames }: ImportRecordRowProps) {
  switch (record.entityType) {
    case 'event': {
      const newClientName = newClientNames.get(record.values.clientId);
      return <ImportedEventRow event={record.values} newClientName={newClientName} />;
    }
    case 'client': {
      const { name, company, phone, email } = record.values;
      const subtitle = joinDetails([company, phone, email]);
      return <ListRow title={name} subtitle={subtitle} leading={<Avatar name={name} />} />;
    }
    case 'equipmentItem': {
      const { name, category, serial, quantityOwned } = record.values;
      return (
        <ListRow
          title={name}
          subtitle={joinDetails([category, serial])}
          leading={<IconTile icon="cube-outline" />}
          trailing={<Text weight="bold">× {formatNumber(quantityOwned)}</Text>}
        />
      );
    }
    case 'musicEntry':
      return null;
  }
}
