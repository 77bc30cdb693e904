import { pressButton } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window shows the app in a phone-sized frame that the tools act on', async ({
  page,
}) => {
  const app = page.frameLocator('iframe[title="Drawsheet"]');
  await page.goto('/');
  await app.getByText('No events yet').waitFor({ timeout: 60_000 });
  await pressButton(page, /Load the sample club/i);

  await expect(app.getByTestId('event-card').first()).toBeVisible();
  expect(await app.locator('body').evaluate(() => window.innerWidth)).toBe(390);
});
