import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { clients } from '../clients/clients.table.js';
import { moneyColumn, timeOfDayColumn } from '../database/columns.js';
// oxlint-disable-next-line import/no-cycle -- The foreign keys are mutual; Drizzle resolves them lazily.
import { requests } from '../requests/requests.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const eventStatusEnum = pgEnum('event_status', [
  'inquiry',
  'quoted',
  'confirmed',
  'completed',
  'cancelled',
]);

export const events = pgTable(
  'events',
  {
    ...createSyncedColumns(),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    requestId: uuid().references(() => requests.id, { onDelete: 'set null' }),
    title: text().notNull(),
    venueName: text().notNull(),
    venueAddress: text().notNull(),
    venueLat: doublePrecision(),
    venueLng: doublePrecision(),
    date: date().notNull(),
    startTime: timeOfDayColumn(),
    endTime: timeOfDayColumn(),
    status: eventStatusEnum().notNull(),
    fee: moneyColumn().notNull(),
    depositAmount: moneyColumn().notNull(),
    depositPaid: boolean().notNull(),
    balanceReceivedAmount: moneyColumn().notNull(),
    /** Can hold a former member, whom devices ignore. */
    assignedUserIds: uuid().array().notNull(),
    internalNotes: text().notNull(),
    musicNote: text().notNull(),
    /** No foreign key: the event is unchanged when its author deletes their account. */
    createdBy: uuid().notNull(),
  },
  (table) => [
    index().on(table.orgId, table.date),
    index().on(table.clientId),
    index().on(table.requestId),
    check('events_deposit_within_fee', sql`${table.depositAmount} between 0 and ${table.fee}`),
  ],
);

/** The `eventId` column of a record that is deleted with its event. */
export const eventIdColumn = () =>
  uuid()
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });
