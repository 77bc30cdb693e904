import { pressButton } from './app';
import { expect } from './fixtures';
import { waitForSheetsToClose } from './scores';

export function getBoxCard(page, boxName) {
  return page.getByRole('button', { name: new RegExp(`^${boxName},`) });
}

export function getReviewBox(page, boxName) {
  const heading = page.getByRole('heading', { name: boxName, exact: true });
  return page.getByTestId('review-box').filter({ has: heading });
}

/** Expects the league screen's card for each box to list exactly these names, in order. */
export async function expectBoxes(page, namesByBox) {
  for (const [boxName, expectedNames] of Object.entries(namesByBox)) {
    const listNames = async () => {
      const label = await getBoxCard(page, boxName).getByRole('img').getAttribute('aria-label');
      return label
        .split('. ')
        .slice(1)
        .map((row) => row.split(',')[0]);
    };
    await expect.poll(listNames).toEqual(expectedNames);
  }
}

/** Presses the button `name` in the top sheet, and waits for every sheet to close. */
export async function submitSheet(page, name) {
  await pressButton(page.getByRole('dialog'), name);
  await waitForSheetsToClose(page);
}

/** Confirms the open review, and waits for the league screen to show the new period. */
export async function startPeriod(page, periodNumber) {
  await pressButton(page, `Start period ${periodNumber}`);
  await expect(page.getByText(`Period ${periodNumber} has started.`)).toBeVisible();
  await expect(page.getByTestId('review-list')).toHaveCount(0);
}
