import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

// The headless shell opens a page with a fraction of the full browser's work.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium').toString().trim();

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, a server and a database of its own.
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 300_000 },
  ],
});
