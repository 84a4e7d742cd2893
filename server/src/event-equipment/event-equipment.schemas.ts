import { z } from 'zod';
import {
  idSchema,
  moneySchema,
  nameSchema,
  quantitySchema,
  shortTextSchema,
} from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';
import { packingStageEnum } from './event-equipment.table.js';

const optionalIdSchema = idSchema.nullable().default(null);

export const assignmentValuesSchema = z.strictObject({
  eventId: idSchema,
  itemId: optionalIdSchema,
  packId: optionalIdSchema,
  quantity: quantitySchema.default(1),
});

export type AssignmentValues = z.output<typeof assignmentValuesSchema>;

export const assignmentRecordSchema = assignmentValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'AssignmentRecord' });

export const subRentalValuesSchema = z.strictObject({
  eventId: idSchema,
  itemId: optionalIdSchema,
  supplier: shortTextSchema.default(''),
  description: nameSchema,
  quantity: quantitySchema.default(1),
  supplierCost: moneySchema.default('0.00'),
  clientPrice: moneySchema.default('0.00'),
});

export type SubRentalValues = z.output<typeof subRentalValuesSchema>;

export const subRentalRecordSchema = subRentalValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'SubRentalRecord' });

export const packingCheckValuesSchema = z.strictObject({
  eventId: idSchema,
  itemId: optionalIdSchema,
  subRentalId: optionalIdSchema,
  stage: z.enum(packingStageEnum.enumValues, 'Choose loaded or returned.'),
  // Packs multiply their items, so a line can exceed the maximum of `quantitySchema`.
  quantity: z.int32('Enter a whole number.').min(1, 'Enter 1 or more.').nullable().default(null),
});

export type PackingCheckValues = z.output<typeof packingCheckValuesSchema>;

export const packingCheckRecordSchema = packingCheckValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'PackingCheckRecord' });
