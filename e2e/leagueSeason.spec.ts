import { createSamplePlayers } from '../dev/sample/players';
import {
  chooseOption,
  openApp,
  openTab,
  pressButton,
  readSharedText,
  seedPlayers,
  setClock,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getReviewBox, startPeriod, submitSheet } from './support/leagues';
import { enterWin, waitForSheetsToClose } from './support/scores';

const players = createSamplePlayers(39);
const names = players.map((player) => player.name);
// The first boxes hold names 0–5, 6–11, 12–16, 17–21, 22–26, 27–31 and 32–36.
const promotedName = names[11];
const leaverName = names[14];
const injuredName = names[19];
const movedName = names[2];
const [firstJoinerName, secondJoinerName] = names.slice(37);

async function pressRow(scope, titlePrefix) {
  await scope.getByRole('button', { name: new RegExp(`^${titlePrefix}`) }).click();
}

async function findByName(page, name) {
  await page.getByRole('searchbox').fill(name);
  await pressRow(page, name);
}

async function enterResult(page, winnerName, loserName) {
  await pressButton(page, 'Enter a score');
  await findByName(page, winnerName);
  await pressRow(page, `v ${loserName}`);
  const sides = page.getByRole('radio', { name: / won$/ });
  const isFirstSide = (await sides.first().getAttribute('aria-label')) === `${winnerName} won`;
  await enterWin(page, { sideIndex: isFirstSide ? 0 : 1 });
}

async function chooseJoiner(page, name) {
  await pressRow(page, 'Add a player');
  await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Next');
}

test('37 members play three periods with two joiners, a leaver, an injury and a move', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  await seedPlayers(page, players.slice(0, 37));

  await test.step('create the league and start period 1', async () => {
    await pressRow(page, 'Create');
    await chooseOption(page, /^Box league/);
    await pressButton(page, 'Next');
    await pressButton(page, 'Next');
    await pressRow(page, 'Select all');
    await pressButton(page, 'Next');
    await pressButton(page, 'Next');
    await expect(page.getByText('7 boxes of 5 or 6')).toBeVisible();
    await pressButton(page, 'Create');
    await pressButton(page, 'Review and start');
    await startPeriod(page, 1);
    await seedPlayers(page, players.slice(37));
  });

  await test.step('period 1 has a result and an injury', async () => {
    await enterResult(page, promotedName, names[6]);
    await openTab(page, 'Players');
    await findByName(page, injuredName);
    await pressRow(page, 'Sit out from now');
    await expect(page.getByRole('dialog')).toContainText('Voids 4 fixtures');
    await submitSheet(page, 'Sit out');
    await pressButton(page, 'Back');
    await openTab(page, 'Boxes');
  });

  await test.step('period 2 starts with a leaver and a joiner', async () => {
    await setClock(page, '2027-02-20T10:00:00Z');
    await pressButton(page, 'Start next period');
    await pressRow(page, leaverName);
    await submitSheet(page, 'Leave the league');
    await chooseJoiner(page, firstJoinerName);
    await submitSheet(page, 'Add to the league');
    await expect(page.getByTestId('move-counts')).toHaveText(/12 up.*12 down.*1 new.*1 leaving/);
    await expect(getReviewBox(page, 'Box 7')).toContainText(firstJoinerName);
    await startPeriod(page, 2);
  });

  await test.step('period 2 has a result, a move and a joiner', async () => {
    await enterResult(page, promotedName, movedName);
    await openTab(page, 'Actions');
    await pressRow(page, 'Move player');
    await findByName(page, movedName);
    await chooseOption(page, 'Box 2 (6)');
    await pressButton(page, 'Move to Box 2');
    await expect(page.getByRole('dialog')).toContainText(
      /Keeps 1 result.*Voids 4 fixtures.*Creates 6 fixtures/s,
    );
    await submitSheet(page, 'Move');

    await chooseJoiner(page, secondJoinerName);
    await chooseOption(page, 'Now');
    await chooseOption(page, 'Box 3 (4)');
    await pressButton(page, 'Add to the league');
    await submitSheet(page, 'Add');
  });

  await test.step('period 3 starts with the injured player back and even boxes', async () => {
    await setClock(page, '2027-04-03T10:00:00Z');
    await pressRow(page, 'Start next period');
    await pressButton(page, `Bring back: ${injuredName}`);
    await expect(getReviewBox(page, 'Box 4')).toContainText(injuredName);
    await pressRow(page, 'Even out boxes');
    await expect(page.getByTestId('review-box')).toContainText(
      [6, 6, 6, 5, 5, 5, 5].map((size) => `${size} players`),
    );
    await startPeriod(page, 3);
    await enterResult(page, promotedName, names[0]);
  });

  await test.step('every remaining member is in the shared tables once', async () => {
    await openTab(page, 'Actions');
    await pressRow(page, 'Share all tables');
    const sharedNames = (await readSharedText(page)).match(/(?<=^\d\. )[^:]+/gm);
    expect(sharedNames.sort()).toEqual(names.filter((name) => name !== leaverName).sort());
  });

  await test.step('the history holds the first period and each player’s path', async () => {
    await openTab(page, 'Boxes');
    await pressButton(page, 'Period 3. Choose a period');
    await pressRow(page, 'Period 1');
    await waitForSheetsToClose(page);
    await pressRow(page, 'Box 2, 1 of 15 played');
    await pressRow(page, `1, ${promotedName}, 3 points`);
    await expect(page.getByTestId('path-step')).toContainText([
      '1st in Box 1 so far',
      'Up to Box 1 · Finished 1st in Box 2',
      '1st in Box 2',
    ]);
  });
});
