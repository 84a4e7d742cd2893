import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';

export const requestFormRecordSchema = z
  .object({ id: idSchema, orgId: idSchema, url: z.string(), active: z.boolean() })
  .meta({ id: 'RequestFormRecord' });

export type RequestFormRecord = z.output<typeof requestFormRecordSchema>;

export const requestFormSettingsSchema = z
  .object({ active: z.boolean('Choose on or off.') })
  .meta({ id: 'RequestFormSettings' });

export type RequestFormSettings = z.output<typeof requestFormSettingsSchema>;
