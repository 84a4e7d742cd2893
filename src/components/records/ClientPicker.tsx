import { FormSheet } from '@/components/sheets/FormSheet';
import { ListSheet } from '@/components/sheets/ListSheet';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useClientForm } from '@/hooks/useClientForm';
import { useClientSearch } from '@/hooks/useClientSearch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ClientFields } from './ClientFields';
import { ClientRow } from './ClientRow';

interface ClientPickerProps {
  onSelect: (clientId: string) => void;
  onClose: () => void;
}

function NewClientSheet({
  initialName,
  onSelect,
  onClose,
}: ClientPickerProps & { initialName: string }) {
  const { editor, form, saveClient } = useClientForm({ initialName });
  return (
    <FormSheet
      title="New client"
      form={form}
      submitLabel="Save client"
      onSubmit={async (values) => {
        await saveClient(values);
        onSelect(editor.recordId);
      }}
      onClose={onClose}
    >
      <ClientFields control={form.control} />
    </FormSheet>
  );
}

/** Picks or creates a client without leaving the form beneath it. */
export function ClientPicker({ onSelect, onClose }: ClientPickerProps) {
  const { clients, hasClients, query, setQuery } = useClientSearch();
  const newClientSheet = useDisclosure();

  if (newClientSheet.isOpen) {
    return <NewClientSheet initialName={query.trim()} onSelect={onSelect} onClose={onClose} />;
  }
  return (
    <ListSheet
      title="Choose a client"
      onClose={onClose}
      header={
        <>
          <SearchField placeholder="Search clients" value={query} onChangeText={setQuery} />
          <Button
            label="New client"
            icon="person-add-outline"
            variant="secondary"
            onPress={newClientSheet.open}
          />
        </>
      }
      items={clients}
      getKey={(client) => client.id}
      renderItem={(client) => (
        <ClientRow
          client={client}
          onPress={() => {
            onSelect(client.id);
            onClose();
          }}
        />
      )}
      emptyView={
        <Text color="secondary" className="py-8 text-center">
          {hasClients
            ? 'No client matches. Add them as a new client.'
            : 'Add your first client to book an event for them.'}
        </Text>
      }
    />
  );
}
