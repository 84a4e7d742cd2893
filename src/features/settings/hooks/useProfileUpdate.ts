import { useSessionManager } from '@/hooks/useSession';
import { useWorkspace } from '@/hooks/useWorkspace';
import { updateProfile, type ProfileUpdate } from '@/services/api/generated';

export function useProfileUpdate(): (update: ProfileUpdate) => Promise<void> {
  const sessionManager = useSessionManager();
  const workspace = useWorkspace();
  return async (update) => {
    const { data: user } = await updateProfile({ client: workspace.client, body: update });
    await sessionManager.updateUser(user);
    // The display name is also part of the user's membership record.
    void workspace.sync();
  };
}
