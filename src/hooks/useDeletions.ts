import {
  deleteAccount,
  deleteOrganisation,
  type PasswordConfirmation,
} from '@/services/api/generated';
import { showToast } from '@/utils/toast';
import { useSessionManager, useSignedInSession } from './useSession';

/** Both deletions revoke the token, so each ends by signing out and clearing the phone. */
export function useDeletions() {
  const sessionManager = useSessionManager();
  const { client } = useSignedInSession();

  return {
    async deleteOwnAccount(body: PasswordConfirmation) {
      await deleteAccount({ client, body });
      await sessionManager.signOut();
      showToast('Your account was deleted');
    },
    async deleteOwnOrganisation(body: PasswordConfirmation) {
      await deleteOrganisation({ client, body });
      await sessionManager.signOut();
      showToast('The organisation was deleted');
    },
  };
}
