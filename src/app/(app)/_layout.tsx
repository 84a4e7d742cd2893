import { ContactsSyncProvider } from '@/components/providers/ContactsSyncProvider';
import { WorkspaceProvider } from '@/components/providers/WorkspaceProvider';
import { AppLock } from '@/features/app-lock';
import { PushNotificationHandler } from '@/features/push';
import { AppStack } from '@/layouts/AppStack';

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function WorkspaceLayout() {
  return (
    <WorkspaceProvider>
      <ContactsSyncProvider>
        <AppLock>
          <AppStack />
        </AppLock>
      </ContactsSyncProvider>
      <PushNotificationHandler />
    </WorkspaceProvider>
  );
}
