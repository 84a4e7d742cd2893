import { Injectable } from '@nestjs/common';
import { isOneOfIds } from '../database/conditions.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { publishSignal } from '../live/signals.js';
import { deviceTokens, type DeviceToken } from './device-tokens.table.js';
import type { PushPayload } from './notifications.schemas.js';
import type { PushGateway } from './push-gateway.js';

/** Sends to each registered device through whichever server instance holds its WebSocket. */
@Injectable()
export class WebSocketPushGateway implements PushGateway {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async register(token: DeviceToken): Promise<void> {
    await this.database
      .insert(deviceTokens)
      .values(token)
      .onConflictDoUpdate({ target: deviceTokens.sessionId, set: token });
  }

  async send(userIds: string[], payload: PushPayload): Promise<void> {
    const devices = await this.database
      .select({ sessionId: deviceTokens.sessionId })
      .from(deviceTokens)
      .where(isOneOfIds(deviceTokens.userId, userIds));
    for (const { sessionId } of devices) {
      await publishSignal(this.database, { type: 'notification', sessionId, payload });
    }
  }
}
