import { getTableColumns, sql } from 'drizzle-orm';
import { isOneOfIds } from '../database/conditions.js';
import type { QueryExecutor } from '../database/database.js';
import type { FieldValues, SyncedTable } from '../revisions/synced-entity.js';

const ISO_8601_FORMAT = sql`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/**
 * Reads whole rows, as `select().from(table)` does. A full pull reads every row of an organisation,
 * so this avoids Drizzle's generic row mapping and a `Date` per row, which cost more than the query.
 */
export async function findSyncedRows(
  executor: QueryExecutor,
  table: SyncedTable,
  ids: string[],
): Promise<FieldValues[]> {
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field !== 'updatedAt');
  const selections = columns.map(([field, column]) => sql`${column} as ${sql.identifier(field)}`);
  const { rows } = await executor.execute(sql`
    select ${sql.join(selections, sql`, `)},
      to_char(${table.updatedAt} at time zone 'UTC', ${ISO_8601_FORMAT}) as "updatedAt"
    from ${table}
    where ${isOneOfIds(table.id, ids)}`);

  for (const [field, column] of columns) {
    for (const row of rows) {
      if (row[field] !== null) row[field] = column.mapFromDriverValue(row[field]);
    }
  }
  return rows;
}
