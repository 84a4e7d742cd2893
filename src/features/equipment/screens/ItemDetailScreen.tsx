import { useLocalSearchParams } from 'expo-router';
import { NotesCard } from '@/components/records/NotesCard';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UNCATEGORISED } from '@/domain/equipment-categories';
import { useRecord } from '@/hooks/useRecords';
import { useAppSelector } from '@/hooks/useWorkspace';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { formatNumber } from '@/utils/text';
import { Figures } from '../components/Figures';
import { InventoryDetailLayout } from '../components/InventoryDetailLayout';
import { PackRow } from '../components/InventoryRows';
import { UpcomingEvents } from '../components/UpcomingEvents';
import { getCategoryStyle } from '../constants/equipment-styles';
import { findPacksContaining, selectPackSummaries } from '../utils/inventory-selectors';

export function ItemDetailScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const item = useRecord('equipmentItem', itemId);
  const packs = findPacksContaining(useAppSelector(selectPackSummaries), itemId);
  if (!item) return <MissingRecordLayout recordName="item" />;

  const figures = [{ label: 'You own', value: formatNumber(item.quantityOwned) }];
  if (item.serial) figures.push({ label: 'Serial number', value: item.serial });

  return (
    <InventoryDetailLayout
      entityType="equipmentItem"
      record={item}
      tile={<IconTile {...getCategoryStyle(item.category)} />}
      subtitle={item.category || UNCATEGORISED}
      figures={<Figures figures={figures} />}
    >
      <NotesCard label="Notes" text={item.notes} />
      <UpcomingEvents targetId={item.id} />
      {packs.length > 0 && (
        <>
          <SectionHeader title={`In packs · ${packs.length}`} />
          <ListCard>
            {packs.map((summary) => (
              <PackRow key={summary.pack.id} summary={summary} />
            ))}
          </ListCard>
        </>
      )}
    </InventoryDetailLayout>
  );
}
