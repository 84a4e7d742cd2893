import { selectEventsByClientId } from '@/domain/event-selectors';
import { useContactsSync } from '@/hooks/useContactsSync';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ClientRecord } from '@/services/api/generated';
import type { DialogAction, DialogRequest } from '@/services/device/dialogs';
import { draftDelete } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

const DELETION_MESSAGE = 'Their details and notes are deleted for your whole team.';

function createRefusalDialog(client: ClientRecord, eventCount: number): DialogRequest {
  return {
    title: `${client.name} has ${formatCount(eventCount, 'event')}`,
    message:
      'A client with events stays in Cuebook. Delete the events or give them another client first.',
    actions: [],
    cancelLabel: 'OK',
  };
}

/** An action's `contactId` is the phone contact that it deletes too. */
function createDeletionDialog(
  client: ClientRecord,
  contactId: string | undefined,
): DialogRequest<DialogAction & { contactId?: string }> {
  const title = `Delete ${client.name}?`;
  if (!contactId)
    return {
      title,
      message: DELETION_MESSAGE,
      actions: [{ label: 'Delete', isDestructive: true }],
    };
  return {
    title,
    message: `${DELETION_MESSAGE} Remove them from this phone's contacts too?`,
    actions: [
      { label: 'Delete, keep contact', isDestructive: true },
      { label: 'Delete both', isDestructive: true, contactId },
    ],
  };
}

export function useDeleteClient(): (client: ClientRecord) => Promise<void> {
  const { dialogs } = useServices();
  const { store } = useWorkspace();
  const contactsSync = useContactsSync();
  const saveMutations = useSaveMutations();

  return async (client) => {
    const eventCount = selectEventsByClientId(store.getState()).get(client.id)?.length ?? 0;
    if (eventCount > 0) {
      await dialogs.show(createRefusalDialog(client, eventCount));
      return;
    }

    const action = await dialogs.show(
      createDeletionDialog(client, await contactsSync?.findContactId(client.id)),
    );
    if (!action) return;
    // Leaves first, or the screen would report the client as deleted while it animates away.
    navigateBack();
    if (!(await saveMutations([draftDelete('client', client.id)]))) return;
    showToast('Client deleted');
    if (action.contactId) {
      await contactsSync
        ?.deleteContact(action.contactId)
        .catch(() => showToast("The phone contact couldn't be removed.", 'error'));
    }
  };
}
