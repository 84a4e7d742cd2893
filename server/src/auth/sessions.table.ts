import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { users } from '../users/users.table.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    /** The row outlives the membership so that the device learns why its token stopped working. */
    membershipEnded: boolean().notNull().default(false),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
