import { showErrorToast } from '@/components/ui/error-toast';
import { selectUploads } from '@/store/files-slice';
import { selectPendingEntries, selectRefusedEntries } from '@/store/sync-selectors';
import { formatCount } from '@/utils/text';
import { useConfirm, type Confirmation } from './useConfirm';
import { useSessionManager } from './useSession';
import { useWorkspace } from './useWorkspace';

function createConfirmation(unsentCount: number): Confirmation {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Your records are removed from this phone, and come back when you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsentCount, 'change')} not sent`,
    message: "If you sign out now, what hasn't been sent from this phone is lost.",
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that asks first, naming the number of changes that would be lost. */
export function useSignOut(): () => void {
  const sessionManager = useSessionManager();
  const { store } = useWorkspace();
  const confirmAction = useConfirm();

  async function signOut() {
    const state = store.getState();
    const unsentCount =
      selectPendingEntries(state).length +
      selectRefusedEntries(state).length +
      selectUploads(state).length;
    if (await confirmAction(createConfirmation(unsentCount))) await sessionManager.signOut();
  }

  return () => void signOut().catch(showErrorToast);
}
