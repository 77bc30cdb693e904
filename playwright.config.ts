import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';

// Expo reads the same variable, so the server and the tests agree on the port.
const baseURL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/compileBundle.ts',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  webServer: {
    command: 'npm run dev',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
