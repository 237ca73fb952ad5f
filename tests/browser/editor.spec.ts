import { expect, test } from '@playwright/test';
import { largeProject, motor, project, withGroups } from '../support/projects';
import { centreOf, finger } from './device';
import { button, cards, closeSheetWith, holdCard, notesOf, openStored } from './student';

const arm = (frames) =>
  project(
    ['S1', 'S2', 'S3', 'M1'].map((port) => motor(port)),
    frames,
  );
const scrollOf = (page) => page.getByTestId('frame-strip').evaluate((strip) => strip.scrollLeft);

async function dragKnob(page, index, right, down = 0) {
  const from = await centreOf(page.getByTestId('motor-knob').nth(index));
  const touch = await finger(page);
  await touch.down(from);
  await touch.moveTo({ x: from.x + right, y: from.y + down }, 4);
  await touch.up();
}

async function countTouches(page) {
  let touches = 0;
  await page.exposeFunction('touched', () => touches++);
  await page.evaluate(() => addEventListener('touchstart', () => window.touched(), true));
  return () => touches;
}

test('a new frame that changes three motors costs four touches', async ({ page }) => {
  await openStored(page, arm([[1000]]));
  const touches = await countTouches(page);
  await page.getByTestId('add-frame').tap();
  await dragKnob(page, 0, 200, 200);
  await dragKnob(page, 2, -200, 200);
  await dragKnob(page, 3, 200);

  await expect(cards(page).last()).toHaveAccessibleName('Frame 2, 1.00 s, S1 180°, S3 0°, M1 100%');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(touches()).toBe(4);
});

test('a tap on a knob opens its motor, as a tap on the rest of the tile does', async ({ page }) => {
  await openStored(page, arm([[1000]]));
  await page.getByTestId('motor-knob').first().tap();
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Edit motor');
});

test('the frames that held an angle follow it for one more touch', async ({ page }) => {
  await openStored(page, arm([...Array(4).fill([1000]), [1000, { S3: 150 }]]));
  await dragKnob(page, 2, -200, 200);
  await button(page, 'Also change frames 2 to 4').tap();
  await expect(page.getByTestId('frame-lanes')).toHaveText(['0°', '', '', '', '150°']);
});

test('a tablet shows eight short frames either way up, and Fit shows all', async ({ page }) => {
  await openStored(page, withGroups(arm(Array(40).fill([500])), [1, 20, 3]));
  for (const [width, height] of [
    [768, 1024],
    [1024, 768],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(cards(page).nth(7)).toBeInViewport({ ratio: 0.99 });
  }
  await page.getByTestId('fit').tap();
  const whole = page.getByTestId('whole-timeline');
  await whole.tap({ position: { x: (await whole.boundingBox()).width - 3, y: 100 } });
  await expect(page.getByTestId('elapsed')).toHaveText('40.00');
  await page.getByTestId('fit').tap();
  await expect(page.getByLabel(/^Frame 40,/)).toBeInViewport({ ratio: 0.99 });
});

test('Shift-click extends a range, and Escape ends it', async ({ page }) => {
  await openStored(page, arm(Array(6).fill([500])));
  await page.getByTestId('select').click();
  await cards(page).nth(1).click();
  for (const index of [2, 4])
    await cards(page)
      .nth(index)
      .click({ modifiers: ['Shift'] });
  await expect(page.getByLabel(/, Selected$/)).toHaveCount(4);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('selected-range')).toBeHidden();
});

test.describe('a small phone with twelve motors', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('shows every value while scrubbing, and nothing moves under the finger', async ({
    page,
  }) => {
    await page.clock.install();
    await openStored(page, largeProject(20));
    const ruler = await page.getByTestId('ruler').boundingBox();
    const strip = await page.getByTestId('frame-strip').boundingBox();
    const touch = await finger(page);
    await touch.down({ x: ruler.x + 5, y: ruler.y + 24 });
    await touch.moveTo({ x: strip.x + strip.width - 2 }, 4);
    await page.clock.runFor(1000);

    const values = await page
      .getByTestId('all-values')
      .getByText(/\d[°%]/)
      .all();
    expect(values).toHaveLength(12);
    for (const value of values) await expect(value).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByTestId('hint')).toContainText('÷');
    expect(await page.getByTestId('ruler').boundingBox()).toEqual(ruler);
    await touch.up();
    await expect(page.getByTestId('all-values')).toBeHidden();
  });

  test('drops frame 1 on frame 2, however long it rests there', async ({ page }) => {
    await page.clock.install();
    await openStored(page, largeProject(20));
    const second = await centreOf(cards(page).nth(1));
    const touch = await holdCard(page, cards(page).first());
    await touch.moveTo({ x: second.x + 25 }, 4);
    await page.clock.runFor(2000);
    expect(await scrollOf(page)).toBe(0);
    await touch.up();
    await expect.poll(async () => (await notesOf(page)).slice(0, 3)).toEqual(['n2', 'n1', 'n3']);
  });

  test('scrolls the lanes with their names, and counts what lies below', async ({ page }) => {
    await openStored(page, largeProject(20));
    await expect(page.getByTestId('more-below')).toHaveText(['9 more', '4 more']);
    const overTiles = await page.getByTestId('more-below').first().boundingBox();
    const covered = await page.getByTestId('motor-tile').nth(4).getByText('90°').boundingBox();
    expect(overTiles.x).toBeLessThanOrEqual(covered.x);
    expect(overTiles.x + overTiles.width).toBeGreaterThanOrEqual(covered.x + covered.width);
    const note = await page.getByTestId('more-below').last().boundingBox();
    const eighthName = await page.getByTestId('lane-name').nth(7).boundingBox();
    expect(eighthName.y + eighthName.height).toBeLessThanOrEqual(note.y);
    const from = await centreOf(cards(page).first());
    const touch = await finger(page);
    await touch.down(from);
    await touch.moveTo({ x: from.x, y: from.y - 150 }, 4);
    await touch.up();
    await expect(page.getByTestId('lane-name').last()).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByTestId('more-below')).toHaveText(['9 more']);
  });

  test('brings a new motor, and an undone change, into view', async ({ page }) => {
    const eleven = largeProject(0).motors.slice(0, -1);
    await openStored(page, project(eleven, Array(20).fill([1000])));
    const inView = async (port) => {
      for (const testID of ['motor-tile', 'lane-name']) {
        await expect(page.getByTestId(testID).filter({ hasText: port })).toBeInViewport({
          ratio: 0.99,
        });
      }
    };
    await dragKnob(page, 0, 60);
    await page.getByTestId('add-motor').tap();
    await closeSheetWith(page, 'Save');
    await inView('Motor 4');

    await page.getByTestId('frame-strip').evaluate((strip) => (strip.scrollLeft = 900));
    await page.getByTestId('undo').tap();
    await page.getByTestId('undo').tap();
    await inView('S1');
    await expect(page.getByLabel(/^Frame 1,/)).toBeInViewport();
  });
});
