import { useCallback, useEffect } from 'react';
import { getProfile } from '@/services/api/generated';
import { useSessionManager, useSignedInSession } from './useSession';

/**
 * Reloads the signed-in user on mount, because another phone may have changed the profile or
 * joined an organisation. Returns the function that reloads it again.
 */
export function useUserRefresh(): () => Promise<void> {
  const sessionManager = useSessionManager();
  const { client } = useSignedInSession();

  const refreshUser = useCallback(async () => {
    const { data: user } = await getProfile({ client });
    await sessionManager.updateUser(user);
  }, [client, sessionManager]);

  useEffect(() => {
    // Offline, the stored user stays.
    refreshUser().catch(() => undefined);
  }, [refreshUser]);

  return refreshUser;
}
