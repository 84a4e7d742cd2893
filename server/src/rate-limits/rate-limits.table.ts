import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';

export const rateLimits = pgTable('rate_limits', {
  /** A hash of the route and the client's address. */
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});
