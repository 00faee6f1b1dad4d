import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // One worker that shares its modules loads the API once.
    maxWorkers: 1,
    isolate: false,
    silent: 'passed-only',
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 50 } },
  },
});
