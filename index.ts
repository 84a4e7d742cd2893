import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { scheduleBackgroundTask } from '@/services/device/native/background-task';
import { nativeServices } from '@/services/native-services';
import { checkForMissedNotification } from '@/sync/live/background-notifications';

void scheduleBackgroundTask('missed-notifications', () =>
  checkForMissedNotification(nativeServices),
);

registerRootComponent(createApp(nativeServices));
