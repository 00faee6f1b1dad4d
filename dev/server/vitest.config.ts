import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // One worker that shares its modules loads the API once.
    maxWorkers: 1,
    isolate: false,
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 50 } },
  },
});
