import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { users } from '../users/users.table.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /**
     * Null once the user's membership has ended. The row outlives the membership, and the account,
     * so that the device learns to delete the organisation's data.
     */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
