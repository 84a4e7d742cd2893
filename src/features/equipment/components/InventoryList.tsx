import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyView, NoResultsView } from '@/components/ui/EmptyView';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ListContent } from '@/layouts/ListContent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { formatCount } from '@/utils/text';
import {
  createItemRows,
  createPackRows,
  selectItemGroups,
  selectPackSummaries,
  type InventoryRow,
} from '../utils/inventory-selectors';
import { ItemRow, PackRow } from './InventoryRows';

const SECTIONS = {
  items: {
    searchLabel: 'Search your equipment',
    addLabel: 'New item',
    emptyView: {
      icon: 'cube',
      title: 'List your equipment',
      message: 'Add what you own, and Cuebook warns you when two events need the same gear.',
    },
  },
  packs: {
    searchLabel: 'Search packs',
    addLabel: 'New pack',
    emptyView: {
      icon: 'albums',
      title: 'Build your first pack',
      message: 'Group the items that go out together, then assign them to an event in one tap.',
    },
  },
} as const;

export type InventorySection = keyof typeof SECTIONS;

function InventoryListItem({ row }: { row: InventoryRow }) {
  if (row.type === 'heading') {
    return (
      <View className="pb-2 pt-1">
        <SectionHeader title={row.title} caption={formatCount(row.count, 'item')} />
      </View>
    );
  }
  if (row.type === 'pack') {
    return (
      <Card className="mb-3 px-4">
        <PackRow summary={row.summary} />
      </Card>
    );
  }
  const { item, position } = row;
  return (
    <View className={position.isLast ? 'pb-3' : ''}>
      <CardSegment {...position}>
        <ItemRow
          item={item}
          subtitle={item.serial && `Serial ${item.serial}`}
          quantity={item.quantityOwned}
        />
      </CardSegment>
    </View>
  );
}

export function InventoryList({ section }: { section: InventorySection }) {
  const itemGroups = useAppSelector(selectItemGroups);
  const packSummaries = useAppSelector(selectPackSummaries);
  const [query, setQuery] = useState('');
  const { searchLabel, addLabel, emptyView } = SECTIONS[section];
  const rows =
    section === 'items' ? createItemRows(itemGroups, query) : createPackRows(packSummaries, query);
  const openEditor = () => router.push(`/inventory/${section}/new`);

  if (rows.length === 0 && query === '') {
    return (
      <ScrollContent>
        <EmptyView {...emptyView}>
          <Button label={addLabel} icon="add" onPress={openEditor} />
        </EmptyView>
      </ScrollContent>
    );
  }
  return (
    <>
      <View className="px-4 pb-1 pt-3">
        <SearchField placeholder={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <ListContent
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <InventoryListItem row={item} />}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<NoResultsView />}
      />
      <FloatingAddButton label={addLabel} onPress={openEditor} />
    </>
  );
}
