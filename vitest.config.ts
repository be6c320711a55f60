import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker's servers open up to 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // No test mocks a module, so a worker imports the server and the app only once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    include: [
      'packages/*/test/**/*.test.ts',
      'apps/mobile/test/unit/**/*.test.ts',
      'apps/server/test/**/*.test.ts',
      'test/{contract,sync}/**/*.test.ts',
    ],
  },
});
