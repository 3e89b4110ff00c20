import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/stack/chromium';

// Workers inherit the id. Playwright empties `outputDir`, so concurrent runs must not share one.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/run-${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  // Each worker starts a whole stack; pass --workers on a machine with cores to spare.
  workers: 1,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    // Far from the island, so that a time formatted in the device's zone fails its test.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
