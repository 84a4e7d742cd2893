import { z } from 'zod';
import { pushPayloadSchema } from '../notifications/notifications.schemas.js';

/** What the server sends over the WebSocket. It reads nothing from it. */
export const liveMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('pull') }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('notification'), payload: pushPayloadSchema }),
  ])
  .meta({ id: 'LiveMessage' });

export type LiveMessage = z.output<typeof liveMessageSchema>;
