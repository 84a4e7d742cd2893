import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { eventIdColumn } from '../events/events.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const attachmentTypeEnum = pgEnum('attachment_type', ['contract', 'rider', 'other']);

export const attachments = pgTable(
  'attachments',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    fileName: text().notNull(),
    type: attachmentTypeEnum().notNull(),
    /** The file's path inside the storage directory. */
    storageKey: text().notNull(),
    sizeBytes: integer().notNull(),
    sharedWithClient: boolean().notNull(),
    /** No foreign key: the file outlives its uploader's account. */
    uploadedBy: uuid().notNull(),
    uploadedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.orgId), index().on(table.eventId)],
);

export type Attachment = typeof attachments.$inferSelect;
