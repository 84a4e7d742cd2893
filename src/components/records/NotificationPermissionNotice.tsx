import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';

/** Empty while the phone allows notifications. */
export function NotificationPermissionNotice() {
  const { links } = useServices();
  const { isMissing, canAsk, requestPermission } = useNotificationPermission();
  if (!isMissing) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off on this phone"
      message="You still see everything under the bell."
      action={
        canAsk
          ? { label: 'Turn on', onPress: () => void requestPermission() }
          : { label: 'Open settings', onPress: () => void links.openSettings() }
      }
    />
  );
}
