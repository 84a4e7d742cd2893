import { router } from 'expo-router';
import { UnsyncedIcon } from '@/components/records/UnsyncedBadge';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { EquipmentItemRecord } from '@/services/api/generated';
import { formatCount, joinDetails } from '@/utils/text';
import { getCategoryStyle, PACK_STYLE } from '../constants/equipment-styles';
import type { PackSummary } from '../utils/inventory-selectors';
import { QuantityText } from './QuantityText';

interface ItemRowProps {
  item: EquipmentItemRecord;
  subtitle: string | null;
  quantity: number;
}

export function ItemRow({ item, subtitle, quantity }: ItemRowProps) {
  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      leading={<IconTile {...getCategoryStyle(item.category)} />}
      trailing={
        <>
          <UnsyncedIcon recordId={item.id} />
          <QuantityText quantity={quantity} />
        </>
      }
      onPress={() => router.push(`/inventory/items/${item.id}`)}
    />
  );
}

export function PackRow({ summary: { pack, contents, unitCount } }: { summary: PackSummary }) {
  const itemNames = contents.map(({ item }) => item.name).join(', ');
  return (
    <ListRow
      title={pack.name}
      subtitle={joinDetails([formatCount(unitCount, 'item'), itemNames])}
      leading={<IconTile {...PACK_STYLE} />}
      trailing={
        <>
          <UnsyncedIcon recordId={pack.id} />
          <Icon name="chevron-forward" size={18} />
        </>
      }
      onPress={() => router.push(`/inventory/packs/${pack.id}`)}
    />
  );
}
