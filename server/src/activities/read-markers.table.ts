import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';
import { memberships } from '../memberships/memberships.table.js';

export const readMarkers = pgTable('activity_read_markers', {
  userId: uuid()
    .primaryKey()
    .references(() => memberships.userId, { onDelete: 'cascade' }),
  /** The member has read every entry up to and including this `sequence`. */
  lastReadSequence: bigint({ mode: 'number' }).notNull(),
});
