import { sql } from 'drizzle-orm';
import { check, customType, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { clients } from '../clients/clients.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

/** A wall-clock date and time without a time zone, read as `YYYY-MM-DDTHH:mm`. */
const localDateTimeColumn = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(0)',
  fromDriver: (dateTime) => dateTime.replace(' ', 'T').slice(0, 'YYYY-MM-DDTHH:mm'.length),
});

export const appointmentKindEnum = pgEnum('appointment_kind', ['prospecting', 'other']);

export const appointments = pgTable(
  'appointments',
  {
    ...createSyncedColumns(),
    kind: appointmentKindEnum().notNull(),
    title: text().notNull(),
    clientId: uuid().references(() => clients.id, { onDelete: 'set null' }),
    contactName: text(),
    start: localDateTimeColumn().notNull(),
    end: localDateTimeColumn().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    index().on(table.orgId, table.start),
    index().on(table.clientId),
    check('appointments_end_after_start', sql`${table.end} > ${table.start}`),
  ],
);
