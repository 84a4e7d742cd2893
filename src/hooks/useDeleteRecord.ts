import type { EntityType } from '@/services/api/records';
import { draftDelete } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { useConfirm } from './useConfirm';
import { useSaveMutations } from './useSaveMutations';

interface RecordDeletion {
  entityType: EntityType;
  recordId: string;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  successMessage: string;
}

/** The function confirms, leaves the record's detail screen and deletes the record. */
export function useDeleteRecord(): (deletion: RecordDeletion) => Promise<void> {
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();

  return async ({ entityType, recordId, title, message, successMessage }) => {
    const confirmation = { title, message, confirmLabel: 'Delete', isDestructive: true };
    if (!(await confirmAction(confirmation))) return;
    // Leaves first, or the screen would report the record as deleted while it animates away.
    navigateBack();
    if (await saveMutations([draftDelete(entityType, recordId)])) showToast(successMessage);
  };
}
