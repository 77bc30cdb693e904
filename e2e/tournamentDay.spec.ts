// Whole tournament days, played through the screens.
import { createSamplePlayers } from '../dev/sample/players';
import { getEntryName, resolveDraw } from '../src/rules';
import { createDraft, getSideIds } from '../test/support/tournaments';
import {
  chooseOption,
  openApp,
  openTab,
  pressButton,
  readSharedText,
  seedEvent,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseWinner,
  enterWin,
  getScoreSheet,
  saveScore,
  waitForSheetsToClose,
} from './support/scores';

async function openNextScore(page) {
  await page
    .getByRole('button', { name: /^Enter score for/ })
    .first()
    .click();
}

/**
 * Scores every match that comes on court, as a win for side A unless side B is in `winningNames`.
 * Returns each round's last winner by the round's title.
 */
async function playRemainingMatches(page, winningNames = []) {
  const winnersByTitle = {};
  await openTab(page, 'Schedule');
  while (!(await page.getByRole('button', { name: 'Close event' }).isVisible())) {
    await openNextScore(page);
    const [title] = (await getScoreSheet(page).getByText(/ · /).textContent()).split(' · ');
    const labelB = await getScoreSheet(page).getByRole('radio').nth(1).getAttribute('aria-label');
    const sideIndex = winningNames.some((name) => labelB === `${name} won`) ? 1 : 0;
    winnersByTitle[title] = await enterWin(page, { sideIndex });
  }
  return winnersByTitle;
}

async function closeAndShare(page) {
  await pressButton(page, 'Close event');
  await pressButton(page, 'Share summary');
  return readSharedText(page);
}

/** Opens score entry from the bracket, for a match that is on court, ready or decided. */
async function openScoreFromDraw(page, stageName, roundName, matchId) {
  await openTab(page, 'Draw');
  await chooseOption(page, stageName);
  await openTab(page, roundName);
  const isQueued = (await page.getByTestId(matchId).textContent()).includes('Ready');
  await page.getByTestId(matchId).click();
  if (isQueued) await pressButton(page, /^Enter score/);
}

test.beforeEach(({ page }) => openApp(page));

test('a knockout with consolation runs from an empty roster to a shared summary', async ({
  page,
}) => {
  await openTab(page, 'Players');
  await pressButton(page, 'Add the first player');
  for (const { name, gender } of createSamplePlayers(13)) {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await chooseOption(page, gender === 'f' ? 'Female' : 'Male');
    await pressButton(page, 'Add player');
    await expect(page.getByText(`${name} is added`)).toBeVisible();
  }
  await pressButton(page, 'Close');
  await openTab(page, 'Events');
  for (const label of ['Create event', 'Next', 'Next', 'Select all', 'Next', 'Next', 'Next'])
    await pressButton(page, label);
  await expect(
    page.getByText(/^13 players, 3 byes, 16 matches, ends about \d\d:\d\d$/),
  ).toBeVisible();
  await expect(page.getByText('4 courts')).toBeVisible();
  await pressButton(page, 'Create');
  await pressButton(page, 'Start play');

  await openNextScore(page);
  await chooseOption(page, 'Retired');
  await chooseWinner(page);
  await chooseOption(page, '6–2');
  await saveScore(page);
  await openNextScore(page);
  await chooseOption(page, 'Walkover');
  await chooseWinner(page);
  await saveScore(page);

  const lanesBeforeReload = await page
    .getByTestId(/^lane-/)
    .getByRole('button', { name: /Since/ })
    .allTextContents();
  await page.reload();
  await expect(page.getByText('2 of 15 matches played')).toBeVisible();
  await expect(page.getByRole('button', { name: /Since/ })).toHaveText(lanesBeforeReload);

  const winners = await playRemainingMatches(page);
  expect(await closeAndShare(page)).toContain(
    `Winner: ${winners.Final}\nConsolation winner: ${winners['Consolation final']}`,
  );
});

test('a day with a no-show, a newcomer and a late correction ends with the right champions', async ({
  page,
}) => {
  // This seed draws byes for seeds 1, 2 and 3 in first-round matches 1, 8 and 6.
  const draft = createDraft(13, { format: 'knockout_consolation', seedCount: 4, randomSeed: 1 });
  const byeIds = resolveDraw(draft)
    .filter(({ node, status }) => status === 'bye' && node.stage.id === 'main')
    .map(({ node }) => node.id);
  expect(byeIds).toEqual(['main-R1-1', 'main-R1-6', 'main-R1-8']);
  const [wrongWinner, rightWinner] = getSideIds(draft, 'main-R1-3').map((entryId) =>
    getEntryName(draft, entryId),
  );
  await seedEvent(page, draft);
  await pressButton(page, 'Start play');
  await expect(page.getByTestId('lane-1')).toContainText('Playing');

  await test.step('a newcomer fills the top seed’s bye', async () => {
    await openTab(page, 'Players');
    for (const label of ['Add an entry', 'Choose another bye', 'Amara Okafor', 'New player'])
      await pressButton(page, label);
    await page.getByRole('textbox', { name: 'Name' }).fill('Nia Newcomer');
    await chooseOption(page, 'Female');
    await pressButton(page, 'Add player');
    await pressButton(page, 'Add to the draw');
    await waitForSheetsToClose(page);
  });

  await test.step('a no-show gives a walkover', async () => {
    await openScoreFromDraw(page, 'Main', 'Round of 16', 'main-R1-7');
    await chooseOption(page, 'Walkover');
    await chooseWinner(page);
    await saveScore(page);
  });

  await test.step('a wrong winner and loser each play their next match', async () => {
    for (const match of [
      ['Main', 'Round of 16', 'main-R1-3'],
      ['Main', 'Round of 16', 'main-R1-4'],
      ['Main', 'Quarter-finals', 'main-R2-2'],
      ['Consolation', 'Quarter-finals', 'cons-R1-2'],
    ]) {
      await openScoreFromDraw(page, ...match);
      await enterWin(page);
    }
  });

  await test.step('the correction resets exactly those two matches', async () => {
    await openScoreFromDraw(page, 'Main', 'Round of 16', 'main-R1-3');
    await chooseWinner(page, 1);
    await pressButton(page, 'Save');
    const warning = page.getByRole('dialog', { name: 'Reset 2 matches?' });
    await expect(warning).toContainText(`Quarter-final: ${wrongWinner} beat`);
    await expect(warning).toContainText(`Consolation quarter-final: ${rightWinner} beat`);
    await pressButton(warning, 'Reset 2 matches');
    await waitForSheetsToClose(page);
  });

  await playRemainingMatches(page, [rightWinner, wrongWinner]);
  expect(await closeAndShare(page)).toContain(
    `Winner: ${rightWinner}\nConsolation winner: ${wrongWinner}`,
  );
});
