import { expect, test } from '@playwright/test';
import { withGroups } from '../support/projects';
import { carrying, staircase } from '../support/rangeTasks';
import { addRobot, centreOf, finger } from './device';
import {
  button,
  cards,
  closeSheetWith,
  connectRobot,
  openStored,
  playFor,
  takeLines,
} from './student';

const card = (page, number) => cards(page).and(page.getByLabel(`Frame ${number},`));
const summary = (page) => page.getByTestId('range-summary');

async function tap(page, ...testIDs) {
  for (const testID of testIDs) await page.getByTestId(testID).tap();
}

/** How often a finger lands on the page during `task`. */
async function touchesFor(page, task) {
  await page.evaluate(() => {
    window.countTouch ??= () => window.touches++;
    window.touches = 0;
    window.addEventListener('touchstart', window.countTouch, true);
  });
  await task();
  return page.evaluate(() => window.touches);
}

/** In Fit, taps the middle of one of `count` equal frames. */
async function tapInFit(page, number, count) {
  const { x, y, width, height } = await page.getByTestId('whole-timeline').boundingBox();
  await page.touchscreen.tap(x + (width * (number - 0.5)) / count, y + height / 2);
}

/** Taps where the cards are, so that no scrolling goes uncounted. */
async function select(page, first, last) {
  await tap(page, 'select');
  for (const number of [first, last]) {
    const { x, y } = await centreOf(card(page, number));
    await page.touchscreen.tap(x, y);
  }
  await expect(summary(page)).toContainText(`Frames ${first} to ${last}`);
}

test('six frames play four times in 7 touches, and one edit changes every pass', async ({
  page,
}) => {
  await page.clock.install();
  await addRobot(page);
  await openStored(page, staircase(6));
  await connectRobot(page);
  const repeating = await touchesFor(page, async () => {
    await select(page, 1, 6);
    await tap(page, 'repeat-range');
    // Any sooner, a tap near the last one counts as half of a double tap.
    await page.waitForTimeout(500);
    await page.getByRole('radio', { name: '4', exact: true }).tap();
    await closeSheetWith(page, 'Save');
  });
  expect(repeating).toBeLessThanOrEqual(7);
  await expect(page.getByTestId('group-bracket')).toHaveText('Repeat × 4');
  await expect(page.getByTestId('total')).toContainText('12.00 s');

  const editing = await touchesFor(page, async () => {
    const knob = await centreOf(page.getByTestId('motor-knob'));
    const touch = await finger(page);
    await touch.down(knob);
    await touch.moveTo({ x: knob.x + 80 });
    await touch.up();
  });
  expect(editing).toBe(1);
  await expect(card(page, 6)).toHaveAccessibleName(/1\d\d°/);
  const [, angle] = /(\d+)°/.exec(await card(page, 6).getAttribute('aria-label'));
  await playFor(page, 13_000);
  expect((await takeLines(page)).filter((line) => line === `S,S1,${angle}`)).toHaveLength(4);
});

test('twelve frames are 30% slower in 6 touches', async ({ page }) => {
  await openStored(page, staircase(12));
  const touches = await touchesFor(page, async () => {
    await select(page, 1, 12);
    await tap(page, 'slower', 'slower', 'slower');
  });
  expect(touches).toBeLessThanOrEqual(6);
  await expect(summary(page)).toContainText('7.80 s');
});

test('eleven frames of a long timeline are retraced in 5 touches, in Fit', async ({ page }) => {
  await openStored(page, staircase(16));
  const touches = await touchesFor(page, async () => {
    await tap(page, 'fit', 'select');
    await tapInFit(page, 4, 16);
    await tapInFit(page, 14, 16);
    await tap(page, 'add-backwards');
  });
  expect(touches).toBeLessThanOrEqual(5);
  await expect(summary(page)).toContainText('Frames 15 to 25');
  await tap(page, 'fit');
  await expect(card(page, 24)).toHaveAccessibleName(/ 50°/);
  await expect(card(page, 25)).toHaveAccessibleName(/ 40°/);
});

test('a gripper is tightened through the frames that hold it in 4 touches', async ({ page }) => {
  await openStored(page, carrying());
  const touches = await touchesFor(page, async () => {
    await card(page, 2).tap();
    await button(page, 'Decrease Gripper angle').tap();
    await closeSheetWith(page, 'Save');
    await button(page, 'Also change frames 3 to 5').tap();
  });
  expect(touches).toBeLessThanOrEqual(4);
  await expect(card(page, 2)).toHaveAccessibleName(/Gripper 59°/);
  for (const number of [3, 4, 5]) {
    await expect(card(page, number)).not.toHaveAccessibleName(/Gripper/);
  }
});

test('Shift-click extends a range, and Escape closes a sheet before it ends the range', async ({
  page,
}) => {
  await openStored(page, staircase(6));
  await select(page, 2, 3);
  await card(page, 5).click({ modifiers: ['Shift'] });
  await expect(summary(page)).toContainText('Frames 2 to 5');

  await tap(page, 'range-more');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(summary(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('loop')).toBeVisible();
});

test('the tools keep to one row on the screen, with Stop among them', async ({ page }) => {
  await openStored(page, withGroups(staircase(12), [1, 12, 20]));
  await tap(page, 'select', 'select-all');
  for (const size of [
    '360x640',
    '640x360',
    '700x1000',
    '744x1133',
    '768x1024',
    '1024x768',
    '1180x820',
    '1366x1024',
  ]) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await expect(async () => {
      const [stop, words, more] = await Promise.all(
        ['stop', 'range-summary', 'range-more'].map((id) => page.getByTestId(id).boundingBox()),
      );
      expect(more.y, size).toBe(stop.y);
      expect(more.x + more.width, size).toBeLessThan(width);
      expect(words.width, size).toBeGreaterThan(40);
    }).toPass({ timeout: 5000 });
  }
});
