import { useState } from 'react';
import { Card, ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { formatCount, formatNumber, joinDetails } from '@/utils/text';
import { getCategoryStyle, PACK_STYLE } from '../constants/equipment-styles';
import { useAssignments } from '../hooks/useAssignments';
import { countFreeUnits, countShortUnits, describePackShortfall } from '../utils/availability';
import { selectItemGroups, selectPackSummaries } from '../utils/inventory-selectors';
import { AssignmentSheet } from './AssignmentSheet';
import { QuantityText } from './QuantityText';
import { RowWarning } from './RowWarning';
import { ShortfallBadge } from './ShortfallBadge';

export function AssignedList({ event }: { event: EventRecord }) {
  const { quantities, calculateAvailability, saveQuantities } = useAssignments(event);
  const packSummaries = useAppSelector(selectPackSummaries);
  const items = useAppSelector(selectItemGroups).flatMap((group) => group.entries);
  const [editedId, setEditedId] = useState<string>();
  // A cancelled event holds no equipment.
  const availability = calculateAvailability(event.status === 'cancelled' ? {} : quantities);

  const packRows = packSummaries
    .filter(({ pack }) => pack.id in quantities)
    .map((summary) => ({
      record: summary.pack,
      tileStyle: PACK_STYLE,
      subtitle: `Pack · ${formatCount(summary.unitCount, 'item')}`,
      description: summary.contents
        .map(({ item, quantity }) => `${formatNumber(quantity)} × ${item.name}`)
        .join('\n'),
      warning: describePackShortfall(availability, summary),
      shortfall: 0,
    }));
  const itemRows = items
    .filter((item) => item.id in quantities)
    .map((item) => {
      const shortfall = countShortUnits(availability, item);
      const freeText =
        shortfall === 0 && `${formatNumber(countFreeUnits(availability, item))} left`;
      return {
        record: item,
        tileStyle: getCategoryStyle(item.category),
        subtitle: joinDetails([item.category, freeText]),
        description: item.notes,
        warning: '',
        shortfall,
      };
    });
  const rows = [...packRows, ...itemRows];
  const editedRow = rows.find(({ record }) => record.id === editedId);

  if (rows.length === 0) {
    return (
      <Card>
        <Text color="secondary">None of your own equipment is assigned.</Text>
      </Card>
    );
  }
  return (
    <>
      <ListCard>
        {rows.map(({ record, tileStyle, subtitle, warning, shortfall }) => (
          <ListRow
            key={record.id}
            title={record.name}
            subtitle={subtitle}
            leading={
              <IconTile
                icon={tileStyle.icon}
                tone={warning || shortfall > 0 ? 'danger' : tileStyle.tone}
              />
            }
            badges={shortfall > 0 && <ShortfallBadge shortfall={shortfall} />}
            trailing={<QuantityText quantity={quantities[record.id] ?? 0} />}
            onPress={() => setEditedId(record.id)}
          >
            <RowWarning text={warning} />
          </ListRow>
        ))}
      </ListCard>
      {editedRow && (
        <AssignmentSheet
          name={editedRow.record.name}
          description={editedRow.description}
          quantity={quantities[editedRow.record.id] ?? 0}
          onSave={(quantity) => saveQuantities({ [editedRow.record.id]: quantity })}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
