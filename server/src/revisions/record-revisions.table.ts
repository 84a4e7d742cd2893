import {
  bigserial,
  boolean,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisationIdColumn } from '../organisations/organisations.table.js';
import type { EntityType } from './entity-type.js';

export interface Edit {
  /** ISO 8601 in UTC, on the server's clock. */
  editedAt: string;
  userId: string | null;
}

export const recordRevisions = pgTable(
  'record_revisions',
  {
    entityId: uuid().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    orgId: organisationIdColumn(),
    /** Drawn from one sequence under the organisation's row lock, so it commits in order. */
    revision: bigserial({ mode: 'number' }).notNull(),
    deleted: boolean().notNull().default(false),
    /** Set on a record that only one user may read and write. */
    ownerUserId: uuid(),
    creation: jsonb().$type<Edit>().notNull(),
    /** The last edit of each field that changed after the creation. */
    fieldEdits: jsonb().$type<Record<string, Edit>>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.entityId, table.entityType] }),
    uniqueIndex().on(table.orgId, table.revision),
  ],
);

export type RecordRevision = Omit<typeof recordRevisions.$inferSelect, 'entityType' | 'revision'>;
