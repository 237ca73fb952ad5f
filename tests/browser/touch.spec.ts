import { expect, test } from '@playwright/test';
import { largeProject, motor, project } from '../support/projects';
import { centreOf, finger } from './device';
import {
  button,
  cards,
  closeSheetWith,
  createProject,
  field,
  holdCard,
  notesOf,
  openStored,
  playFor,
} from './student';

const scrollOf = (page) => page.getByTestId('frame-strip').evaluate((strip) => strip.scrollLeft);

async function slideToEnd(page, side) {
  const slider = page.getByRole('slider', { name: 'Servo 1 angle slider' });
  const { x, width } = await slider.boundingBox();
  const touch = await finger(page);
  await touch.down(await centreOf(slider));
  await touch.moveTo({ x: side === 'left' ? x : x + width });
  await touch.up();
}

test('a student builds a waving arm, smooths it, undoes that and plays it', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await createProject(page, 'Wave');
  await page.getByTestId('add-motor').tap();
  await closeSheetWith(page, 'Save');
  for (const side of ['right', 'left']) {
    await page.getByTestId('add-frame').tap();
    await cards(page).last().tap();
    await slideToEnd(page, side);
    await closeSheetWith(page, 'Save');
  }
  await expect(page.getByTestId('frame-lanes')).toHaveText(['180°', '0°']);

  await (await holdCard(page, cards(page).first())).up();
  await closeSheetWith(page, 'Smooth');
  await expect(page.getByTestId('frame-lanes')).toHaveText([
    '99°',
    '122°',
    '148°',
    '171°',
    '180°',
    '0°',
  ]);
  await page.getByTestId('undo').tap();
  await expect(cards(page)).toHaveCount(2);

  await expect(page.getByTestId('play')).toBeDisabled();
  await page.getByTestId('practice-robot').tap();
  await playFor(page, 2500);
  await page.getByTestId('connect').tap();
  await button(page, 'Messages').tap();
  const sent = (await page.getByTestId('messages').innerText()).match(/(?<=S,S1,)\d+/g).reverse();
  expect([sent.length, sent[19], sent[39]]).toEqual([40, '180', '0']);
});

test('a swipe scrolls, and picks no card up', async ({ page }) => {
  await openStored(page, largeProject(200));
  const touch = await finger(page);
  await touch.down(await centreOf(cards(page).nth(8)));
  await touch.moveTo({ x: 100 }, 4);
  await touch.up();
  await expect.poll(() => scrollOf(page)).toBeGreaterThan(300);
  await expect(page.getByLabel(/^Frame 1,/)).not.toBeInViewport();
  await expect(page.getByTestId('undo')).toBeDisabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  // Those in view, and however far the swipe went at most 800 points to either side.
  expect(await cards(page).count()).toBeLessThan(40);
});

test('a card held past the end scrolls the strip, and lands in one undo step', async ({ page }) => {
  await openStored(page, largeProject(200));
  const { x, width } = await page.getByTestId('frame-strip').boundingBox();
  const touch = await holdCard(page, cards(page).first());
  await touch.moveTo({ x: x + width + 50 });
  await expect.poll(() => scrollOf(page)).toBeGreaterThan(2000);
  await touch.moveTo({ x: x + width / 2 });
  await touch.up();

  const moved = cards(page).filter({ has: page.getByText('n1', { exact: true }) });
  await expect(moved).toHaveAccessibleName(/^Frame [1-9]\d+,/);
  await page.getByTestId('undo').tap();
  await expect.poll(async () => (await notesOf(page))[0]).toBe('n1');
  await expect(page.getByTestId('undo')).toBeDisabled();
});

test('dragging the playhead turns the dial, with no robot', async ({ page }) => {
  await openStored(page, project([motor('S1')], [[1000, { S1: 180 }]]));
  const ruler = await page.getByTestId('ruler').boundingBox();
  const touch = await finger(page);
  await touch.down({ x: ruler.x + 2, y: ruler.y + 30 });
  await touch.moveTo({ x: ruler.x + ruler.width / 2 });

  await expect(page.getByTestId('motor-tile')).toContainText('135°');
  await expect(page.getByTestId('dial')).toHaveAttribute('style', /rotate\(135/);
  await touch.up();
});

test('play keeps the active frame in view', async ({ page }) => {
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openStored(page, project([motor('S1')], Array(20).fill([100])));
  await page.getByTestId('practice-robot').tap();
  await playFor(page, 2500);
  await expect(cards(page).last()).toHaveAccessibleName(/^Frame 20,/);
  await expect(cards(page).last()).toBeInViewport({ ratio: 0.99 });
  expect(await centreOf(page.getByTestId('active-frame'))).toEqual(
    await centreOf(cards(page).last()),
  );
});

test('a held stepper repeats', async ({ page }) => {
  await openStored(page, project([motor('S1')], [[1000]]));
  await cards(page).tap();
  const touch = await finger(page);
  await touch.down(await centreOf(button(page, 'Increase S1 angle')));
  await expect(field(page, 'S1 angle')).toHaveValue(/^1\d\d$/);
  await touch.up();
});
