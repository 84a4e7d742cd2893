import type { EventStatus } from '@/domain/event-status';
import { useConfirm } from '@/hooks/useConfirm';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import type { EventRecord } from '@/services/api/generated';
import { draftUpdate } from '@/sync/mutation-drafts';
import { STATUS_CONFIRMATIONS } from '../constants/status-confirmations';

export function useEventActions(event: EventRecord) {
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  const deleteRecord = useDeleteRecord();

  async function changeStatus(status: EventStatus) {
    if (await confirmAction(STATUS_CONFIRMATIONS[status])) {
      await saveMutations([draftUpdate('event', event, { status })]);
    }
  }

  function deleteEvent() {
    return deleteRecord({
      entityType: 'event',
      recordId: event.id,
      title: `Delete ${event.title}?`,
      message:
        'Its running order, music, equipment list, files and share page are deleted too, for your whole team.',
      successMessage: 'Event deleted',
    });
  }

  return { changeStatus, deleteEvent };
}
