import { expect, test } from '@playwright/test';
import { largeProject, motor, project } from '../support/projects';
import { centreOf, finger } from './device';
import { cards, field, openStored } from './student';

const THUMB = 28;

const slider = (page, port = 'S1') => page.getByRole('slider', { name: `${port} angle slider` });
const angle = (page, port = 'S1') => field(page, `${port} angle`);

async function openSliders(page, stored = project([motor('S1'), motor('S2')], [[1000]])) {
  await openStored(page, stored);
  await cards(page).first().tap();
}

async function pointAt(page, degrees, port = 'S1') {
  const { x, y, width, height } = await slider(page, port).boundingBox();
  return { x: x + THUMB / 2 + ((width - THUMB) * degrees) / 180, y: y + height / 2 };
}

test('a tap on the track sets the angle, and takes the thumb and the focus there', async ({
  page,
}) => {
  await openSliders(page);
  await angle(page, 'S2').tap();
  const point = await pointAt(page, 45);
  await page.touchscreen.tap(point.x, point.y);
  await expect(angle(page)).toHaveValue('45');
  await expect(slider(page)).toBeFocused();
  const thumb = slider(page).locator('> :last-child');
  await expect.poll(async () => (await centreOf(thumb)).x).toBeCloseTo(point.x, -1);
});

test('a swipe up from a slider scrolls, and leaves its angle', async ({ page }) => {
  await openSliders(page, largeProject(2));
  const before = await angle(page, 'S4').inputValue();
  const from = await pointAt(page, 5, 'S4');
  const touch = await finger(page);
  await touch.down(from);
  await touch.moveTo({ x: from.x + 20, y: from.y - 250 });
  await touch.up();
  await expect.poll(async () => (await centreOf(slider(page, 'S4'))).y).toBeLessThan(from.y - 50);
  await expect(angle(page, 'S4')).toHaveValue(before);
});

test('a mouse keeps the slider wherever it strays, until its button is up', async ({ page }) => {
  await openSliders(page);
  const [from, to] = [await pointAt(page, 90), await pointAt(page, 150)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y + 120, { steps: 6 });
  await page.mouse.up();
  await page.mouse.move(from.x, from.y, { steps: 3 });
  await expect(angle(page)).toHaveValue('150');
  await expect(angle(page, 'S2')).toHaveValue('90');
});

test('two fingers move two sliders', async ({ page }) => {
  await openSliders(page);
  const session = await page.context().newCDPSession(page);
  async function touch(type, first, second) {
    const points = [await pointAt(page, first), await pointAt(page, second, 'S2')];
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch('touchStart', 90, 90);
  await touch('touchMove', 100, 80);
  await touch('touchMove', 135, 45);
  await expect(angle(page)).toHaveValue('135');
  await expect(angle(page, 'S2')).toHaveValue('45');
});
