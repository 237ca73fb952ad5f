import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { withGroups } from '../support/projects';
import { sortingArm } from '../support/sortingArm';
import { addRobot } from './device';
import { button, cards, connectRobot, openStored } from './student';

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Each step goes on from the one before. */
const TOUR = {
  editor: () => {},
  'connect screen': (page) => page.getByTestId('connect').tap(),
  'editor with a robot': async (page) => {
    await button(page, 'Back').tap();
    await connectRobot(page);
  },
  'a range': async (page) => {
    await page.getByTestId('select').tap();
    await cards(page).first().tap();
  },
  fit: (page) => page.getByTestId('fit').tap(),
  'motor sheet': async (page) => {
    await page.getByTestId('end-select').tap();
    await page.getByTestId('fit').tap();
    await page.getByTestId('motor-tile').nth(2).getByText('Gripper').tap();
  },
  'frame sheet': async (page) => {
    await button(page, 'Cancel').tap();
    await cards(page).filter({ hasText: 'Grab' }).tap();
    await page.getByRole('textbox', { name: 'Duration' }).fill('5');
    await page.keyboard.press('Enter');
  },
  'frame menu, under a banner': async (page) => {
    await button(page, 'Save').tap();
    await button(page, 'Options for frame 2').tap();
  },
  messages: async (page) => {
    await button(page, 'Close').tap();
    await page.getByTestId('connect').tap();
    await button(page, 'Messages').tap();
  },
  'project list': (page) => page.goto('/'),
  'new project': (page) => button(page, 'New project').tap(),
  settings: (page) => page.goto('/settings'),
  help: (page) => button(page, 'Connecting').tap(),
};

for (const [colorScheme, viewport] of [
  ['light', { width: 1180, height: 820 }],
  ['dark', { width: 360, height: 640 }],
]) {
  test(`a scan finds nothing serious, ${colorScheme} at ${viewport.width}`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await addRobot(page);
    await openStored(page, withGroups(sortingArm(), [2, 3, 4, 'Wave']));
    for (const [place, goThere] of Object.entries(TOUR)) {
      await goThere(page);
      await expect(page.getByTestId('emergency-stop')).toBeVisible();
      expect.soft(await seriousFaults(page), place).toEqual([]);
    }
  });
}
