import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/sessions.table.js';
import { users } from '../users/users.table.js';

export const platformEnum = pgEnum('platform', ['android', 'ios']);

/** The devices that may show notifications. A registration ends with its session. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull(),
    platform: platformEnum().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type DeviceToken = typeof deviceTokens.$inferSelect;
