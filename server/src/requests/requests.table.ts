import { sql } from 'drizzle-orm';
import {
  customType,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
// oxlint-disable-next-line import/no-cycle -- The foreign keys are mutual; Drizzle resolves them lazily.
import { events } from '../events/events.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

/** A timestamp that devices write, so it is read in their format: ISO 8601 in UTC. */
const isoTimestampColumn = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (timestamp) => new Date(timestamp).toISOString(),
});

export const requestStatusEnum = pgEnum('request_status', [
  'new',
  'in_progress',
  'converted',
  'declined',
]);

export const requests = pgTable(
  'requests',
  {
    ...createSyncedColumns(),
    contactName: text().notNull(),
    phone: text(),
    email: text(),
    wishedDate: date(),
    eventType: text().notNull(),
    message: text().notNull(),
    status: requestStatusEnum().notNull(),
    eventId: uuid().references((): AnyPgColumn => events.id, { onDelete: 'set null' }),
    receivedAt: isoTimestampColumn()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.orgId), index().on(table.eventId)],
);
