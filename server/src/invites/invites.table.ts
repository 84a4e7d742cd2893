import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { organisationIdColumn } from '../organisations/organisations.table.js';
import { users } from '../users/users.table.js';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: organisationIdColumn(),
    code: text().notNull().unique(),
    expiresAt: timestampColumn().notNull(),
    // Cascades, because a null would make the code valid again.
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.orgId)],
);
