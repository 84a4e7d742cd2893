import { router } from 'expo-router';
import { useEffect } from 'react';
import { getRecordHref } from '@/domain/record-links';
import { selectIsTeam } from '@/domain/staffing';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { PushPayload } from '@/services/api/generated';
import type { Workspace } from '@/sync/workspace';

const FEED_HREF = '/notifications';

/** Falls back to the feed for a record that is deleted or cannot be pulled. */
async function resolveHref(workspace: Workspace, { record }: PushPayload): Promise<string> {
  if (!record) return FEED_HREF;
  const findHref = () => getRecordHref(workspace.store.getState(), record);
  // The background task notifies without pulling, so a new record may not be on the phone yet.
  if (!findHref()) await workspace.sync();
  return findHref() ?? FEED_HREF;
}

/** Asks for permission once the user has a colleague, and opens what a tapped notification is about. */
export function PushNotificationHandler() {
  const { notifications } = useServices();
  const workspace = useWorkspace();
  const isTeam = useAppSelector(selectIsTeam);
  const { canAsk, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (isTeam && canAsk) void requestPermission();
  }, [isTeam, canAsk, requestPermission]);

  useEffect(() => {
    async function openNotification(payload: PushPayload) {
      const href = await resolveHref(workspace, payload);
      if (!workspace.signal.aborted) router.push(href);
    }
    return notifications.subscribeToTaps((payload) => void openNotification(payload));
  }, [notifications, workspace]);

  return null;
}
