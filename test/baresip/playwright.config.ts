import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../test-results/baresip',
  // baresip listens on fixed ports.
  workers: 1,
  timeout: 60_000,
});
