// The app as a web page: its tabs, its address and its requests.
import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { addRobot } from './device';
import { button, cards, connectRobot, createProject, openStored } from './student';

const driving = project([motor('M1')], [[10_000, { M1: 60 }]], { loop: true });
const turning = (page) => page.evaluate(() => [...window.robot.turning]);

async function drive(page) {
  await addRobot(page);
  await openStored(page, driving);
  await connectRobot(page);
  await page.getByTestId('play').tap();
  await expect.poll(() => turning(page)).toEqual(['M1']);
}

test('hiding the tab stops the robot', async ({ page }) => {
  await drive(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => turning(page)).toEqual([]);
});

test('leaving the project by the browser’s Back stops the robot', async ({ page }) => {
  await drive(page);
  await page.goBack();
  await expect.poll(() => turning(page)).toEqual([]);
  await expect(page.getByTestId('project-card')).toBeVisible();
});

test('an edit made just before a reload is kept, and Back still leads to the list', async ({
  page,
}) => {
  await page.goto('/');
  await createProject(page, 'Arm');
  await page.getByTestId('add-frame').tap();
  // As a person would, this takes a moment to answer the browser's question.
  page.on('dialog', (dialog) => setTimeout(() => dialog.accept(), 500));
  await page.reload();
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'Back').tap();
  await expect(page.getByTestId('project-card')).toContainText('1 frame');
});

test('a second tab says that the app is already open, until the first closes', async ({
  context,
  page,
}) => {
  await openStored(page, driving);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is already open')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('project-card')).toBeVisible();
});

test('an address of something that is gone leads back', async ({ page }) => {
  await openStored(page, driving);
  await page.goto('/project/project-1/frame/gone');
  await expect(page).toHaveURL(/project-1(\?|$)/);
  await page.goto('/project/gone');
  await button(page, 'Back to projects').tap();
  await expect(page.getByTestId('project-card')).toBeVisible();
});

test('a browser without Bluetooth says so', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.bluetooth);
  await page.goto('/connect');
  await page.getByTestId('find-robot').tap();
  await expect(page.getByText('No Bluetooth here')).toBeVisible();
});

test('the app asks for nothing but its own files, and logs no error', async ({ baseURL, page }) => {
  const origins = new Set();
  const errors = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await drive(page);
  expect([...origins]).toEqual([baseURL]);
  expect(errors).toEqual([]);
});
