import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'web',
  testMatch: '*.spec.ts',
  // Each worker runs its own API, Next.js server and Chromium.
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    // The CPU draws every frame of an animation and of the camera's picture.
    launchOptions: getChromiumLaunchOptions({ cameraFrameRate: 5 }),
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
  },
});
