import type { LiveMessage, PushPayload } from '@/services/api/generated';
import type { LiveSocket, LiveSocketRequest } from '@/services/device/live-socket';
import type { NotificationPermission, Notifications } from '@/services/device/notifications';

/** A test plays the server with `sendMessage` and `dropConnections`. */
export class FakeLiveSocket implements LiveSocket {
  readonly connections = new Set<LiveSocketRequest>();

  connect(request: LiveSocketRequest): () => void {
    this.connections.add(request);
    return () => this.connections.delete(request);
  }

  sendMessage(message: LiveMessage): void {
    for (const { onMessage } of this.connections) onMessage(message);
  }

  dropConnections(code = 1006): void {
    for (const { onClose } of this.connections) onClose(code);
    this.connections.clear();
  }
}

export class FakeNotifications implements Notifications {
  readonly platform = 'ios';
  readonly shownPayloads: PushPayload[] = [];
  permission: NotificationPermission = 'granted';
  private readonly tapListeners = new Set<(payload: PushPayload) => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = 'granted';
  }

  async show(payload: PushPayload): Promise<void> {
    this.shownPayloads.push(payload);
  }

  async dismissAll(): Promise<void> {
    this.shownPayloads.length = 0;
  }

  subscribeToTaps(listener: (payload: PushPayload) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapNotification(payload: PushPayload): void {
    for (const listener of this.tapListeners) listener(payload);
  }
}
