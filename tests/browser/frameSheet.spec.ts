import { expect, test } from '@playwright/test';
import { PORTS } from '@/lib/kit';
import { motor, project } from '../support/projects';
import { addRobot, centreOf, finger } from './device';
import { button, cards, closeSheetWith, connectRobot, field, openStored } from './student';

const servos = PORTS.servo.map((port) => motor(port));
const slider = (page, port) => page.getByRole('slider', { name: `${port} angle slider` });
const WHOLLY = { ratio: 1 };

async function openEightServos(page, width, height) {
  await page.setViewportSize({ width, height });
  await openStored(page, project(servos, [[1000]]));
  await cards(page).press('Enter');
}

/** Scrolls to the last servo, and slides it to its end without lifting. */
async function slideLastServo(page) {
  const last = slider(page, 'S8');
  await last.scrollIntoViewIfNeeded();
  const place = await last.boundingBox();
  const touch = await finger(page);
  await touch.down(await centreOf(last));
  await touch.moveTo({ x: place.x + place.width });
  await expect(field(page, 'S8 angle')).toHaveValue('180');
  return { place, touch };
}

async function saveClampedDuration(page) {
  await cards(page).press('Enter');
  await field(page, 'Duration').fill('20000');
  await closeSheetWith(page, 'Save');
}

for (const [width, height, systemBars] of [
  [1180, 820, 44],
  [1024, 768, 44],
  [1024, 600, 72],
  [960, 600, 72],
]) {
  test(`eight servos fit ${width} x ${height} without scrolling`, async ({ page }) => {
    await openEightServos(page, width, height - systemBars);
    await expect(field(page, 'Duration')).toBeInViewport(WHOLLY);
    await expect(slider(page, 'S8')).toBeInViewport(WHOLLY);
  });
}

test('a low tablet pairs the servos, whatever DC motors were added between them', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 528 });
  await openStored(page, project(servos.toSpliced(1, 0, motor('M1')), [[1000]]));
  await cards(page).press('Enter');
  await expect(slider(page, 'S8')).toBeInViewport(WHOLLY);
});

test('a tablet with room keeps its long sliders, also once a keyboard lowers it', async ({
  page,
}) => {
  await openEightServos(page, 1024, 768);
  await field(page, 'S1 angle').tap();
  await page.setViewportSize({ width: 1024, height: 520 });
  await expect(slider(page, 'S8')).not.toBeInViewport();
  expect((await slider(page, 'S1').boundingBox()).width).toBeGreaterThan(2 * 180);
});

test('"too fast" moves nothing in mid-slide, though a field far above has the focus', async ({
  page,
}) => {
  await openEightServos(page, 360, 640);
  await field(page, 'Duration').fill('100');
  const { place } = await slideLastServo(page);
  await expect(button(page, 'Make it 0.25 s')).toBeInViewport(WHOLLY);
  expect(await slider(page, 'S8').boundingBox()).toEqual(place);
  await expect(slider(page, 'S8')).toBeInViewport(WHOLLY);
});

test('a clamp is in view though its field has scrolled away, and still after Save', async ({
  page,
}) => {
  await openEightServos(page, 360, 640);
  await field(page, 'Duration').fill('20000');
  const { touch } = await slideLastServo(page);
  await touch.up();
  const warning = page.getByText('so it is now 10000 ms');
  await expect(warning).toBeInViewport(WHOLLY);
  await closeSheetWith(page, 'Save');
  await expect(warning).toBeInViewport(WHOLLY);
});

test('a held stepper repeats, and stays under the finger as a banner comes', async ({ page }) => {
  await addRobot(page);
  await openStored(page, project([motor('S1')], [[1000]]));
  await connectRobot(page);
  await cards(page).tap();
  const less = button(page, 'Decrease S1 angle');
  const place = await centreOf(less);
  const angle = async () => Number(await field(page, 'S1 angle').inputValue());
  const touch = await finger(page);
  await touch.down(place);
  await expect.poll(angle).toBeLessThan(89);

  await page.evaluate(() => window.robot.drop());
  await expect(page.getByText('Robot disconnected')).toBeInViewport();
  await expect.poll(angle).toBeLessThan(80);
  expect(await centreOf(less)).toEqual(place);
  await touch.up();
  await expect.poll(() => centreOf(less)).not.toEqual(place);
});

test('the Motor sheet stays put as its type changes', async ({ page }) => {
  await openStored(page, project([motor('S1')]));
  await page.getByTestId('motor-tile').press('Enter');
  const dc = page.getByRole('radio', { name: 'DC motor' });
  const { y } = await centreOf(dc);
  await dc.tap();
  await expect(page.getByRole('alert')).toContainText('resets this motor');
  expect((await centreOf(dc)).y).toBeCloseTo(y);
});

test('three banners leave a sideways phone room for the controls', async ({ page }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await addRobot(page);
  await openStored(page, project([motor('S1'), motor('M1')], [[1000, { M1: 60 }]]));
  await connectRobot(page);
  await saveClampedDuration(page);
  await page.getByTestId('play').tap();
  await expect.poll(() => page.evaluate(() => [...window.robot.turning])).toEqual(['M1']);
  await page.evaluate(() => {
    window.robot.silent = true;
    window.robot.drop();
  });
  await expect(page.getByTestId('banners').getByRole('alert')).toHaveCount(3);

  await cards(page).press('Enter');
  await slider(page, 'S1').evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  for (const control of [slider(page, 'S1'), field(page, 'Duration'), button(page, 'Save')]) {
    await expect(control).toBeInViewport({ ratio: 0.95 });
  }
});
