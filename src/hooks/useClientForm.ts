import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { clientFormSchema, createClientFormInput, NEW_CLIENT_VALUES } from '@/domain/client-form';
import { useRecordEditor } from './useRecordEditor';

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
  return { editor, form };
}
