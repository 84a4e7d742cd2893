import { router, useLocalSearchParams } from 'expo-router';
import { NotesCard } from '@/components/records/NotesCard';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecord } from '@/hooks/useRecords';
import { DetailLayout } from '@/layouts/DetailLayout';
import { MissingRecordLayout } from '@/layouts/MissingRecordLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { ClientEvents } from '../components/ClientEvents';
import { ClientProfile } from '../components/ClientProfile';
import { ContactsSyncOffer } from '../components/ContactsSyncOffer';
import { useDeleteClient } from '../hooks/useDeleteClient';

export function ClientDetailScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const client = useRecord('client', clientId);
  const menu = useDisclosure();
  const deleteClient = useDeleteClient();
  if (!client) return <MissingRecordLayout recordName="client" />;

  return (
    <DetailLayout
      title="Client"
      action={<IconButton icon="ellipsis-horizontal" label="Client actions" onPress={menu.open} />}
    >
      <ScrollContent>
        <ClientProfile client={client} />
        <ContactsSyncOffer />
        <NotesCard label="Notes" text={client.notes} />
        <ClientEvents clientId={client.id} />
      </ScrollContent>
      {menu.isOpen && (
        <ActionSheet
          title={client.name}
          onClose={menu.close}
          actions={[
            {
              label: 'Edit client',
              icon: 'create-outline',
              onPress: () => router.push(`/clients/${client.id}/edit`),
            },
            {
              label: 'Delete client',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void deleteClient(client),
            },
          ]}
        />
      )}
    </DetailLayout>
  );
}
