import { startNextPeriod } from '../src/rules';
import { createLetteredLeague, playInStartingOrder, recordBoxWins } from '../test/support/leagues';
import { runCommand } from '../test/support/tournaments';
import { chooseOption, openApp, pressButton, seedEvent, setClock } from './support/app';
import { expect, test } from './support/fixtures';
import { expectBoxes, getBoxCard, getReviewBox, startPeriod, submitSheet } from './support/leagues';
import { chooseWinner, enterWin, saveScore, waitForSheetsToClose } from './support/scores';

test.beforeEach(({ page }) => openApp(page));

test('check 9: of two players level on points, the head-to-head winner ranks higher', async ({
  page,
}) => {
  await seedEvent(page, recordBoxWins(createLetteredLeague([4]), ['A1', 'A3'], ['A4', 'A2']));

  await getBoxCard(page, 'Box 1').click();
  await pressButton(page.getByTestId('box-grid'), 'A2 v A1, not played');
  // A narrow win leaves A2 with the worse games percentage.
  await enterWin(page, { sets: ['7–5', '7–5'] });

  const rows = page.getByTestId('standings-row');
  await expect(rows.nth(0)).toHaveAccessibleName(/^1, A2, 4 points.*Games 49%, On head-to-head/);
  await expect(rows.nth(1)).toHaveAccessibleName(/^2, A1, 4 points.*Games 51%, On head-to-head/);
});

test('check 10: two go up and two come down between each pair of classic boxes', async ({
  page,
}) => {
  await seedEvent(page, playInStartingOrder(createLetteredLeague([5, 5, 5])));

  await pressButton(page, 'Start next period');
  await startPeriod(page, 2);

  await expectBoxes(page, {
    'Box 1': ['A1', 'A2', 'A3', 'B1', 'B2'],
    'Box 2': ['A4', 'A5', 'B3', 'C1', 'C2'],
    'Box 3': ['B4', 'B5', 'C3', 'C4', 'C5'],
  });
});

test('check 10: two go up and two come down between each parent and child of a pyramid', async ({
  page,
}) => {
  await seedEvent(
    page,
    playInStartingOrder(createLetteredLeague([6, 6, 6], { structure: 'pyramid' })),
  );

  await pressButton(page, 'Start next period');
  await startPeriod(page, 2);

  await expectBoxes(page, {
    'Box 1': ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'],
    'Box 2A': ['A3', 'A6', 'B3', 'B4', 'B5', 'B6'],
    'Box 2B': ['A4', 'A5', 'C3', 'C4', 'C5', 'C6'],
  });
});

test('check 10: a player dragged to a box off screen moves on top of the equal moves', async ({
  page,
}) => {
  await seedEvent(page, playInStartingOrder(createLetteredLeague([6, 6, 6])));
  await pressButton(page, 'Start next period');
  const bottomBox = getReviewBox(page, 'Box 3');
  await expect(bottomBox).not.toBeInViewport();

  await page.getByTestId('review-row').filter({ hasText: 'A2' }).getByTestId('drag-handle').hover();
  await page.mouse.down();
  const list = await page.getByTestId('review-list').boundingBox();
  await page.mouse.move(list.x + list.width - 40, list.y + list.height - 5, { steps: 10 });
  await expect(bottomBox).toBeInViewport({ ratio: 1 });
  await expect(bottomBox).toContainText('7 players');
  await page.mouse.up();
  await expect(bottomBox).toContainText('Finished 2nd in Box 1, moved by the organiser');
  await startPeriod(page, 2);

  await expectBoxes(page, {
    'Box 1': ['A1', 'A3', 'A4', 'B1', 'B2'],
    'Box 2': ['A5', 'A6', 'B3', 'B4', 'C1', 'C2'],
    'Box 3': ['A2', 'B5', 'B6', 'C3', 'C4', 'C5', 'C6'],
  });
});

test('a review survives a restart and can be reset', async ({ page }) => {
  await seedEvent(page, createLetteredLeague([5, 5]));
  await pressButton(page, 'Start next period');
  await pressButton(page, 'B5');
  await chooseOption(page, 'Box 1 (5)');
  await waitForSheetsToClose(page);

  await page.reload();
  await expect(getReviewBox(page, 'Box 1')).toContainText('B5', { timeout: 60_000 });

  await pressButton(page, 'Reset to the proposal');
  await submitSheet(page, 'Reset');
  await expect(getReviewBox(page, 'Box 2')).toContainText('B5');
});

test.describe('a closed period', () => {
  test.beforeEach(async ({ page }) => {
    await seedEvent(
      page,
      runCommand(playInStartingOrder(createLetteredLeague([4, 4])), startNextPeriod),
    );
    await pressButton(page, 'Earlier period');
    await getBoxCard(page, 'Box 2').click();
  });

  test('offers the exchange when a correction changes who should have gone up', async ({
    page,
  }) => {
    await setClock(page, '2027-01-11T09:00:00Z');
    await page.getByRole('button', { name: 'B2 beat B3 6–4 6–3' }).first().click();
    await chooseWinner(page, 1);
    await saveScore(page);

    await expect(page.getByText('B3 should now go up to Box 1.').last()).toBeVisible();
    await pressButton(page, 'Make the exchange');
    await submitSheet(page, 'Move');
    await pressButton(page, 'Back');
    await pressButton(page, 'Later period');

    await expectBoxes(page, {
      'Box 1': ['A1', 'A2', 'B1', 'B3'],
      'Box 2': ['A3', 'A4', 'B4', 'B2'],
    });
  });

  test('is read-only after 49 hours', async ({ page }) => {
    await setClock(page, '2027-01-11T11:00:00Z');

    await expect(page.getByRole('img', { name: 'B2 beat B3 6–4 6–3' }).first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'B2 beat B3 6–4 6–3' })).toHaveCount(0);
  });
});
