import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createSyncedColumns } from '../revisions/synced-columns.js';
import { users } from '../users/users.table.js';

export const dashboardLayouts = pgTable(
  'dashboard_layouts',
  {
    ...createSyncedColumns(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    /** Card keys in display order. */
    cards: text().array().notNull(),
  },
  (table) => [index().on(table.orgId)],
);
