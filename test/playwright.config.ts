import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'web',
  testMatch: '*.spec.ts',
  // Each worker runs its own API, Next.js server and Chromium.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
  },
});
