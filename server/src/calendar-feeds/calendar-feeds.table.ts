import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { memberships } from '../memberships/memberships.table.js';

export const calendarFeeds = pgTable('calendar_feeds', {
  /** Cascades, so the feed ends with the membership and stays ended if the user joins again. */
  userId: uuid()
    .primaryKey()
    .references(() => memberships.userId, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique(),
  createdAt: timestampColumn().notNull().defaultNow(),
});
