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
    launchOptions: getChromiumLaunchOptions({
      // The CPU draws every frame of the camera's picture, and of an animation.
      cameraFrameRate: 5,
      // A test's page closes before optimized code has repaid its compilation.
      args: ['--js-flags=--disable-optimizing-compilers'],
    }),
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
  },
});
