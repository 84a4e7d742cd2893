import { Inject, Logger } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const CASING = 'snake_case';

export const DATABASE = Symbol('Database');

export const InjectDatabase = () => Inject(DATABASE);

export type Database = ReturnType<typeof connectDatabase>;

/** The connection pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Frees the organisation's row lock if the instance that holds it loses power or network.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // pg emits `error` when PostgreSQL closes a connection; without a listener the process exits.
  const logConnectionError = (error: Error) =>
    new Logger('Database').warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function connectDatabase(databaseUrl: string) {
  const pool = createPool(databaseUrl);
  const database = drizzle({ client: pool, casing: CASING });
  // Drizzle's own method never releases a connection on which `begin` fails, so each restart of
  // PostgreSQL could shrink the pool for good.
  database.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
