import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { Pool } from 'pg';
import { createTemporaryDatabase } from '../../server/dev/temporary-database';
import {
  runServerCommand,
  SERVER_DIRECTORY,
  startServerProcess,
  type ServerOptions,
  type ServerProcess,
} from './server-process';

/** A temporary database and storage directory, which any number of server instances share. */
export interface Deployment {
  databaseUrl: string;
  storageDirectory: string;
  pool: Pool;
  startServer: (options?: Partial<ServerOptions>) => Promise<ServerProcess>;
  /** Kills the instances, and deletes the database and the storage directory. */
  destroy: () => Promise<void>;
}

function readDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const variables = parseEnv(readFileSync(path.join(SERVER_DIRECTORY, '.env'), 'utf8'));
  if ('DATABASE_URL' in variables) return String(variables.DATABASE_URL);
  throw new Error('DATABASE_URL is set neither in the environment nor in server/.env');
}

export async function createDeployment(postgresUrl = readDatabaseUrl()): Promise<Deployment> {
  const database = await createTemporaryDatabase(postgresUrl);
  await runServerCommand('migrate', database.url);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'cuebook-storage-'));
  const settings = { databaseUrl: database.url, storageDirectory };
  const pool = new Pool({ connectionString: database.url });
  // Dropping the database or restarting PostgreSQL closes idle connections; the pool reconnects.
  pool.on('error', () => undefined);
  const servers: ServerProcess[] = [];

  return {
    ...settings,
    pool,
    async startServer(options) {
      const server = await startServerProcess({ ...settings, ...options });
      servers.push(server);
      return server;
    },
    async destroy() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await pool.end();
      await database.drop();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
