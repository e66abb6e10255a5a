import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './tools/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    // The global setup sets this variable before the workers read the configuration.
    baseURL: process.env.TEST_APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    serviceWorkers: 'block',
  },
});
