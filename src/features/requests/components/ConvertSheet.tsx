import { router } from 'expo-router';
import { ClientPicker } from '@/components/records/ClientPicker';
import { ClientRow } from '@/components/records/ClientRow';
import { Sheet } from '@/components/sheets/Sheet';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRecords } from '@/hooks/useRecords';
import type { RequestRecord } from '@/services/api/generated';
import { findMatchingClients } from '../utils/client-matching';

interface ConvertSheetProps {
  request: RequestRecord;
  onClose: () => void;
}

/** Asks for the event's client, then opens the event editor. It saves nothing of the request. */
export function ConvertSheet({ request, onClose }: ConvertSheetProps) {
  const matchingClients = findMatchingClients(useRecords('client'), request);
  const picker = useDisclosure();

  function openEventEditor(clientId = '') {
    onClose();
    router.push({ pathname: '/events/new', params: { requestId: request.id, clientId } });
  }

  if (picker.isOpen) return <ClientPicker onSelect={openEventEditor} onClose={onClose} />;
  return (
    <Sheet title="Who is the client?" onClose={onClose}>
      <ListCard>
        {matchingClients.map((client) => (
          <ClientRow
            key={client.id}
            client={client}
            detail="Same contact details"
            onPress={() => openEventEditor(client.id)}
          />
        ))}
        <ListRow
          title={`New client: ${request.contactName}`}
          subtitle="Added when you save the event"
          leading={<IconTile icon="person-add-outline" />}
          onPress={() => openEventEditor()}
        />
        <ListRow
          title="Choose another client"
          leading={<IconTile icon="people-outline" tone="neutral" />}
          onPress={picker.open}
        />
      </ListCard>
    </Sheet>
  );
}
