import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../database/columns.js';
import { organisationIdColumn } from '../organisations/organisations.table.js';
import type { EntityType } from '../revisions/entity-type.js';

export const ACTIVITY_ACTIONS = ['create', 'update', 'delete', 'conflict', 'lock'] as const;

export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

/** Per field, the replaced and the new value. In a conflict, `from` is the value that lost. */
export type FieldChanges = Record<string, { from: unknown; to: unknown }>;

export const activities = pgTable(
  'activities',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders an organisation's entries by commit. */
    sequence: bigserial({ mode: 'number' }).notNull(),
    orgId: organisationIdColumn(),
    /** Null for a visitor of a public page. No foreign key: the entry outlives the account. */
    actorId: uuid(),
    /** Set on an entry that only one user sees. */
    recipientId: uuid(),
    action: text().$type<ActivityAction>().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: uuid().notNull(),
    /** The record's name at the time, which outlives the record. */
    entityLabel: text().notNull(),
    /** Above 1 on an entry that stands for a bulk create. `entityId` is then its last record. */
    recordCount: integer().notNull().default(1),
    changes: jsonb().$type<FieldChanges>().notNull().default({}),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.orgId, table.sequence)],
);

export type Activity = typeof activities.$inferSelect;

/** `actorId` defaults to the author of the transaction. */
export type NewActivity = Omit<
  typeof activities.$inferInsert,
  'id' | 'sequence' | 'orgId' | 'createdAt'
>;
