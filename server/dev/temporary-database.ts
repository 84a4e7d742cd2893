import { randomUUID } from 'node:crypto';
import pg from 'pg';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** `with (force)` fails for a role that is no superuser while autovacuum is connected. */
async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await executeStatement(
    serverUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${name}' and usename = current_user and backend_type = 'client backend'`,
  );
  await executeStatement(serverUrl, `drop database ${name}`);
}

/** Creates a database on the PostgreSQL server at `serverUrl`, as a copy of `templateName`. */
export async function createTemporaryDatabase(
  serverUrl: string,
  templateName = 'template1',
): Promise<TemporaryDatabase> {
  const name = `cuebook_test_${randomUUID().replaceAll('-', '')}`;
  await executeStatement(serverUrl, `create database ${name} template ${templateName}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => dropDatabase(serverUrl, name),
  };
}
