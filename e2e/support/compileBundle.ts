import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Opens the app once, so that Metro's first compilation is outside every test's timeout. */
export default async function compileBundle(config) {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const { baseURL, viewport } = config.projects[0].use;
  const page = await browser.newPage({ viewport });
  await page.goto(baseURL, { timeout: COLD_BUNDLE_TIMEOUT_MS });
  await page.getByText('No events yet').waitFor({ timeout: 120_000 });
  await browser.close();
}
