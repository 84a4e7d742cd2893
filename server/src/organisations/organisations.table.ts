import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  /** Part of every sync cursor. Replacing it makes all devices pull everything again. */
  epoch: uuid().notNull().defaultRandom(),
  createdAt: timestampColumn().notNull().defaultNow(),
});

export const organisationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => organisations.id, { onDelete: 'cascade' });
