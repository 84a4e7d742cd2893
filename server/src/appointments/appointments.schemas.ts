import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
} from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';
import { appointmentKindEnum } from './appointments.table.js';

const MAX_LOCATION_LENGTH = 500;
const DATE_TIME_MESSAGE = 'Enter a date and time that exist.';

const localDateTimeSchema = z
  .string(DATE_TIME_MESSAGE)
  .regex(/^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d$/, { error: DATE_TIME_MESSAGE, abort: true })
  .refine((dateTime) => dateSchema.safeParse(dateTime.split('T')[0]).success, DATE_TIME_MESSAGE);

export const appointmentValuesSchema = z.strictObject({
  kind: z.enum(appointmentKindEnum.enumValues, 'Choose a type.').default('prospecting'),
  title: nameSchema,
  clientId: idSchema.nullable().default(null),
  contactName: shortTextSchema.nullable().default(null),
  start: localDateTimeSchema,
  end: localDateTimeSchema,
  location: createTextSchema(MAX_LOCATION_LENGTH).default(''),
  notes: notesSchema.default(''),
});

export type AppointmentValues = z.output<typeof appointmentValuesSchema>;

export const appointmentRecordSchema = appointmentValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'AppointmentRecord' });
