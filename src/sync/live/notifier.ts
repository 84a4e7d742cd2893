import type { ApiClient } from '@/services/api/api-client';
import { getMissedNotification, registerDevice, type PushPayload } from '@/services/api/generated';
import type { Notifications } from '@/services/device/notifications';
import { RetryingTask } from '../retrying-task';
import type { ScopedStorage } from '../scoped-storage';

const DEVICE_TOKEN_KEY = 'device-token-v1';
const NOTIFIED_SEQUENCE_KEY = 'notified-sequence-v1';

export interface NotifierServices {
  generateId: () => string;
  notifications: Notifications;
}

interface NotifierDependencies {
  services: NotifierServices;
  client: ApiClient;
  storage: ScopedStorage;
  signal: AbortSignal;
}

/** Shows the socket's and the background task's notifications, each once. */
export class Notifier {
  private readonly registrationTask: RetryingTask;
  private isRegistered = false;

  constructor(private readonly dependencies: NotifierDependencies) {
    this.registrationTask = new RetryingTask(() => this.runRegistration(), dependencies.signal);
  }

  /** Registers the device token if notifications are allowed. Never rejects: a failure is retried. */
  registerDevice(): Promise<void> {
    return this.registrationTask.requestRun();
  }

  async showNotification(payload: PushPayload): Promise<void> {
    const { services, storage } = this.dependencies;
    const notifiedSequence = await this.readNotifiedSequence();
    // A lower sequence is not a repeat: two instances can deliver their payloads out of order.
    if (payload.sequence === notifiedSequence || !(await this.isAllowed())) return;
    const latestSequence = Math.max(payload.sequence, notifiedSequence);
    await storage.write([[NOTIFIED_SEQUENCE_KEY, String(latestSequence)]]);
    await services.notifications.show(payload);
  }

  /** Shows one notification for the unread entries that no earlier one covered. */
  async showMissedNotification(): Promise<void> {
    if (!(await this.isAllowed())) return;
    const { data } = await getMissedNotification({
      client: this.dependencies.client,
      query: { afterSequence: await this.readNotifiedSequence() },
    });
    if (data.payload) await this.showNotification(data.payload);
  }

  private async runRegistration(): Promise<void> {
    if (this.isRegistered || !(await this.isAllowed())) return;
    const { client, services, storage } = this.dependencies;
    const token = (await storage.readValue(DEVICE_TOKEN_KEY)) ?? services.generateId();
    await storage.write([[DEVICE_TOKEN_KEY, token]]);
    await registerDevice({ client, body: { token, platform: services.notifications.platform } });
    this.isRegistered = true;
  }

  private async isAllowed(): Promise<boolean> {
    return (await this.dependencies.services.notifications.getPermission()) === 'granted';
  }

  private async readNotifiedSequence(): Promise<number> {
    return Number((await this.dependencies.storage.readValue(NOTIFIED_SEQUENCE_KEY)) ?? 0);
  }
}
