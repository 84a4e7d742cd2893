import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const clients = pgTable(
  'clients',
  {
    ...createSyncedColumns(),
    name: text().notNull(),
    company: text(),
    phone: text(),
    email: text(),
    notes: text().notNull(),
  },
  (table) => [index().on(table.orgId)],
);
