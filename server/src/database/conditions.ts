import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, with one array parameter in place of one parameter per id. */
export function isOneOfIds(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
