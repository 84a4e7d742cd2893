import { useState } from 'react';
import { useConfirm } from '@/hooks/useConfirm';
import { useEventChildren } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useWorkspace';
import {
  createSharePage,
  regenerateSharePin,
  revokeSharePage,
  type ShareCredentials,
} from '@/services/api/generated';
import { showToast } from '@/utils/toast';

type ShareAction = 'create' | 'regenerate' | 'revoke';

/** The event's active page. A reply shows at once, before the next pull brings its record. */
export function useSharePage(eventId: string) {
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const pages = useEventChildren('sharePage', eventId);
  /** Only a hash of the PIN is stored, so it is known for as long as this state lives. */
  const [credentials, setCredentials] = useState<ShareCredentials>();
  const [revokedUrl, setRevokedUrl] = useState<string>();
  const [runningAction, setRunningAction] = useState<ShareAction>();
  const [failure, setFailure] = useState<{ action: ShareAction; error: unknown }>();

  const activePage = pages.find((page) => page.active && page.url !== revokedUrl);
  const isAwaitingPull = !pages.some((page) => page.url === credentials?.url);
  const url = activePage?.url ?? (isAwaitingPull ? credentials?.url : undefined);

  const options = { client: workspace.client, path: { eventId } };
  const requests: Record<ShareAction, () => Promise<void>> = {
    async create() {
      // The event, and the latest choice of shared files, may still be in the outbox.
      if (workspace.store.getState().outbox.length > 0) await workspace.sync();
      setCredentials((await createSharePage(options)).data);
    },
    async regenerate() {
      setCredentials((await regenerateSharePin(options)).data);
    },
    async revoke() {
      await revokeSharePage(options);
      setRevokedUrl(url);
      setCredentials(undefined);
      showToast('Share page revoked');
    },
  };

  async function runAction(action: ShareAction) {
    setRunningAction(action);
    setFailure(undefined);
    await requests[action]().catch((error: unknown) => setFailure({ action, error }));
    setRunningAction(undefined);
    void workspace.sync();
  }

  async function regeneratePin() {
    const isConfirmed = await confirmAction({
      title: 'Regenerate the PIN?',
      message:
        'The old PIN stops working, and your client needs the new one. The link stays the same.',
      confirmLabel: 'Regenerate',
    });
    if (isConfirmed) await runAction('regenerate');
  }

  async function revokePage() {
    const isConfirmed = await confirmAction({
      title: 'Revoke the share page?',
      message: 'The link stops working for everyone. A new page gets a new link.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await runAction('revoke');
  }

  return {
    url,
    pin: credentials?.url === url ? credentials?.pin : undefined,
    lockedUntil: activePage?.lockedUntil ?? null,
    runningAction,
    error: failure?.error,
    retryAction: () => void (failure && runAction(failure.action)),
    createPage: () => void runAction('create'),
    regeneratePin: () => void regeneratePin(),
    revokePage: () => void revokePage(),
  };
}
