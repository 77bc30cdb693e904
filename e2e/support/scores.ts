import { expect } from '@playwright/test';

import { pressButton } from './app';

export function getScoreSheet(page) {
  return page.getByRole('dialog', { name: /(Enter|Correct) the score/ });
}

/** Taps side A's name (`sideIndex` 0) or side B's in the open score sheet, and returns that name. */
export async function chooseWinner(page, sideIndex = 0) {
  const side = getScoreSheet(page).getByRole('radio', { name: / won$/ }).nth(sideIndex);
  await side.click();
  return (await side.getAttribute('aria-label')).replace(/ won$/, '');
}

export async function saveScore(page) {
  await pressButton(getScoreSheet(page), 'Save');
  await waitForSheetsToClose(page);
}

export async function waitForSheetsToClose(page) {
  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
}

/** Enters a win by taps in the open score sheet, and returns the winner's name. */
export async function enterWin(page, { sideIndex = 0, sets = ['6–4', '6–3'] } = {}) {
  const winnerName = await chooseWinner(page, sideIndex);
  for (const name of sets)
    await getScoreSheet(page).getByRole('radio', { name, exact: true }).click();
  await saveScore(page);
  return winnerName;
}
