import type { DeviceToken } from './device-tokens.table.js';
import type { PushPayload } from './notifications.schemas.js';

/** Delivers notifications to devices. The class is also the injection token. */
export abstract class PushGateway {
  abstract register(token: DeviceToken): Promise<void>;
  abstract send(userIds: string[], payload: PushPayload): Promise<void>;
}
