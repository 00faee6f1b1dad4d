import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/support/global-setup.ts',
    // Each worker holds up to 16 PostgreSQL connections.
    maxWorkers: 2,
    // Files share loaded modules. Each one still starts its own API on its own database.
    isolate: false,
    // The roster worker is a child process, which inherits this TypeScript loader.
    execArgv: ['--import', '@swc-node/register/esm-register'],
    // FFmpeg runs at a low priority, so a transcode is slow beside other test runners.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 20 } },
  },
});
