import { createApiClient } from '@/services/api/api-client';
import type { SessionServices } from '../session-manager';
import { readStoredSession } from '../stored-session';
import { createWorkspaceStorage } from '../workspace';
import { Notifier } from './notifier';

/** The background task. It loads no records, and leaves a 401 to the next launch. */
export async function checkForMissedNotification(services: SessionServices): Promise<void> {
  const session = await readStoredSession(services.secureStore);
  if (!session?.user.orgId) return;

  const { signal } = new AbortController();
  const client = createApiClient(services.api, {
    token: session.token,
    signal,
    onUnauthenticated: () => undefined,
  });
  const identity = { userId: session.user.id, orgId: session.user.orgId };
  const storage = createWorkspaceStorage(services.keyValueStore, identity);
  await new Notifier({ services, client, storage, signal }).showMissedNotification();
}
