import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig(testConfig, {
  testMatch: 'screenshots/*.capture.ts',
  // One test visits every screen.
  timeout: 600_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
