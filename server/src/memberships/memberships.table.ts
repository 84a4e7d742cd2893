import { index, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { organisationIdColumn } from '../organisations/organisations.table.js';
import { users } from '../users/users.table.js';

export const roleEnum = pgEnum('role', ['owner', 'member']);

export type Role = (typeof roleEnum.enumValues)[number];

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: organisationIdColumn(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    role: roleEnum().notNull(),
    joinedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.orgId)],
);

export type Membership = typeof memberships.$inferSelect;
