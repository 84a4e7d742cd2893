import { useCallback, useEffect, useState } from 'react';
import { showErrorToast } from '@/components/ui/error-toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useRecords } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useWorkspace';
import { createInvite, listInvites, revokeInvite, type Invite } from '@/services/api/generated';
import { formatInviteCode } from '../utils/organisation-forms';

/** Invites are not cached on the phone. `invites` is undefined until they have loaded. */
export function useInvites() {
  const { client } = useWorkspace();
  const confirmAction = useConfirm();
  const memberCount = useRecords('membership').length;
  const [invites, setInvites] = useState<Invite[]>();
  const [loadError, setLoadError] = useState<unknown>();
  const [isCreating, setIsCreating] = useState(false);

  const loadInvites = useCallback(() => {
    listInvites({ client }).then(({ data }) => {
      setInvites(data);
      setLoadError(undefined);
    }, setLoadError);
  }, [client]);

  // A new member has used one of the invites.
  useEffect(loadInvites, [loadInvites, memberCount]);

  function addInvite() {
    setIsCreating(true);
    createInvite({ client })
      .then(({ data }) => setInvites((current = []) => [data, ...current]))
      .catch(showErrorToast)
      .finally(() => setIsCreating(false));
  }

  async function confirmRevocation({ id, code }: Invite) {
    const isConfirmed = await confirmAction({
      title: `Revoke ${formatInviteCode(code)}?`,
      message: 'Nobody will be able to join with this code.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite({ client, path: { id } }).catch(showErrorToast);
    loadInvites();
  }

  return { invites, loadError, loadInvites, isCreating, addInvite, confirmRevocation };
}
