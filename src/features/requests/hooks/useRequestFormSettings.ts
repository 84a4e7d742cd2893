import { useState } from 'react';
import { useConfirm } from '@/hooks/useConfirm';
import { useSignedInSession } from '@/hooks/useSession';
import { useWorkspace } from '@/hooks/useWorkspace';
import { replaceRequestFormLink, updateRequestForm } from '@/services/api/generated';

const REPLACE_LINK_CONFIRMATION = {
  title: 'Replace the link?',
  message: 'The current link stops working. Put the new one wherever you published it.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

/** These changes need the server, which generates the link. A pull then brings the result. */
export function useRequestFormSettings() {
  const { client } = useSignedInSession();
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; retry: () => void }>();

  async function saveChange(sendRequest: () => Promise<unknown>) {
    setIsSaving(true);
    setFailure(undefined);
    try {
      await sendRequest();
      await workspace.sync();
    } catch (error) {
      setFailure({ error, retry: () => void saveChange(sendRequest) });
    }
    setIsSaving(false);
  }

  function setActive(active: boolean) {
    void saveChange(() => updateRequestForm({ client, body: { active } }));
  }

  async function replaceLink() {
    if (await confirmAction(REPLACE_LINK_CONFIRMATION)) {
      await saveChange(() => replaceRequestFormLink({ client }));
    }
  }

  return { isSaving, failure, setActive, replaceLink };
}
