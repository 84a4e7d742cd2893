import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timeOfDayColumn } from '../database/columns.js';
import { eventIdColumn } from '../events/events.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const runSteps = pgTable(
  'run_steps',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    /** Not unique: two offline devices can choose the same value. Order by `position`, then `id`. */
    position: integer().notNull(),
    time: timeOfDayColumn(),
    label: text().notNull(),
    note: text().notNull(),
  },
  (table) => [index().on(table.orgId), index().on(table.eventId)],
);
