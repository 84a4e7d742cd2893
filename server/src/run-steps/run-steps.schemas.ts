import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, timeOfDaySchema } from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';

// These two limits keep an event's steps within one 2 MB cache shard on the device.
export const MAX_RUN_STEPS_PER_EVENT = 200;
const MAX_STEP_NOTE_LENGTH = 2_000;

export const runStepValuesSchema = z.strictObject({
  eventId: idSchema,
  position: z.int32().min(0).default(0),
  time: timeOfDaySchema.nullable().default(null),
  label: nameSchema,
  note: createTextSchema(MAX_STEP_NOTE_LENGTH).default(''),
});

export type RunStepValues = z.output<typeof runStepValuesSchema>;

export const runStepRecordSchema = runStepValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'RunStepRecord' });
