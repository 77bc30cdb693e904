import { createSmallClubEvents } from '../test/support/smallClub';
import { createLive, playAll } from '../test/support/tournaments';
import { openApp, openTab, pressButton, seedEvent } from './support/app';
import { expect, test } from './support/fixtures';
import { getBoxCard } from './support/leagues';
import { enterWin } from './support/scores';

async function openEvent(page, name) {
  await openTab(page, 'Events');
  await page.getByRole('button', { name }).first().click();
}

/** Reads the roster, the draw and the league's first period, which is locked, from the screens. */
async function readClub(page) {
  await openTab(page, 'Players');
  const playerRows = page.getByRole('button', { name: /Level \d/ });
  await expect(playerRows).toHaveCount(10);
  const roster = await playerRows.allTextContents();

  await openEvent(page, 'Club Championship');
  await openTab(page, 'Draw');
  const matchCards = page.getByTestId(/^main-R/);
  await expect(page.getByTestId(/^main-R1-/)).toHaveCount(2);
  await expect(page.getByTestId('main-R2-1')).toBeAttached();
  const draw = await matchCards.allTextContents();
  await pressButton(page, 'Back');

  await openEvent(page, 'Boxes');
  await pressButton(page, 'Earlier period');
  await expect(page.getByText('14 Nov – 25 Dec 2026')).toBeVisible();
  const firstPeriod = [
    await getBoxCard(page, 'Box 1').getByRole('img').getAttribute('aria-label'),
    await getBoxCard(page, 'Box 2').getByRole('img').getAttribute('aria-label'),
  ];
  await pressButton(page, 'Back');
  return { roster, draw, firstPeriod };
}

test('a club backed up before a final is restored to a wiped app, and the final is scored', async ({
  page,
}) => {
  const league = createSmallClubEvents().find((event) => event.kind === 'league');
  await openApp(page);
  for (const event of [playAll(createLive(4), 'main-R1'), league]) {
    await seedEvent(page, event);
    await pressButton(page, 'Back');
  }
  const expectedClub = await readClub(page);

  await openTab(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Back up'),
  ]);
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  const backupPath = await download.path();

  await page.evaluate(() => window.devTools.resetApp());
  await page.getByText('No events yet').waitFor();
  await openApp(page);

  await openTab(page, 'Settings');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore from a backup'),
  ]);
  await fileChooser.setFiles(backupPath);
  await expect(page.getByRole('dialog')).toContainText('holds 10 players and 2 events');
  await pressButton(page, 'Restore');
  await expect(page.getByTestId('toast')).toContainText('Restored 10 players and 2 events.');
  expect(await readClub(page)).toEqual(expectedClub);

  await openEvent(page, 'Club Championship');
  await pressButton(page, /^Enter score for/);
  await enterWin(page);
  await expect(page.getByText('3 of 3 matches played').last()).toBeVisible();
});
