import { createSamplePlayers } from '../dev/sample/players';
import { chooseOption, openApp, openTab, pressButton, seedPlayers } from './support/app';
import { expect, test } from './support/fixtures';

async function pasteList(page, text) {
  await pressButton(page, /^Paste a list/);
  await page.getByLabel('List of players').fill(text);
  await pressButton(page, 'Check the list');
}

test.beforeEach(({ page }) => openApp(page));

test('150 members are pasted from a spreadsheet and survive a reload', async ({ page }) => {
  const rows = createSamplePlayers(150).map(({ name, gender, rating }) =>
    [...name.split(' '), gender, rating, 'Asthma'].join('\t'),
  );
  await openTab(page, 'Players');
  await pasteList(
    page,
    ['Members 2027', 'First name\tSurname\tSex\tRating\tMedical notes', ...rows].join('\n'),
  );
  await expect(page.getByText('Not read or stored: Medical notes.')).toBeVisible();
  await pressButton(page, 'Add 150 players');
  await expect(page.getByTestId('toast')).toContainText('Added 150 players.');

  await page.reload();
  await page.getByRole('searchbox').fill('zoe marchetti');
  await expect(page.getByRole('button', { name: 'Zoë Marchetti' })).toContainText(
    'Female · Rating 8.68',
  );
});

test('a chat list in the doubles wizard selects known players, adds new ones and keeps its pairs', async ({
  page,
}) => {
  await seedPlayers(page, createSamplePlayers(6));
  await pressButton(page, 'Create event');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Doubles');
  await pressButton(page, 'Next');

  await pasteList(page, 'Sunday doubles\n1. Amara Okafor & tom reid\n2. Priya / Ann Lee');
  await chooseOption(page.getByLabel('Gender of Ann Lee'), 'Female');
  await pressButton(page, 'Enter 4 players');

  await expect(page.getByText('4 of 7 players')).toBeVisible();
  await openTab(page, 'Pairs (2)');
  await expect(page.getByLabel('Unpair Amara Okafor / Tom Reid')).toBeVisible();
  await expect(page.getByLabel('Unpair Priya Shah / Ann Lee')).toBeVisible();
});
