import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporary-database.js';
import { createApplication } from '../../src/create-application.js';
import { DATABASE } from '../../src/database/database.js';
import { rateLimits } from '../../src/rate-limits/rate-limits.table.js';
import { createFakePlaceSearch } from './fake-place-search.js';

/**
 * Runs the real application on its own database for the tests of one file. The returned object
 * is filled before the first test. `getDependencies` overrides what the entry point hands in.
 */
export function useTestServer(getDependencies = () => ({})) {
  const server = {
    url: '',
    application: undefined,
    database: undefined,
    config: undefined,
    sentMails: [],
  };
  let temporaryDatabase;

  beforeAll(async () => {
    const { serverUrl, name } = inject('databaseTemplate');
    temporaryDatabase = await createTemporaryDatabase(serverUrl, name);
    server.config = {
      databaseUrl: temporaryDatabase.url,
      publicUrl: 'http://localhost',
      storageDirectory: await mkdtemp(path.join(tmpdir(), 'cuebook-storage-')),
      trustedProxyCount: 0,
      logLevel: 'error',
    };
    server.application = await createApplication({
      config: server.config,
      mailer: { send: async (message) => void server.sentMails.push(message) },
      placeSearch: createFakePlaceSearch(),
      ...getDependencies(),
    });
    await server.application.listen(0, '127.0.0.1');
    server.url = await server.application.getUrl();
    server.database = server.application.get(DATABASE);
  });

  beforeEach(async () => {
    await server.database.delete(rateLimits);
  });

  afterAll(async () => {
    await server.application.close();
    await temporaryDatabase.drop();
    await rm(server.config.storageDirectory, { recursive: true });
  });

  return server;
}
