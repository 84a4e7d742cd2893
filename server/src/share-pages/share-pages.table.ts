import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { eventIdColumn } from '../events/events.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const sharePages = pgTable(
  'share_pages',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    token: text().notNull().unique(),
    pinHash: text().notNull(),
    active: boolean().notNull().default(true),
    /** Wrong PINs since the last correct PIN, lock or regeneration. */
    failedAttempts: integer().notNull().default(0),
    lockedUntil: timestampColumn(),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.orgId),
    index().on(table.eventId),
    uniqueIndex('share_pages_one_active_per_event')
      .on(table.eventId)
      .where(sql`${table.active}`),
  ],
);

export type SharePage = typeof sharePages.$inferSelect;

/** One row for each browser in which the correct PIN was entered. */
export const shareAccessTokens = pgTable(
  'share_access_tokens',
  {
    tokenHash: text().primaryKey(),
    sharePageId: uuid()
      .notNull()
      .references(() => sharePages.id, { onDelete: 'cascade' }),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.sharePageId)],
);
