// Children tap twice, slide off buttons and lean on the screen.
import { expect, test } from '@playwright/test';
import { PORTS } from '@/lib/kit';
import { largeProject, motor, project } from '../support/projects';
import { addRobot, centreOf } from './device';
import {
  button,
  cards,
  closeSheetWith,
  connectRobot,
  createProject,
  field,
  holdCard,
  notesOf,
  openStored,
} from './student';

/** The touches carry their own times, so a busy machine cannot pull them apart. */
async function doubleTap(page, point, appears) {
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const touch = (type, touchPoints, after) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + after });
  await touch('touchStart', [point], 0);
  await touch('touchEnd', [], 0.05);
  await expect(appears).toBeVisible();
  await touch('touchStart', [point], 0.15);
  await touch('touchEnd', [], 0.2);
}

test('a double tap on a card leaves the slider that comes up under it alone', async ({ page }) => {
  await openStored(
    page,
    project(
      PORTS.servo.map((port) => motor(port)),
      Array(6).fill([4000]),
    ),
  );
  const card = await cards(page).first().boundingBox();
  await cards(page).first().press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  const sliders = await Promise.all((await sheet.getByRole('slider').all()).map(centreOf));
  const { x, y } = sliders.find((slider) => slider.y > card.y + 48);
  await button(page, 'Cancel').press('Enter');
  await expect(sheet).toBeHidden();

  await doubleTap(page, { x: x - 100, y }, sheet);
  await closeSheetWith(page, 'Save');
  await expect(page.getByTestId('undo')).toBeDisabled();
});

test('a double tap on the offer of a longer frame sets nothing else', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const motors = ['S1', ...PORTS.dc].map((port) => motor(port));
  await openStored(page, project(motors, [[100, { S1: 180 }]]));
  await cards(page).press('Enter');
  const offer = await centreOf(button(page, 'Make it 0.25 s'));
  await page.getByRole('slider', { name: 'M3 speed slider' }).evaluate((slider, y) => {
    const { top, height } = slider.getBoundingClientRect();
    let scroller = slider;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    // Now the slider lies behind the offer.
    scroller.scrollTop += top + height / 2 - y;
  }, offer.y);
  await doubleTap(page, offer, page.getByText('An arrow saves'));
  const texts = await page.getByRole('textbox').evaluateAll((all) => all.map(({ value }) => value));
  expect(texts).toEqual(['250', '', '180', '0', '0', '0', '0']);
});

test('Emergency stop acts as a finger lands, while another rests', async ({ page }) => {
  await addRobot(page);
  await openStored(page, project([motor('M1')], [[10_000, { M1: 60 }]], { loop: true }));
  await connectRobot(page);
  await page.getByTestId('play').tap();
  const turning = () => page.evaluate(() => [...window.robot.turning]);
  await expect.poll(turning).toEqual(['M1']);

  const session = await page.context().newCDPSession(page);
  const resting = { x: 900, y: 200, id: 1 };
  const stopping = { ...(await centreOf(page.getByTestId('emergency-stop'))), id: 2 };
  for (const touchPoints of [[resting], [resting, stopping]]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }
  await expect.poll(turning).toEqual([]);
});

test('one click on Save is enough after a number that gets clamped', async ({ page }) => {
  await openStored(page, project([motor('S1')], [[1000]]));
  await cards(page).click();
  await field(page, 'Duration').fill('50');
  await button(page, 'Save').click({ delay: 150 });
  await expect(cards(page)).toContainText('0.10 s');
  await expect(page.getByRole('alert')).toContainText('so it is now 100 ms');
});

test('a refused Save gives its reason beside the button', async ({ page }) => {
  await openStored(page, project([motor('S1')], [[1000]]));
  await cards(page).tap();
  await field(page, 'Note').fill('x'.repeat(61));
  await button(page, 'Save').tap();
  await expect(page.getByText('Not saved. Note: That is too long.')).toBeInViewport();
});

test('the browser’s Back leads from a new project to the list', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Arm');
  await expect(page).toHaveURL(/project\//);
  await page.goBack();
  await expect(page).toHaveURL(/\/$/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a double tap that closes a sheet does not move the playhead beneath', async ({ page }) => {
  await openStored(page, largeProject(12));
  const { y } = await centreOf(page.getByTestId('ruler'));
  await page.getByTestId('motor-tile').first().press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await doubleTap(page, { x: 1000, y }, button(page, 'Play'));
  await expect(page.getByTestId('elapsed')).toHaveText('0.00');
});

test('Undo in the middle of a drag moves no other frame in place of the held one', async ({
  page,
}) => {
  await openStored(page, largeProject(4));
  await (await holdCard(page, cards(page).first())).up();
  await closeSheetWith(page, 'Delete');
  const touch = await holdCard(page, cards(page).first());
  await touch.moveTo(await centreOf(cards(page).nth(2)));
  await page.keyboard.press('Control+z');
  await touch.up();
  await expect(page.getByTestId('held-card')).toBeHidden();
  expect(await notesOf(page)).toEqual(['n1', 'n2', 'n3', 'n4']);
});
