import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';

/** Which categories of colleagues' changes are pushed to the user. */
export type NotificationPreferences = Record<'events' | 'clients' | 'requests' | 'files', boolean>;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Stored trimmed and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  notificationPreferences: jsonb()
    .$type<NotificationPreferences>()
    .notNull()
    .default({ events: true, clients: true, requests: true, files: true }),
  createdAt: timestampColumn().notNull().defaultNow(),
});
