import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { EquipmentItemRecord } from '@/services/api/generated';
import {
  createItemRows,
  createPackRows,
  selectItemGroups,
  selectPackSummaries,
  type InventoryRow,
  type PackSummary,
} from '../utils/inventory-selectors';

interface InventoryPickerProps {
  title: string;
  /** Shown under the search field. */
  caption?: string;
  renderItem: (item: EquipmentItemRecord) => ReactElement;
  /** Packs are listed only if this is given. */
  renderPack?: (summary: PackSummary) => ReactElement;
  footer?: ReactNode;
  isDismissible?: boolean;
  onClose: () => void;
}

function EmptyInventory({ onClose }: { onClose: () => void }) {
  return (
    <View className="gap-4 py-8">
      <Text color="secondary" className="text-center">
        Your inventory is empty. Add what you own first.
      </Text>
      <Button
        label="New item"
        icon="add"
        variant="secondary"
        onPress={() => {
          onClose();
          router.push('/inventory/items/new');
        }}
      />
    </View>
  );
}

/** A searchable sheet of the inventory by category. The caller renders the rows. */
export function InventoryPicker({
  caption,
  renderItem,
  renderPack,
  ...sheetProps
}: InventoryPickerProps) {
  const itemGroups = useAppSelector(selectItemGroups);
  const packSummaries = useAppSelector(selectPackSummaries);
  const [query, setQuery] = useState('');

  const packRows = renderPack ? createPackRows(packSummaries, query) : [];
  const packHeading: InventoryRow = {
    type: 'heading',
    key: 'packs',
    title: 'Packs',
    count: packRows.length,
  };
  const rows = [
    ...(packRows.length > 0 ? [packHeading, ...packRows] : []),
    ...createItemRows(itemGroups, query),
  ];

  function renderRow(row: InventoryRow): ReactElement {
    if (row.type === 'item') return renderItem(row.item);
    if (row.type === 'pack') return <>{renderPack?.(row.summary)}</>;
    return (
      <View className="pb-2 pt-3">
        <SectionHeader title={row.title} />
      </View>
    );
  }

  return (
    <ListSheet
      {...sheetProps}
      header={
        <>
          <SearchField placeholder="Search your equipment" value={query} onChangeText={setQuery} />
          {caption ? (
            <Text variant="caption" color="secondary">
              {caption}
            </Text>
          ) : null}
        </>
      }
      items={rows}
      getKey={(row) => row.key}
      renderItem={renderRow}
      emptyView={
        itemGroups.length === 0 ? (
          <EmptyInventory onClose={sheetProps.onClose} />
        ) : (
          <Text color="secondary" className="py-8 text-center">
            Nothing in your inventory matches.
          </Text>
        )
      }
    />
  );
}
