import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const equipmentItems = pgTable(
  'equipment_items',
  {
    ...createSyncedColumns(),
    name: text().notNull(),
    category: text().notNull(),
    quantityOwned: integer().notNull(),
    serial: text(),
    notes: text().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

export const packs = pgTable(
  'packs',
  { ...createSyncedColumns(), name: text().notNull() },
  (table) => [index().on(table.orgId)],
);

/** Not unique per pack and item: two devices may add the same item offline. Quantities add up. */
export const packItems = pgTable(
  'pack_items',
  {
    ...createSyncedColumns(),
    packId: uuid()
      .notNull()
      .references(() => packs.id, { onDelete: 'cascade' }),
    itemId: uuid()
      .notNull()
      .references(() => equipmentItems.id, { onDelete: 'cascade' }),
    quantity: integer().notNull(),
  },
  (table) => [index().on(table.orgId), index().on(table.packId), index().on(table.itemId)],
);
