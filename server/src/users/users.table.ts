import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Stored trimmed and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: timestampColumn().notNull().defaultNow(),
});
