import type { DeviceToken } from '../src/notifications/device-tokens.table.js';
import type { PushPayload } from '../src/notifications/notifications.schemas.js';
import type { PushGateway } from '../src/notifications/push-gateway.js';

/** Records each call in memory, and delivers nothing. */
export class RecordingPushGateway implements PushGateway {
  readonly registeredTokens: DeviceToken[] = [];
  readonly sends: { userIds: string[]; payload: PushPayload }[] = [];

  register(token: DeviceToken): Promise<void> {
    this.registeredTokens.push(token);
    return Promise.resolve();
  }

  send(userIds: string[], payload: PushPayload): Promise<void> {
    this.sends.push({ userIds, payload });
    return Promise.resolve();
  }
}
