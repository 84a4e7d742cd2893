import { z } from 'zod';
import {
  dateSchema,
  emailSchema,
  idSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
  timestampSchema,
} from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';
import { requestStatusEnum } from './requests.table.js';

export const requestValuesSchema = z.strictObject({
  contactName: nameSchema,
  phone: shortTextSchema.nullable().default(null),
  email: emailSchema.nullable().default(null),
  wishedDate: dateSchema.nullable().default(null),
  eventType: shortTextSchema.default(''),
  message: notesSchema.default(''),
  status: z.enum(requestStatusEnum.enumValues, 'Choose a status.').default('new'),
  eventId: idSchema.nullable().default(null),
  /** Defaults to the time of the insert. A device sets it, because it may have been offline. */
  receivedAt: timestampSchema
    .refine((timestamp) => timestamp >= '1900', 'Enter a year from 1900.')
    .optional(),
});

export type RequestValues = z.output<typeof requestValuesSchema>;

export const requestRecordSchema = requestValuesSchema
  .extend({ ...syncedFieldSchemas, receivedAt: timestampSchema })
  .meta({ id: 'RequestRecord' });
