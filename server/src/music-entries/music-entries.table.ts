import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { eventIdColumn } from '../events/events.table.js';
import { createSyncedColumns } from '../revisions/synced-columns.js';

export const musicListEnum = pgEnum('music_list', ['wanted', 'avoid']);

export const musicKindEnum = pgEnum('music_kind', ['track', 'artist']);

/**
 * Equal for texts that differ only in case, accents or spacing. It is hashed because a B-tree
 * entry cannot hold two names of the maximum length.
 */
export function createMatchKey(name: SQLWrapper | string | null): SQL {
  return sql`md5(lower(regexp_replace(normalize(coalesce(${name}, ''), NFKD), '[\\u0300-\\u036f\\s]', '', 'g')))`;
}

export const musicEntries = pgTable(
  'music_entries',
  {
    ...createSyncedColumns(),
    eventId: eventIdColumn(),
    list: musicListEnum().notNull(),
    kind: musicKindEnum().notNull(),
    /** Null exactly when `kind` is `artist`. */
    title: text(),
    /** Empty for a track that was entered by title alone. */
    artist: text().notNull(),
    catalogueId: text(),
    durationSec: integer(),
    played: boolean().notNull(),
  },
  (table) => [
    index().on(table.orgId),
    uniqueIndex('music_entries_identity').on(
      table.eventId,
      table.kind,
      createMatchKey(table.artist),
      createMatchKey(table.title),
    ),
  ],
);
