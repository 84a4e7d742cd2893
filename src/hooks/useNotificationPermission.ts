import { useCallback, useEffect, useState } from 'react';
import type { NotificationPermission } from '@/services/device/notifications';
import { useServices } from './useServices';
import { useAppSelector, useWorkspace } from './useWorkspace';

export function useNotificationPermission() {
  const { appLifecycle, notifications } = useServices();
  const workspace = useWorkspace();
  const hasAsked = useAppSelector((state) => state.deviceSettings.hasAskedForNotifications);
  const [permission, setPermission] = useState<NotificationPermission>();

  // The permission changes in the system's prompt, or in its settings while the app is away.
  useEffect(() => {
    const readPermission = () => void notifications.getPermission().then(setPermission);
    readPermission();
    return appLifecycle.subscribe(readPermission);
  }, [appLifecycle, notifications, hasAsked]);

  const requestPermission = useCallback(async () => {
    await notifications.requestPermission();
    void workspace.notifier.registerDevice();
    await workspace.updateDeviceSettings({ hasAskedForNotifications: true });
  }, [notifications, workspace]);

  return {
    isMissing: permission !== undefined && permission !== 'granted',
    canAsk: permission === 'undetermined' && !hasAsked,
    requestPermission,
  };
}
