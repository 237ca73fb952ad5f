// The site on a school's own server without HTTPS, where browsers withhold much.
import { expect, test as base } from '@playwright/test';
import { button, cards, closeSheetWith, createProject } from './student';

// Loopback counts as secure, unless it goes by another name.
const HOST = 'school.test';

const test = base.extend({
  launchOptions: [
    ({ launchOptions }, provide) => {
      const args = [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'];
      return provide({ ...launchOptions, args: [...launchOptions.args, ...args] });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ baseURL }, provide) => provide(baseURL.replace('127.0.0.1', HOST)),
  serviceWorkers: 'allow',
});

test('editing works, and Connect says that Bluetooth needs HTTPS', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('dialog', (dialog) => setTimeout(() => dialog.accept(), 500));
  await page.goto('/');
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  await createProject(page, 'Arm');
  await page.getByTestId('add-motor').tap();
  await closeSheetWith(page, 'Save');
  await page.getByTestId('add-frame').tap();
  await page.reload();
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'Back').tap();
  await page.getByTestId('project-menu').tap();
  await closeSheetWith(page, 'Duplicate');
  await expect(page.getByTestId('project-card')).toHaveText([/1 motor/, /1 motor/]);

  await page.getByTestId('connection-badge').tap();
  await page.getByTestId('find-robot').tap();
  await expect(page.getByText('Bluetooth needs HTTPS')).toBeVisible();
  expect(errors).toEqual([]);
});

test('further tabs wait their turn here too', async ({ context, page }) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await page.requestGC();
  const [second, third] = [await context.newPage(), await context.newPage()];
  for (const tab of [second, third]) {
    await tab.goto('/');
    await expect(tab.getByText('The app is already open')).toBeVisible();
  }
  await page.close();
  await expect(second.getByText('No projects yet')).toBeVisible();
  await expect(third.getByText('The app is already open')).toBeVisible();
});
