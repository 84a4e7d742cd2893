import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  moneySchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
  timeOfDaySchema,
} from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';
import { eventStatusEnum } from './events.table.js';

const MAX_ADDRESS_LENGTH = 500;
const MAX_ASSIGNED_USER_COUNT = 100;

export const eventStatusSchema = z.enum(eventStatusEnum.enumValues, 'Choose a status.');

export type EventStatus = z.output<typeof eventStatusSchema>;

export const eventValuesSchema = z.strictObject({
  clientId: idSchema,
  requestId: idSchema.nullable().default(null),
  title: nameSchema,
  venueName: shortTextSchema.default(''),
  venueAddress: createTextSchema(MAX_ADDRESS_LENGTH).default(''),
  venueLat: z.number().min(-90).max(90).nullable().default(null),
  venueLng: z.number().min(-180).max(180).nullable().default(null),
  date: dateSchema,
  startTime: timeOfDaySchema.nullable().default(null),
  endTime: timeOfDaySchema.nullable().default(null),
  status: eventStatusSchema.default('inquiry'),
  fee: moneySchema.default('0.00'),
  depositAmount: moneySchema.default('0.00'),
  depositPaid: z.boolean().default(false),
  balanceReceivedAmount: moneySchema.default('0.00'),
  assignedUserIds: z
    .array(idSchema)
    .max(MAX_ASSIGNED_USER_COUNT)
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
  internalNotes: notesSchema.default(''),
  musicNote: notesSchema.default(''),
});

export type EventValues = z.output<typeof eventValuesSchema>;

export const eventRecordSchema = eventValuesSchema
  .extend({ ...syncedFieldSchemas, createdBy: idSchema })
  .meta({ id: 'EventRecord' });
