import { z } from 'zod';
import { clientValuesSchema } from '../clients/clients.schemas.js';
import { eventValuesSchema } from '../events/events.schemas.js';
import { idSchema } from '../http/field-schemas.js';
import { equipmentItemValuesSchema } from '../inventory/inventory.schemas.js';
import { musicEntryValuesSchema } from '../music-entries/music-entries.schemas.js';
import { DATE_ORDERS } from './cells/parse-date.js';

const columnMappingSchema = z
  .record(z.string(), z.string().nullable())
  .describe('The field of each column, by header. Null leaves the column out.');

export type ColumnMapping = z.output<typeof columnMappingSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Send a JSON object.');
    return z.NEVER;
  }
}

export const previewRequestSchema = z.object({
  entityType: z.enum(['client', 'event', 'equipmentItem', 'musicEntry'], 'Choose what to import.'),
  columnMapping: z
    .string()
    .describe('A JSON object, in the format of the response. Guessed if absent.')
    .transform(parseJson)
    .pipe(columnMappingSchema)
    .optional(),
  dateOrder: z.enum(DATE_ORDERS, 'Choose dayFirst or monthFirst.').optional(),
  sheetName: z.string().optional(),
});

export type PreviewRequest = z.output<typeof previewRequestSchema>;

/** For the OpenAPI file. `file` is optional there, because the app streams it outside the body. */
export const previewFormSchema = previewRequestSchema.extend({ file: z.file().optional() });

/** `list` is present only if the file names one. */
export const playlistEntrySchema = musicEntryValuesSchema
  .pick({ kind: true, title: true, artist: true, durationSec: true, list: true })
  .partial({ list: true });

function createRecordSchema<EntityType extends string, Values extends z.ZodType>(
  entityType: EntityType,
  values: Values,
) {
  return z.object({ row: z.int(), entityType: z.literal(entityType), entityId: idSchema, values });
}

const importRecordSchema = z
  .discriminatedUnion('entityType', [
    createRecordSchema('client', clientValuesSchema),
    createRecordSchema('event', eventValuesSchema),
    createRecordSchema('equipmentItem', equipmentItemValuesSchema),
    createRecordSchema('musicEntry', playlistEntrySchema),
  ])
  .meta({ id: 'ImportRecord' });

export type ImportRecord = z.output<typeof importRecordSchema>;

const clientUpdateSchema = z.object({
  entityId: idSchema,
  values: z
    .object({ company: z.string(), phone: z.string(), email: z.string(), notes: z.string() })
    .partial(),
});

export type ClientUpdate = z.output<typeof clientUpdateSchema>;

const validationErrorSchema = z
  .object({
    row: z.int(),
    column: z.string().nullable().describe('The header; null if the whole row is concerned.'),
    cause: z.string().describe('Shown to the user.'),
  })
  .meta({ id: 'ImportValidationError' });

export type ValidationError = z.output<typeof validationErrorSchema>;

export const importPreviewSchema = z
  .object({
    columnMapping: columnMappingSchema,
    records: z.array(importRecordSchema).describe('A new client precedes its first event.'),
    validationErrors: z.array(validationErrorSchema),
    clientUpdates: z.array(clientUpdateSchema).describe('Details that existing clients lack.'),
    duplicateCount: z.int().describe('Valid rows that exist already or repeat an earlier row.'),
    ambiguousDate: z.string().nullable().describe('A date whose reading depends on `dateOrder`.'),
    missingFields: z.array(z.string()).describe('What a required column, still unmapped, holds.'),
    columns: z.array(z.object({ header: z.string(), sample: z.string() })),
    fields: z.array(
      z.object({ name: z.string(), label: z.string(), acceptsSeveralColumns: z.boolean() }),
    ),
    sheetNames: z.array(z.string()),
    sheetName: z.string().nullable(),
  })
  .meta({ id: 'ImportPreview' });

export type ImportPreview = z.output<typeof importPreviewSchema>;
