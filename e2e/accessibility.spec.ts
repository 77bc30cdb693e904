import axe from 'axe-core';

import { chooseOption, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

const MIN_TOUCH_SIZE = 48;

/** Waits until no sheet or tab is still moving, so that colours and sizes are final. */
async function waitForStableLayout(page) {
  let previousHtml;
  await expect
    .poll(async () => {
      const html = await page.locator('#root').innerHTML();
      const isStable = html === previousHtml;
      previousHtml = html;
      return isStable;
    })
    .toBe(true);
}

async function listSeriousViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function listSmallTargets(page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab]')
    .evaluateAll(
      (targets, minSize) =>
        targets
          .filter(
            (target) =>
              target.offsetWidth > 0 && Math.min(target.offsetWidth, target.offsetHeight) < minSize,
          )
          .map(
            (target) =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth}×${target.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

async function checkScreen(page, name) {
  await waitForStableLayout(page);
  expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `touch targets on ${name}`).toEqual([]);
}

async function checkTabs(page, tabNames) {
  for (const name of tabNames) {
    await openTab(page, name);
    await checkScreen(page, name);
  }
}

async function pressFirstButton(page, name) {
  await page.getByRole('button', { name }).first().click();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test.beforeEach(async ({ page }) => {
      await page.addInitScript(axe.source);
      await page.goto('/?sample');
      await page.getByTestId('event-card').first().waitFor({ timeout: 60_000 });
    });

    test('the main tabs and the wizard are accessible', async ({ page }) => {
      await checkTabs(page, ['Players', 'Settings', 'Events']);
      for (const label of ['Create event', 'Next', 'Next', 'Select all', 'Next', 'Next', 'Next']) {
        await pressButton(page, label);
        await checkScreen(page, await page.getByText(/^New event · Step/).textContent());
      }
    });

    test('a tournament is accessible', async ({ page }) => {
      await pressButton(page, /^Winter Singles Cup/);
      await checkTabs(page, ['Draw', 'Standings', 'Players', 'Actions', 'Schedule']);
      await pressFirstButton(page, /^Move the match/);
      await checkScreen(page, 'Move');
      await pressButton(page, /^Enter score/);
      await chooseOption(page, / won$/);
      await checkScreen(page, 'score entry');
    });

    test('a social is accessible', async ({ page }) => {
      await pressButton(page, /^Padel Club Night/);
      await checkTabs(page, ['Rounds', 'Standings', 'Players', 'Actions', 'Schedule']);
    });

    test('a league is accessible', async ({ page }) => {
      await pressButton(page, /^Padel pyramid/);
      await checkTabs(page, ['Moves', 'Players', 'Actions', 'Boxes']);
      await pressButton(page, /^Box 1 in the pyramid/);
      await checkScreen(page, 'a box');
      await pressButton(page, 'Back');
      await pressButton(page, 'Start next period');
      await checkScreen(page, 'the review');
    });
  });
}
