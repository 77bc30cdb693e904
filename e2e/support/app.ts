// Sets up the app's state through the dev entry point's tools.
import type { devTools } from '../../dev/devTools';

declare global {
  interface Window {
    devTools: typeof devTools;
  }
}

/** Opens an empty app with its clock set to `time`, an ISO timestamp. */
export async function openApp(page, time = '2027-01-09T10:00:00Z') {
  await page.goto('/');
  await page.getByText('No events yet').waitFor({ timeout: 60_000 });
  await setClock(page, time);
}

export async function setClock(page, time) {
  await page.evaluate((now) => window.devTools.setClock(now), Date.parse(time));
}

export async function failNextWrite(page) {
  await page.evaluate(() => window.devTools.failNextWrite());
}

export async function seedPlayers(page, players) {
  await page.evaluate((records) => window.devTools.savePlayers(records), players);
}

/** Stores an event built with the rules, and its players, then opens it. */
export async function seedEvent(page, event) {
  await page.evaluate((record) => window.devTools.saveAndOpenEvent(record), event);
  await page.getByRole('heading', { name: event.name }).first().waitFor();
}

export async function pressButton(scope, name) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function openTab(scope, name) {
  await scope.getByRole('tab', { name }).click();
}

/** Taps a chip or an option card. `name` is its whole label, or a pattern. */
export async function chooseOption(scope, name) {
  await scope.getByRole('radio', { name, exact: true }).first().click();
}

/** Returns the text that was handed to the share sheet's stand-in, and closes it. */
export async function readSharedText(page) {
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const text = await shareSheet.locator('pre').textContent();
  await pressButton(shareSheet, 'Done');
  return text;
}
