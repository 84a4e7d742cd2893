import pg from 'pg';
import { readEnvironment } from '../src/config/environment.js';

const EXAMPLE_URL = 'postgres://user:password@localhost:5432/cuebook';

function exitWithInstruction(problem: string): never {
  console.error(
    `${problem}. Set DATABASE_URL, in the environment or in server/.env, like ${EXAMPLE_URL}`,
  );
  process.exit(1);
}

/** Returns `DATABASE_URL`, or exits with one line if it is missing or unreachable. */
export async function requireDatabaseUrl(): Promise<string> {
  const databaseUrl = readEnvironment().DATABASE_URL;
  if (!databaseUrl) exitWithInstruction('DATABASE_URL is not set');
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
    await client.connect();
    await client.end();
  } catch (error) {
    exitWithInstruction(`Cannot connect to PostgreSQL (${String(error)})`);
  }
  return databaseUrl;
}
