import { router } from 'expo-router';
import { View } from 'react-native';
import { RequestRow } from '@/components/records/RequestRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyView, NoResultsView } from '@/components/ui/EmptyView';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Pills } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { REQUEST_STATUS_STYLES } from '@/domain/requests';
import { ListContent } from '@/layouts/ListContent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { useRequestList, type RequestListRow } from '../hooks/useRequestList';
import { RequestFormRow } from './RequestFormRow';

function openNewRequest(): void {
  router.push('/requests/new');
}

function RequestListItem({ row }: { row: RequestListRow }) {
  if (typeof row === 'string') return <SectionHeader title={REQUEST_STATUS_STYLES[row].label} />;
  return (
    <ListCard>
      <RequestRow request={row} />
    </ListCard>
  );
}

export function RequestList() {
  const { rows, filters, hasRequests, query, setQuery, statusFilter, setStatusFilter } =
    useRequestList();

  if (!hasRequests) {
    return (
      <ScrollContent>
        <RequestFormRow />
        <EmptyView
          icon="mail"
          title="No requests yet"
          message="Note who asked for which date, then turn it into an event."
        >
          <Button label="New request" icon="add" onPress={openNewRequest} />
        </EmptyView>
      </ScrollContent>
    );
  }
  return (
    <>
      <View className="px-4 pb-2 pt-3">
        <SearchField placeholder="Search by name or type" value={query} onChangeText={setQuery} />
      </View>
      <Pills options={filters} selectedValue={statusFilter} onSelect={setStatusFilter} />
      <ListContent
        key={statusFilter}
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => <RequestListItem row={item} />}
        ListHeaderComponent={RequestFormRow}
        ListHeaderComponentStyle={{ paddingBottom: 12 }}
        ListEmptyComponent={<NoResultsView message="Try other words, or another filter." />}
      />
      <FloatingAddButton label="New request" onPress={openNewRequest} />
    </>
  );
}
