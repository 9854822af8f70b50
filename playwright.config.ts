import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/support/chromium';
import { PHONE_OPTIONS } from './test/e2e/support/preview';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts are long enough for a loaded machine. No test measures time.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_OPTIONS,
    // Workers read this file again, after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
