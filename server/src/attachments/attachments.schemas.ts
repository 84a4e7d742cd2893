import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../http/field-schemas.js';
import { syncedFieldSchemas } from '../revisions/synced-columns.js';
import { attachmentTypeEnum } from './attachments.table.js';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

const fileNameSchema = nameSchema.normalize('NFC');

const attachmentTypeSchema = z.enum(attachmentTypeEnum.enumValues, 'Choose a type.');

export const attachmentValuesSchema = z.strictObject({
  eventId: idSchema,
  fileName: fileNameSchema,
  type: attachmentTypeSchema,
  sharedWithClient: z.boolean(),
});

export type AttachmentValues = z.output<typeof attachmentValuesSchema>;

export const attachmentRecordSchema = attachmentValuesSchema
  .extend({
    ...syncedFieldSchemas,
    storageKey: z.string(),
    sizeBytes: z.int(),
    uploadedBy: idSchema,
    uploadedAt: timestampSchema,
  })
  .meta({ id: 'AttachmentRecord' });

export const uploadFieldsSchema = z.object({
  id: idSchema,
  fileName: fileNameSchema,
  type: attachmentTypeSchema.default('other'),
  sharedWithClient: z.enum(['true', 'false']).default('false'),
  // Declared for the OpenAPI file. multer takes this part out of the body before validation.
  file: z.string().meta({ format: 'binary' }).optional(),
});

export type UploadFields = z.output<typeof uploadFieldsSchema>;
