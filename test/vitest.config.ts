import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['system/**/*.test.ts'],
    globalSetup: '../apps/api/test/support/global-setup.ts',
    // Each API holds up to 16 PostgreSQL connections, and a test may run two.
    maxWorkers: 2,
    // Files share loaded modules, so a worker loads the API's source once.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 25 } },
  },
});
