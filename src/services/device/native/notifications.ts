import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { zPushPayload } from '../../api/generated/zod.gen';
import type { Notifications } from '../notifications';

const CHANNEL_ID = 'activity';

/** Android shows neither its prompt nor a notification without a channel. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Team activity',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export function createNativeNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',

    async getPermission() {
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createChannel();
      await ExpoNotifications.requestPermissionsAsync();
    },

    async show(payload) {
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: `activity-${payload.sequence}`,
        content: { title: payload.title, body: payload.body, data: payload, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),

    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null) {
        const payload = zPushPayload.safeParse(response?.notification.request.content.data).data;
        if (!payload) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(payload);
      }
      reportTap(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
