// Takes the README's screenshots of the sample club. Start `npm run dev` first.
import { chromium, type Page } from '@playwright/test';

import { chooseOption, openApp, openTab, pressButton } from '../e2e/support/app';
import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromium';
import playwrightConfig from '../playwright.config';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_TIMEOUT_MS = 1000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function takeScreenshots(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const { baseURL, viewport, timezoneId } = playwrightConfig.use ?? {};
  const page = await browser.newPage({ baseURL, viewport, timezoneId, deviceScaleFactor: 2 });
  await openApp(page, '2027-01-09T12:00:00Z');
  await page.goto('/?sample');

  await pressButton(page, /^Winter Singles Cup/);
  await saveScreenshot(page, 'schedule');
  await openTab(page, 'Draw');
  await openTab(page, 'Round of 16');
  await saveScreenshot(page, 'draw');
  await openTab(page, 'Quarter-finals');
  await page.getByTestId('main-R2-2').click();
  for (const option of [/ won$/, '6–4', '6–3']) await chooseOption(page, option);
  await saveScreenshot(page, 'score');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await page.reload();
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, /^Singles boxes/);
  await pressButton(page, /^Box 2,/);
  await saveScreenshot(page, 'box');
  await browser.close();
}

void takeScreenshots();
