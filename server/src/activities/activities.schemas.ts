import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';
import { ENTITY_TYPES } from '../revisions/entity-type.js';
import { ACTIVITY_ACTIONS } from './activities.table.js';

/** Bounds the cost of counting; the app shows this value as "99+". */
export const MAX_UNREAD_COUNT = 100;

const descriptionPartSchema = z
  .object({
    text: z.string().describe('A date, time or amount is in British English format.'),
    format: z.enum(['amount', 'date', 'dayAndMonth', 'time']).optional(),
    value: z.string().optional().describe('With format: the API value, for the client to format.'),
  })
  .meta({ id: 'DescriptionPart' });

export type DescriptionPart = z.output<typeof descriptionPartSchema>;

const activityEntrySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    sequence: z.int().describe('Increases with each entry of an organisation.'),
    actorId: idSchema.nullable().describe('Null for a visitor of a public page.'),
    actorName: z.string(),
    action: z.enum(ACTIVITY_ACTIONS),
    description: z.string().describe('Follows actorName: "moved the date to 19 June".'),
    descriptionParts: z
      .array(descriptionPartSchema)
      .optional()
      .describe('The parts of description. Absent only from entries cached by version 1.0.'),
    entityType: z.enum(ENTITY_TYPES),
    entityId: idSchema,
    entityLabel: z.string(),
    changes: z
      .record(z.string(), z.object({ from: z.unknown(), to: z.unknown() }))
      .describe('Empty unless action is conflict: per field, the value that lost and that won.'),
    createdAt: timestampSchema,
    isUnread: z.boolean(),
  })
  .meta({ id: 'ActivityEntry' });

export type ActivityEntry = z.output<typeof activityEntrySchema>;

export const activityPageSchema = z
  .object({
    activities: z.array(activityEntrySchema).describe('Newest first.'),
    unreadCount: z.int().max(MAX_UNREAD_COUNT),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
  })
  .meta({ id: 'ActivityPage' });

export type ActivityPage = z.output<typeof activityPageSchema>;

export const activityQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Use the nextCursor of the previous page.')
    .describe('Lists the entries older than this sequence; nextCursor is that of the last entry.')
    .optional(),
});

export type ActivityQuery = z.output<typeof activityQuerySchema>;

export const readReceiptSchema = z
  .object({ sequence: z.int().min(0).describe('The newest entry that the user has seen.') })
  .meta({ id: 'ReadReceipt' });

export type ReadReceipt = z.output<typeof readReceiptSchema>;
