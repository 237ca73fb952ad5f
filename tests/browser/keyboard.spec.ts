import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { button, cards, field, openStored } from './student';

test.beforeEach(({ page }) => openStored(page, project([motor('S1')], [[1000]])));

test('the usual keys undo and redo', async ({ page }) => {
  await page.getByTestId('add-frame').click();
  for (const [keys, count] of [
    ['Control+z', 1],
    ['Control+y', 2],
    ['Meta+z', 1],
    ['Meta+Shift+z', 2],
  ]) {
    await page.keyboard.press(keys);
    await expect(cards(page)).toHaveCount(count);
  }
});

test('a frame can be edited without a pointer', async ({ page }) => {
  await cards(page).press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.getByRole('slider', { name: 'S1 angle slider' }).press('ArrowRight');
  await button(page, 'Save').press('Enter');
  await expect(cards(page)).toHaveAccessibleName(/S1 91°/);
  await expect(cards(page)).toBeFocused();

  await page.getByRole('slider', { name: 'Playhead' }).press('ArrowLeft');
  await expect(page.getByTestId('elapsed')).toHaveText('0.90');
});

test('under a sheet, Tab reaches Emergency stop and nothing else outside it', async ({ page }) => {
  await cards(page).press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  const outside = new Set();
  for (let presses = 0; presses < 25; presses++) {
    await page.keyboard.press('Tab');
    const label = await page.evaluate(
      () => !document.activeElement.closest('[role=dialog]') && document.activeElement.ariaLabel,
    );
    if (label) outside.add(label);
  }
  expect([...outside]).toEqual(['Emergency stop']);
});

test('the space bar works a switch', async ({ page }) => {
  await page.getByTestId('loop').press('Space');
  await expect(page.getByTestId('loop')).toBeChecked();
});

for (const [way, leave] of [
  ['Escape', (page) => page.keyboard.press('Escape')],
  ['the browser’s Back', (page) => page.evaluate(() => history.back())],
  ['a tap beside the sheet', (page) => page.touchscreen.tap(20, 400)],
]) {
  test(`${way} asks before it loses a changed draft`, async ({ page }) => {
    await cards(page).tap();
    await field(page, 'S1 angle').fill('120');
    await leave(page);
    await button(page, 'Keep editing').tap();
    await button(page, 'Save').tap();
    await expect(cards(page)).toHaveAccessibleName(/S1 120°/);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL(/project\/project-1$/);
  });
}
