import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { clientFormSchema, createClientFormInput, NEW_CLIENT_VALUES } from '@/domain/client-form';
import type { ValuesOf } from '@/services/api/records';
import { useContactsSync } from './useContactsSync';
import { useRecordEditor } from './useRecordEditor';
import { useWorkspace } from './useWorkspace';

interface ClientFormOptions {
  clientId?: string;
  initialName?: string;
  refusedMutationId?: string;
}

export function useClientForm({
  clientId,
  initialName = '',
  refusedMutationId,
}: ClientFormOptions) {
  const workspace = useWorkspace();
  const contactsSync = useContactsSync();
  const editor = useRecordEditor({
    entityType: 'client',
    recordId: clientId,
    defaultValues: { ...NEW_CLIENT_VALUES, name: initialName },
    refusedMutationId,
  });
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: createClientFormInput(editor.initialValues),
  });

  async function saveClient(values: ValuesOf<'client'>) {
    if (workspace.store.getState().deviceSettings.contactsOffer === 'waiting') {
      await workspace.updateDeviceSettings({ contactsOffer: 'shown' });
    }
    await editor.saveRecord(values);
    void contactsSync?.requestSync(editor.recordId);
  }

  return { editor, form, saveClient };
}
