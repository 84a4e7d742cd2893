import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    include: ['{src,test}/**/*.spec.ts'],
    globalSetup: ['test/support/global-setup.ts'],
    // A worker imports the application once for all its files, so no test may use `vi.mock`.
    isolate: false,
    maxWorkers: '100%',
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
