import { useCallback } from 'react';
import { getErrorMessage } from '@/services/error-message';
import type { MutationDraft } from '@/sync/mutation-drafts';
import { showToast } from '@/utils/toast';
import { useWorkspace } from './useWorkspace';

/** For edits outside a form. The function shows a failure as a toast and resolves with false. */
export function useSaveMutations(): (drafts: MutationDraft[]) => Promise<boolean> {
  const { outbox } = useWorkspace();
  return useCallback(
    async (drafts) => {
      try {
        await outbox.enqueueMutations(drafts);
        return true;
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
        return false;
      }
    },
    [outbox],
  );
}
