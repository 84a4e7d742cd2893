import type { DeviceRegistration, PushPayload } from '../api/generated';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  platform: DeviceRegistration['platform'];
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
  /** Replaces a notification with the same `sequence`. */
  show(payload: PushPayload): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (payload: PushPayload) => void): () => void;
}
