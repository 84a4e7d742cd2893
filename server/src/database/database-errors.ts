import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';
const INTEGRITY_VIOLATION_CLASS = '23';
const PROGRAM_LIMIT_CLASS = '54';

function getPostgresError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return getPostgresError(error)?.code === UNIQUE_VIOLATION;
}

/** Returns the PostgreSQL error if the statement's values caused it, so that a retry would repeat it. */
export function getDataError(error: unknown): pg.DatabaseError | undefined {
  const postgresError = getPostgresError(error);
  const errorClass = postgresError?.code?.slice(0, 2) ?? '';
  return [DATA_EXCEPTION_CLASS, INTEGRITY_VIOLATION_CLASS, PROGRAM_LIMIT_CLASS].includes(errorClass)
    ? postgresError
    : undefined;
}

/** Returns an error that is safe to log. Drizzle's and pg's errors contain query parameters. */
export function removeQueryParameters(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  const postgresError = getPostgresError(error);
  const reason = postgresError ? `SQLSTATE ${postgresError.code}` : error.cause?.message;
  return new Error(`Query failed (${reason}): ${error.query}`);
}
