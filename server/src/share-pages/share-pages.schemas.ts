import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';

export const sharePageValuesSchema = z.strictObject({ eventId: idSchema });

export type SharePageValues = z.output<typeof sharePageValuesSchema>;

export const sharePageRecordSchema = sharePageValuesSchema
  .extend({
    ...syncedFieldSchemas,
    token: z.string(),
    url: z.string(),
    active: z.boolean(),
    lockedUntil: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SharePageRecord' });

export const shareCredentialsSchema = z
  .object({ url: z.string(), pin: z.string() })
  .meta({ id: 'ShareCredentials' });

export type ShareCredentials = z.output<typeof shareCredentialsSchema>;

/** Spaces are ignored, because a PIN is often copied as `123 456`. Anything else is a wrong PIN. */
export const pinFormSchema = z
  .object({
    pin: z
      .string()
      .max(100)
      .overwrite((pin) => pin.replace(/\s/g, '')),
  })
  .catch({ pin: '' });

export type PinForm = z.output<typeof pinFormSchema>;
