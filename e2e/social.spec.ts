import { range } from 'es-toolkit';

import { createSamplePlayers } from '../dev/sample/players';
import { getEntryName } from '../src/rules';
import { createLiveSocial, listPlayingIds, scoreRound } from '../test/support/socials';
import { chooseOption, openApp, openTab, pressButton, seedEvent, seedPlayers } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForSheetsToClose } from './support/scores';

/** Opens a round on the Rounds tab, and returns the text of its match cards. */
async function readRound(page, roundNumber) {
  await openTab(page, `Round ${roundNumber}`);
  const cards = page.getByTestId(new RegExp(`^R${roundNumber}-`));
  await expect(cards).toHaveCount(2);
  return (await cards.allTextContents()).join('\n');
}

test.beforeEach(({ page }) => openApp(page));

test('check 6: nine players on two courts never rest twice running', async ({ page }) => {
  const players = createSamplePlayers(9);
  await seedPlayers(page, players);
  await pressButton(page, 'Create event');
  await chooseOption(page, /^Social/);
  for (const label of ['Next', 'Next', 'Select all', 'Next']) await pressButton(page, label);
  for (const label of ['Courts: decrease', 'Courts: decrease', 'Next', 'Create'])
    await pressButton(page, label);
  await pressButton(page, 'Generate all rounds');

  const restingNames = [];
  for (const roundNumber of range(1, 7)) {
    const roundText = await readRound(page, roundNumber);
    const offCourtPlayers = players.filter(({ name }) => !roundText.includes(name));
    expect(offCourtPlayers).toHaveLength(1);
    await expect(page.getByTestId('resting')).toContainText(offCourtPlayers[0].name);
    restingNames.push(offCourtPlayers[0].name);
  }
  expect(new Set(restingNames).size).toBe(6);
});

test('check 7: a late player joins only ungenerated rounds, and scores are unchanged', async ({
  page,
}) => {
  await seedEvent(page, scoreRound(createLiveSocial(9, 2)));
  await openTab(page, 'Rounds');
  const generatedRounds = [await readRound(page, 1), await readRound(page, 2)];

  await openTab(page, 'Actions');
  await page.getByRole('button', { name: 'Late arrival' }).click();
  await pressButton(page, 'New player');
  await page.getByRole('textbox', { name: 'Name' }).fill('Nia Newcomer');
  await chooseOption(page, 'Female');
  await pressButton(page, 'Add player');
  await pressButton(page, 'Add to the session');
  await waitForSheetsToClose(page);
  await openTab(page, 'Rounds');
  await pressButton(page, 'Generate all rounds');

  expect(await readRound(page, 3)).toContain('Nia Newcomer');
  expect([await readRound(page, 1), await readRound(page, 2)]).toEqual(generatedRounds);
});

test('a swap is undone after a reload', async ({ page }) => {
  const social = createLiveSocial(9, 2);
  const playingName = getEntryName(social, listPlayingIds(social, 1)[0]);
  const restingName = getEntryName(social, social.rounds[0].restingIds[0]);
  await seedEvent(page, social);
  await openTab(page, 'Actions');
  await page.getByRole('button', { name: 'Swap two players' }).click();
  await page
    .getByRole('dialog', { name: 'Swap in round 1' })
    .getByRole('button', { name: new RegExp(`^${playingName}`) })
    .click();
  await page
    .getByRole('dialog', { name: 'Swap with' })
    .getByRole('button', { name: restingName })
    .click();
  await waitForSheetsToClose(page);

  await page.reload();
  await expect(page.getByText(`Resting: ${playingName}`)).toBeVisible();
  await openTab(page, 'Actions');
  await pressButton(page, 'Undo');
  await openTab(page, 'Schedule');
  await expect(page.getByText(`Resting: ${restingName}`)).toBeVisible();
});
