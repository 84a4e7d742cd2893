import type { EventStatus } from '@/domain/event-status';
import { useConfirm } from '@/hooks/useConfirm';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import type { EventRecord } from '@/services/api/generated';
import { draftDelete, draftUpdate } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { STATUS_CONFIRMATIONS } from '../constants/status-confirmations';

export function useEventActions(event: EventRecord) {
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();

  async function changeStatus(status: EventStatus) {
    if (await confirmAction(STATUS_CONFIRMATIONS[status])) {
      await saveMutations([draftUpdate('event', event, { status })]);
    }
  }

  async function deleteEvent() {
    const isConfirmed = await confirmAction({
      title: `Delete ${event.title}?`,
      message:
        'Its running order, music, equipment list, files and share page are deleted too, for your whole team.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveMutations([draftDelete('event', event.id)]))) {
      navigateBack();
      showToast('Event deleted');
    }
  }

  return { changeStatus, deleteEvent };
}
