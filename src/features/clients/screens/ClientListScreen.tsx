import { router } from 'expo-router';
import { View } from 'react-native';
import { ClientRow } from '@/components/records/ClientRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView, NoResultsView } from '@/components/ui/EmptyView';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { SearchField } from '@/components/ui/SearchField';
import { selectEventsByClientId } from '@/domain/event-selectors';
import { useClientSearch } from '@/hooks/useClientSearch';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ListContent } from '@/layouts/ListContent';
import { ScrollContent } from '@/layouts/ScrollContent';
import { TabLayout } from '@/layouts/TabLayout';
import type { ClientRecord } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

function openNewClient(): void {
  router.push('/clients/new');
}

function ClientCard({ client }: { client: ClientRecord }) {
  const eventCount = useAppSelector(
    (state) => selectEventsByClientId(state).get(client.id)?.length ?? 0,
  );
  return (
    <Card className="px-4">
      <ClientRow
        client={client}
        detail={eventCount === 0 ? 'No events yet' : formatCount(eventCount, 'event')}
        onPress={() => router.push(`/clients/${client.id}`)}
      />
    </Card>
  );
}

export function ClientListScreen() {
  const { clients, hasClients, query, setQuery } = useClientSearch();

  if (!hasClients) {
    return (
      <TabLayout title="Clients">
        <ScrollContent>
          <EmptyView
            icon="people"
            title="Add your first client"
            message="Keep their number, their e-mail and their events one tap away."
          >
            <Button label="New client" icon="add" onPress={openNewClient} />
          </EmptyView>
        </ScrollContent>
      </TabLayout>
    );
  }
  return (
    <TabLayout title="Clients">
      <View className="px-4 pb-1 pt-4">
        <SearchField placeholder="Search clients" value={query} onChangeText={setQuery} />
      </View>
      <ListContent
        data={clients}
        keyExtractor={(client) => client.id}
        renderItem={({ item }) => <ClientCard client={item} />}
        ListEmptyComponent={<NoResultsView />}
      />
      <FloatingAddButton label="New client" onPress={openNewClient} />
    </TabLayout>
  );
}
