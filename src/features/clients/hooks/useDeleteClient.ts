import { selectEventsByClientId } from '@/domain/event-selectors';
import { useConfirm } from '@/hooks/useConfirm';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ClientRecord } from '@/services/api/generated';
import { draftDelete } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

export function useDeleteClient(): (client: ClientRecord) => Promise<void> {
  const { dialogs } = useServices();
  const { store } = useWorkspace();
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();

  return async (client) => {
    const eventCount = selectEventsByClientId(store.getState()).get(client.id)?.length ?? 0;
    if (eventCount > 0) {
      await dialogs.show({
        title: `${client.name} has ${formatCount(eventCount, 'event')}`,
        message:
          'A client with events stays in Cuebook. Delete the events or give them another client first.',
        actions: [],
        cancelLabel: 'OK',
      });
      return;
    }

    const isConfirmed = await confirmAction({
      title: `Delete ${client.name}?`,
      message: 'Their details and notes are deleted for your whole team.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveMutations([draftDelete('client', client.id)]))) {
      navigateBack();
      showToast('Client deleted');
    }
  };
}
