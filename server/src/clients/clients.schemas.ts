import { z } from 'zod';
import { emailSchema, nameSchema, notesSchema, shortTextSchema } from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';

export const clientValuesSchema = z.strictObject({
  name: nameSchema,
  company: shortTextSchema.nullable().default(null),
  phone: shortTextSchema.nullable().default(null),
  email: emailSchema.nullable().default(null),
  notes: notesSchema.default(''),
});

export type ClientValues = z.output<typeof clientValuesSchema>;

export const clientRecordSchema = clientValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'ClientRecord' });
