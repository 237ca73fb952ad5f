// The specification's acceptance checks. Check 8 needs a system's settings, so only phones have it.
import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { sortingArm } from '../support/sortingArm';
import { addRobot, centreOf, storeProjects } from './device';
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
  playFor,
  takeLines,
} from './student';

const sweep = project([motor('S1')], [[1000, { S1: 180 }]]);

test.beforeEach(({ page }) => addRobot(page));

test('1. First launch', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(button(page, 'New project')).toBeVisible();
});

test('2. Create and list', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Arm');
  await expect(page.getByTestId('motor-tile')).toHaveCount(0);
  await expect(cards(page)).toHaveCount(0);
  await button(page, 'Back').tap();
  await expect(page.getByTestId('project-card')).toContainText('Arm');
});

test('3. Unique ports', async ({ page }) => {
  await openStored(page, sweep);
  await page.getByTestId('add-motor').tap();
  const ports = page.getByRole('radiogroup', { name: 'Port' }).getByRole('radio');
  await expect(ports).toHaveText(['S2', 'S3', 'S4', 'S5', 'S6', 'S7', 'S8']);
});

test('4. Duration bounds', async ({ page }) => {
  await openStored(page, project([motor('S1')], [[1000]]));
  await cards(page).tap();
  await field(page, 'Duration').fill('50');
  await field(page, 'Duration').press('Enter');
  await expect(field(page, 'Duration')).toHaveValue('100');
  await expect(page.getByRole('alert')).toContainText('so it is now 100 ms');
});

test('5. Servo interpolation', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await button(page, 'Settings').tap();
  await page.getByRole('radio', { name: '100 ms' }).tap();
  await button(page, 'Back').tap();
  await createProject(page, 'Arm');
  await page.getByTestId('add-motor').tap();
  await closeSheetWith(page, 'Save');
  await page.getByTestId('add-frame').tap();
  await cards(page).tap();
  await field(page, 'Servo 1 angle').fill('180');
  await closeSheetWith(page, 'Save');
  await connectRobot(page);

  await playFor(page, 1500);
  const angles = [99, 108, 117, 126, 135, 144, 153, 162, 171, 180];
  expect(await takeLines(page)).toEqual(angles.map((angle) => `S,S1,${angle}`));
});

test('6. Reversed servo', async ({ page }) => {
  await page.clock.install();
  await openStored(page, sweep);
  await connectRobot(page);
  await page.getByTestId('motor-tile').tap();
  await page.getByRole('switch', { name: 'Reverse direction' }).tap();
  await closeSheetWith(page, 'Save');

  await playFor(page, 1500);
  expect((await takeLines(page)).at(-1)).toBe('S,S1,0');
});

test('7. End of timeline', async ({ page }) => {
  await page.clock.install();
  await openStored(page, project([motor('M1')], [[1000, { M1: 60 }]]));
  await connectRobot(page);

  await playFor(page, 1500);
  const speeds = (await takeLines(page)).filter((line) => line.startsWith('D,'));
  expect(speeds).toEqual(['D,M1,60', 'D,M1,0']);
});

test('9. Wrong device', async ({ page }) => {
  await page.clock.install();
  await openStored(page, sweep);
  await page.evaluate(() => (window.robot.silent = true));
  await page.getByTestId('connect').tap();
  await page.getByTestId('find-robot').tap();
  await expect.poll(() => takeLines(page)).toContain('HELLO');

  await page.clock.runFor(3000);
  await expect(page.getByText('This device is not a supported robot.')).toBeVisible();
  await expect(page.getByTestId('connection-badge')).toHaveText('No robot');
  expect(await page.evaluate(() => window.robot.isConnected())).toBe(false);
});

test('10. Connection drop', async ({ page }) => {
  await openStored(page, { ...sweep, loop: true });
  await connectRobot(page);
  await page.getByTestId('play').tap();
  await expect(page.getByText('Your robot is following the timeline.')).toBeVisible();

  await page.evaluate(() => {
    window.robot.drop();
    window.robot.lines.length = 0;
  });
  await expect(page.getByText('Robot disconnected')).toBeVisible();
  await expect(page.getByText('Press Play to see your robot move.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...new Set(window.robot.lines)]))
    .toEqual(['HELLO', 'STOP']);
});

test('11. Language', async ({ page }) => {
  await storeProjects(page, [sweep]);
  await page.goto('/');
  await button(page, 'Settings').tap();
  await page.getByRole('radio', { name: '简体中文' }).tap();
  await button(page, '返回').tap();

  await expect(page.getByTestId('project-card')).toContainText('1 个电机 · 1 帧');
  const latinWords = (await page.locator('body').innerText()).match(/[a-z]+/gi);
  expect(latinWords).toEqual(['Arm']);
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('12. Persistence', async ({ context, page }) => {
  await openStored(page, sortingArm());
  const target = await centreOf(cards(page).nth(2));
  const touch = await holdCard(page, cards(page).first());
  await touch.moveTo(target);
  await touch.up();
  const reordered = ['Grab', 'Carry', 'Reach', 'Drop'];
  await expect.poll(async () => (await notesOf(page)).slice(0, 4)).toEqual(reordered);

  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  await reopened.getByTestId('project-card').tap();
  await expect.poll(async () => (await notesOf(reopened)).slice(0, 4)).toEqual(reordered);
});
