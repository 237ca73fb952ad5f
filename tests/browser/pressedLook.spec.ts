import { expect, test } from '@playwright/test';
import { largeProject } from '../support/projects';
import { centreOf, finger } from './device';
import { button, cards, openStored } from './student';

const SHRUNK = /^matrix\(0\.97,/;

test.beforeEach(({ page }) => openStored(page, largeProject(40)));

for (const [ending, slide] of [
  ['lifts', 0],
  ['slides off and lifts', 200],
]) {
  test(`a button looks pressed until the finger ${ending}`, async ({ page }) => {
    const toStart = button(page, 'Go to start');
    const middle = await centreOf(toStart);
    const touch = await finger(page);
    await touch.down(middle);
    await expect(toStart).toHaveCSS('transform', SHRUNK);
    if (slide) await touch.moveTo({ x: middle.x + slide });
    await touch.up();
    await expect(toStart).toHaveCSS('transform', 'none');
  });
}

test('a card looks pressed until the finger scrolls the strip', async ({ page }) => {
  // While selecting, a slow finger picks no card up.
  await page.getByTestId('select').tap();
  const card = cards(page).nth(5);
  const middle = await centreOf(card);
  const touch = await finger(page);
  await touch.down(middle);
  await expect(card).toHaveCSS('transform', SHRUNK);
  await touch.moveTo({ x: middle.x - 100 });
  await expect(card).toHaveCSS('transform', 'none');
});
