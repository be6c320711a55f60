import { defineConfig } from 'vitest/config';

const POSTGRES_TIMEOUTS = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/*/test/**/*.test.ts', 'apps/mobile/test/unit/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...POSTGRES_TIMEOUTS,
          name: 'postgres',
          include: ['apps/server/test/**/*.test.ts'],
        },
      },
      {
        test: {
          ...POSTGRES_TIMEOUTS,
          name: 'sync',
          include: ['test/{contract,sync}/**/*.test.ts'],
          // Each file starts its own server, so a worker imports the server and the app only once.
          isolate: false,
        },
      },
    ],
  },
});
