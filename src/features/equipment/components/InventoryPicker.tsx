import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyView, NoResultsView } from '@/components/ui/EmptyView';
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

function EmptyInventorySheet({ title, onClose }: Pick<InventoryPickerProps, 'title' | 'onClose'>) {
  function openNewItem() {
    onClose();
    router.push('/inventory/items/new');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <EmptyView icon="cube" title="Your inventory is empty" message="Add what you own first.">
        <Button label="New item" icon="add" onPress={openNewItem} />
      </EmptyView>
    </Sheet>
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
    if (row.type === 'heading') {
      return (
        <View className="pb-2 pt-3">
          <SectionHeader title={row.title} />
        </View>
      );
    }
    return (
      <CardSegment {...row.position}>
        {row.type === 'item' ? renderItem(row.item) : renderPack?.(row.summary)}
      </CardSegment>
    );
  }

  if (rows.length === 0 && query === '') {
    return <EmptyInventorySheet title={sheetProps.title} onClose={sheetProps.onClose} />;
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
      hasDividers={false}
      items={rows}
      getKey={(row) => row.key}
      renderItem={renderRow}
      emptyView={<NoResultsView />}
    />
  );
}
