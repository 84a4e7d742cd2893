import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  notesSchema,
  quantitySchema,
  shortTextSchema,
} from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';

export const equipmentItemValuesSchema = z.strictObject({
  name: nameSchema,
  category: shortTextSchema.default(''),
  quantityOwned: quantitySchema.default(1),
  serial: shortTextSchema.nullable().default(null),
  notes: notesSchema.default(''),
});

export type EquipmentItemValues = z.output<typeof equipmentItemValuesSchema>;

export const equipmentItemRecordSchema = equipmentItemValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'EquipmentItemRecord' });

export const packValuesSchema = z.strictObject({ name: nameSchema });

export type PackValues = z.output<typeof packValuesSchema>;

export const packRecordSchema = packValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'PackRecord' });

export const packItemValuesSchema = z.strictObject({
  packId: idSchema,
  itemId: idSchema,
  quantity: quantitySchema.default(1),
});

export type PackItemValues = z.output<typeof packItemValuesSchema>;

export const packItemRecordSchema = packItemValuesSchema
  .extend(syncedFieldSchemas)
  .meta({ id: 'PackItemRecord' });
