// Children tap twice, slide off buttons and lean on the screen.
import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { addRobot, centreOf, storeProjects } from './device';
import { button, cards, connectRobot, createProject, field, openStored } from './student';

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

test('a double tap on Delete does not confirm it', async ({ page }) => {
  await storeProjects(page, [project([])]);
  await page.goto('/');
  await button(page, 'Options for Arm').tap();
  await button(page, 'Delete').tap();
  const confirm = await button(page, 'Delete project').boundingBox();
  await button(page, 'Cancel').tap();
  await button(page, 'Options for Arm').tap();
  const row = await button(page, 'Delete').boundingBox();
  const onBoth = { x: confirm.x + confirm.width / 2, y: Math.max(row.y, confirm.y) + 8 };

  await doubleTap(page, onBoth, button(page, 'Delete project'));
  await button(page, 'Cancel').tap();
  await expect(page.getByTestId('project-card')).toBeVisible();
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
