import { createSmallClubEvents } from '../test/support/smallClub';
import { SPECIAL_NAMES, SPECIAL_PLAYERS } from '../test/support/specialNames';
import { chooseOption, openApp, openTab, pressButton, seedEvent } from './support/app';
import { expect, test } from './support/fixtures';

const [KNOCKOUT, GROUPS, SOCIAL, LEAGUE] = createSmallClubEvents(SPECIAL_PLAYERS);

async function expectNames(scope) {
  for (const name of SPECIAL_NAMES) {
    await expect(scope.getByText(name).filter({ visible: true }).first()).toBeVisible();
  }
}

test.beforeEach(({ page }) => openApp(page));

test('names typed into the form are listed unchanged after a reload', async ({ page }) => {
  await openTab(page, 'Players');
  await pressButton(page, 'Add the first player');
  await chooseOption(page, 'Other');
  for (const name of SPECIAL_NAMES) {
    await page.getByLabel('Name').fill(name);
    await pressButton(page, 'Add player');
    await expect(page.getByText(`${name} is added.`)).toBeVisible();
  }
  await page.reload();
  await expectNames(page);
});

for (const [event, tabName] of [
  [KNOCKOUT, 'Draw'],
  [GROUPS, 'Draw'],
  [SOCIAL, 'Standings'],
  [LEAGUE, 'Players'],
]) {
  test(`the ${tabName} tab of the ${event.kind} ${event.name} shows names as text`, async ({
    page,
  }) => {
    await seedEvent(page, event);
    await openTab(page, tabName);
    await expectNames(page);
  });
}

test('the printed draw sheet shows names as text', async ({ page }) => {
  await seedEvent(page, KNOCKOUT);
  await openTab(page, 'Actions');
  await pressButton(page, /Print /);
  await expectNames(page.frameLocator('iframe[title="Printed page"]'));
});
