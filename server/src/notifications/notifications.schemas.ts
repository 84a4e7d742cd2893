import { z } from 'zod';
import { idSchema, nameSchema } from '../http/field-schemas.js';
import { ENTITY_TYPES } from '../revisions/entity-type.js';
import { platformEnum } from './device-tokens.table.js';

export const pushPayloadSchema = z
  .object({
    sequence: z.int().describe('The sequence of the newest Activity entry that it covers.'),
    title: z.string(),
    body: z.string(),
    record: z
      .object({ entityType: z.enum(ENTITY_TYPES), entityId: idSchema })
      .nullable()
      .describe('What a tap opens. Null if the entries concern several records.'),
  })
  .meta({ id: 'PushPayload' });

export type PushPayload = z.output<typeof pushPayloadSchema>;

export const deviceRegistrationSchema = z
  .object({ token: nameSchema, platform: z.enum(platformEnum.enumValues) })
  .meta({ id: 'DeviceRegistration' });

export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

export const missedNotificationQuerySchema = z.object({
  afterSequence: z.coerce.number().int().min(0).default(0),
});

export type MissedNotificationQuery = z.output<typeof missedNotificationQuerySchema>;

export const missedNotificationSchema = z
  .object({ payload: pushPayloadSchema.nullable() })
  .meta({ id: 'MissedNotification' });
