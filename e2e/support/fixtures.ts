import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { ApiServer } from './api-server';
import { startPreviewServer } from './preview-server';

export { expect };

export const test = baseTest.extend({
  /** One server and database per worker. Tests stay independent by using their own organisation. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const { requireDatabaseUrl } = await import('../../server/dist-dev/dev/database-url.js');
      const { createTemporaryDatabase } =
        await import('../../server/dist-dev/dev/temporary-database.js');
      const database = await createTemporaryDatabase(await requireDatabaseUrl());
      const storageDirectory = await mkdtemp(path.join(tmpdir(), 'cuebook-storage-'));
      const server = new ApiServer({
        DATABASE_URL: database.url,
        STORAGE_DIRECTORY: storageDirectory,
      });
      await server.start();
      await provide(server);
      await server.stop();
      await database.drop();
      await rm(storageDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview.url);
      preview.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a new browser context, which stands for one phone, signed in as `user`. */
  openDevice: async ({ browser, server, previewUrl }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(
      async ({
        user = undefined,
        path = '/',
        serverUrl = server.url,
        now = undefined,
        timeZone = undefined,
      } = {}) => {
        const localStorage = [{ name: 'apiUrl', value: serverUrl }];
        if (user) localStorage.push({ name: 'session-v1', value: JSON.stringify(user.session) });
        const context = await browser.newContext({
          baseURL: previewUrl,
          timezoneId: timeZone,
          storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        });
        contexts.push(context);
        if (now) await context.clock.install({ time: now });
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error));
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    await server.start();
    expect(pageErrors).toEqual([]);
  },
});
