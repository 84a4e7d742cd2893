import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn } from '../database/columns.js';
import { eventIdColumn } from '../events/events.table.js';
import { equipmentItems, packs } from '../inventory/inventory.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const assignments = pgTable(
  'assignments',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    itemId: uuid().references(() => equipmentItems.id, { onDelete: 'cascade' }),
    packId: uuid().references(() => packs.id, { onDelete: 'cascade' }),
    quantity: integer().notNull(),
  },
  (table) => [
    index().on(table.orgId),
    index().on(table.eventId),
    index().on(table.itemId),
    index().on(table.packId),
    check('assignments_one_target', sql`num_nonnulls(${table.itemId}, ${table.packId}) = 1`),
  ],
);

export const subRentals = pgTable(
  'sub_rentals',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    /** The owned item whose demand this sub-rental covers. */
    itemId: uuid().references(() => equipmentItems.id, { onDelete: 'set null' }),
    supplier: text().notNull(),
    description: text().notNull(),
    quantity: integer().notNull(),
    /** Per unit. */
    supplierCost: moneyColumn().notNull(),
    /** For all units; part of the event's fee. */
    clientPrice: moneyColumn().notNull(),
  },
  (table) => [index().on(table.orgId), index().on(table.eventId), index().on(table.itemId)],
);

export const packingStageEnum = pgEnum('packing_stage', ['loaded', 'returned']);

/** Not unique per line and stage: two devices may check the same line offline. */
export const packingChecks = pgTable(
  'packing_checks',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    itemId: uuid().references(() => equipmentItems.id, { onDelete: 'cascade' }),
    subRentalId: uuid().references(() => subRentals.id, { onDelete: 'cascade' }),
    stage: packingStageEnum().notNull(),
    /** The units on the line when it was checked. Null covers the whole line. */
    quantity: integer(),
  },
  (table) => [
    index().on(table.orgId),
    index().on(table.eventId),
    index().on(table.itemId),
    index().on(table.subRentalId),
    check(
      'packing_checks_one_target',
      sql`num_nonnulls(${table.itemId}, ${table.subRentalId}) = 1`,
    ),
  ],
);
