import { Inject, Logger } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export const DATABASE = Symbol('Database');

export const InjectDatabase = () => Inject(DATABASE);

export type Database = ReturnType<typeof connectDatabase>;

/** The connection pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // pg emits `error` when PostgreSQL closes a connection; without a listener the process exits.
  const logConnectionError = (error: Error) =>
    new Logger('Database').warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
