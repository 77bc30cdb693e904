import { createSamplePlayers } from '../dev/sample/players';
import { getEntryName } from '../src/rules';
import { createFinished, createLive, getSideIds } from '../test/support/tournaments';
import {
  chooseOption,
  openApp,
  openTab,
  pressButton,
  readSharedText,
  seedEvent,
  seedPlayers,
  setClock,
} from './support/app';
import { expect, test } from './support/fixtures';
import { chooseWinner, enterWin, getScoreSheet, waitForSheetsToClose } from './support/scores';

function getSideNames(tournament, matchId) {
  return getSideIds(tournament, matchId).map((entryId) => getEntryName(tournament, entryId));
}

test.beforeEach(({ page }) => openApp(page));

test('check 1: a new app has no events and no players', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create event' })).toBeVisible();
  await openTab(page, 'Players');
  await expect(page.getByRole('heading', { name: 'No players yet' })).toBeVisible();
});

test('check 2: six entries make an eight-line draw with byes for both seeds', async ({ page }) => {
  await seedPlayers(page, createSamplePlayers(6));
  await pressButton(page, 'Create event');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Knockout');
  await pressButton(page, 'Next');
  await pressButton(page, 'Select all');
  for (const label of ['Next', 'Next', 'Next', 'Create']) await pressButton(page, label);

  await expect(page.getByTestId(/^main-R1-/)).toHaveCount(4);
  await expect(page.getByTestId('main-R1-1')).toHaveText('1Amara OkaforBye');
  await expect(page.getByTestId('main-R1-4')).toHaveText('Bye2Tom Reid');
});

test('check 3: a set of 6–5 cannot be saved', async ({ page }) => {
  const tournament = createLive(4);
  const [nameA, nameB] = getSideNames(tournament, 'main-R1-1');
  await seedEvent(page, tournament);
  await pressButton(page, `Enter score for ${nameA} v ${nameB}`);
  await page.getByLabel(`Set 1, ${nameA}`).fill('6');
  await page.getByLabel(`Set 1, ${nameB}`).fill('5');
  await pressButton(page, 'Save');

  await expect(getScoreSheet(page).getByRole('alert')).toContainText(
    'Set 1 is unfinished at 6–5. It ends 7–5 or 7–6.',
  );
  await expect(page.getByText('0 of 3 matches played').last()).toBeAttached();
});

test('check 4: the winner advances and the freed court takes the next match', async ({ page }) => {
  const tournament = createLive(8, { courtCount: 2 });
  const nextPairing = getSideNames(tournament, 'main-R1-3').join(' v ');
  await seedEvent(page, tournament);
  await pressButton(page.getByTestId('lane-1'), /^Enter score/);
  const winnerName = await enterWin(page);

  await expect(page.getByTestId('toast')).toContainText(`Next on Court 1: ${nextPairing}`);
  await expect(
    page.getByTestId('lane-1').getByLabel(`Enter score for ${nextPairing}`),
  ).toBeVisible();
  await openTab(page, 'Draw');
  await openTab(page, 'Semi-finals');
  await expect(page.getByTestId('main-R2-1')).toContainText(winnerName);
});

test('check 5: a consolation match is ready once both its feeders are decided', async ({
  page,
}) => {
  const tournament = createLive(8, { format: 'knockout_consolation', courtCount: 2 });
  const loserNames = ['main-R1-1', 'main-R1-2'].map(
    (matchId) => getSideNames(tournament, matchId)[1],
  );
  await seedEvent(page, tournament);
  for (const lane of ['lane-1', 'lane-2']) {
    await pressButton(page.getByTestId(lane), /^Enter score/);
    await enterWin(page);
  }
  await openTab(page, 'Draw');
  await chooseOption(page, 'Consolation');

  await expect(page.getByTestId('cons-R1-1')).toContainText('Ready');
  await expect(page.getByTestId('cons-R1-1')).toContainText(loserNames.join(''));
});

test('check 8: 32 entries on 2 courts in 3 hours do not fit, and suggestions are listed', async ({
  page,
}) => {
  await setClock(page, '2027-01-09T09:40:00Z');
  await seedPlayers(page, createSamplePlayers(32));
  await pressButton(page, 'Create event');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Knockout');
  await chooseOption(page, 'Best of three');
  for (const label of ['Next', 'Select all', 'Next', 'Next', /^Finish: /, 'toggle keyboard'])
    await pressButton(page, label);
  await page.getByRole('dialog').getByRole('textbox').first().fill('13');
  await pressButton(page, 'Done');
  await pressButton(page, 'Courts: decrease');
  await pressButton(page, 'Courts: decrease');
  await pressButton(page, 'Next');

  await expect(page.getByText('Does not fit: 1,260 minutes over')).toBeVisible();
  for (const name of [
    /^Shorter matches/,
    /^Timed matches/,
    /^Add a court/,
    /^Groups of 3 without finals/,
  ]) {
    await expect(page.getByRole('button', { name })).toContainText('Ends about');
  }
  await pressButton(page, /^Timed matches/);
  await expect(page.getByText('Does not fit: 140 minutes over')).toBeVisible();
});

test('check 11: a result can be corrected after 47 hours and not after 49', async ({ page }) => {
  const tournament = createFinished(4);
  await setClock(page, '2027-01-11T09:00:00Z');
  await seedEvent(page, tournament);
  await expect(page.getByText(/left to correct results/)).toBeVisible();
  await openTab(page, 'Draw');
  await openTab(page, 'Semi-finals');
  await page.getByTestId('main-R1-1').click();
  const newFinalist = await chooseWinner(page, 1);
  await pressButton(page, 'Save');
  await pressButton(page, 'Reset 1 match');
  await waitForSheetsToClose(page);
  await expect(page.getByTestId('main-R2-1')).toContainText(newFinalist);

  await pressButton(page, 'Back');
  await setClock(page, '2027-01-11T11:00:00Z');
  await seedEvent(page, createFinished(4, { name: 'Second Championship', randomSeed: 2 }));
  await expect(page.getByText(/^Locked\. Results could be corrected for 48 hours/)).toBeVisible();
  await openTab(page, 'Draw');
  await expect(page.getByTestId('main-R2-1')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Final: / })).toHaveCount(0);
});

test('check 12: sharing a finished tournament lists the winners', async ({ page }) => {
  const tournament = createFinished(8, { format: 'knockout_consolation' });
  await seedEvent(page, tournament);
  await pressButton(page, 'Share summary');

  const text = await readSharedText(page);
  expect(text).toContain('Club Championship\nSat 9 Jan 2027');
  expect(text).toContain('Winner: Amara Okafor');
  expect(text).toContain(`Consolation winner: ${getSideNames(tournament, 'cons-R2-1')[0]}`);
});

test('following the bottom seed scrolls a draw of 128 to its match', async ({ page }) => {
  await seedEvent(page, createLive(128));
  await openTab(page, 'Draw');
  await pressButton(page, 'Follow a player through the draw');
  await page.getByRole('searchbox').fill('tom reid');
  await pressButton(page, 'Tom Reid');

  await expect(page.getByTestId('main-R1-64')).toBeInViewport();
});

test('the wizard resumes at the same step after a restart', async ({ page }) => {
  await seedPlayers(page, createSamplePlayers(6));
  for (const label of ['Create event', 'Next', 'Next', 'Select all'])
    await pressButton(page, label);
  await expect(page.getByText('6 players entered')).toBeVisible();
  await page.reload();

  await expect(page.getByText('6 players entered')).toBeVisible();
});
