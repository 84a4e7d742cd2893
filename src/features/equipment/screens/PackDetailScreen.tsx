import { router, useLocalSearchParams } from 'expo-router';
import { Card, ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { formatCount, formatNumber, joinDetails } from '@/utils/text';
import { InventoryDetailLayout } from '../components/InventoryDetailLayout';
import { ItemRow } from '../components/InventoryRows';
import { UpcomingEvents } from '../components/UpcomingEvents';
import { PACK_STYLE } from '../constants/equipment-styles';
import { selectPackSummaries } from '../utils/inventory-selectors';

export function PackDetailScreen() {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const summary = useAppSelector(selectPackSummaries).find(({ pack }) => pack.id === packId);
  if (!summary) return <MissingRecordLayout recordName="pack" />;

  return (
    <InventoryDetailLayout
      entityType="pack"
      record={summary.pack}
      tile={<IconTile {...PACK_STYLE} />}
      subtitle={formatCount(summary.unitCount, 'item')}
    >
      <SectionHeader
        title="In this pack"
        action={{ label: 'Edit', onPress: () => router.push(`/inventory/packs/${packId}/edit`) }}
      />
      {summary.contents.length === 0 ? (
        <Card>
          <Text color="secondary">This pack is empty. Edit it to add items.</Text>
        </Card>
      ) : (
        <ListCard>
          {summary.contents.map(({ item, quantity }) => (
            <ItemRow
              key={item.id}
              item={item}
              subtitle={joinDetails([item.category, `You own ${formatNumber(item.quantityOwned)}`])}
              quantity={quantity}
            />
          ))}
        </ListCard>
      )}
      <UpcomingEvents targetId={packId} />
    </InventoryDetailLayout>
  );
}
