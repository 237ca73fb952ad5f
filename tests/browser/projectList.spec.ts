import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { project } from '../support/projects';
import { walker, WALKER_LINES, WALKER_SETTINGS } from '../support/walker';
import { addRobot, storeFiles, storeProjects } from './device';
import { button, closeSheetWith, connectRobot, playFor, takeLines } from './student';

const PHONE = { width: 360, height: 640 };

async function openList(page, projects) {
  await page.clock.install();
  await addRobot(page);
  await storeProjects(page, projects, WALKER_SETTINGS);
  await page.goto('/');
}

async function share(page) {
  await page.getByTestId('project-menu').tap();
  const started = page.waitForEvent('download');
  await page.getByTestId('share-project').tap();
  const download = await started;
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

async function open(page, files) {
  const picker = page.waitForEvent('filechooser');
  await page.getByTestId('open-file').tap();
  await (await picker).setFiles(files.map((file) => ({ mimeType: 'text/plain', ...file })));
}

async function linesPlayedOn(page) {
  await page.getByTestId('project-card').tap();
  await connectRobot(page);
  await playFor(page, 2000);
  return (await takeLines(page)).filter((line) => /^[SD],/.test(line));
}

test('a project with repeats goes to a fresh profile, and sends the same lines', async ({
  page,
  browser,
}) => {
  await openList(page, [walker]);
  const file = await share(page);
  expect(file.name).toBe('Walker 步行.robot.json');
  expect(await linesPlayedOn(page)).toEqual(WALKER_LINES);

  const other = await browser.newPage();
  await openList(other, []);
  await open(other, [{ name: 'photo.png', buffer: readFileSync('assets/icon.png') }, file]);
  await expect(other.getByText('“photo.png” is not a project.')).toBeVisible();
  expect(await linesPlayedOn(other)).toEqual(WALKER_LINES);
  await other.goto('/');
  await expect(other.getByTestId('project-card')).toContainText(walker.name);
  await other.close();
});

test('a project that cannot be opened is downloaded as it is', async ({ page }) => {
  const torn = '{"format":2,"revision":1,"project":{"id":"a","name":"Crane","crea';
  await storeFiles(page, { 'projects/a.json': torn });
  await page.goto('/');
  expect(await share(page)).toEqual({ name: 'Crane.robot.json', buffer: Buffer.from(torn) });
});

test('a copy made far down the list comes into view', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openList(
    page,
    [...'ABCDEFGHI'].map((name) => project([], [], { id: name, name })),
  );
  await button(page, 'Options for I').tap();
  await expect(page.getByTestId('open-file')).not.toBeInViewport();
  await closeSheetWith(page, 'Duplicate');
  await expect(page.getByText('I 2', { exact: true })).toBeInViewport();
});

test('the button that confirms is never where Delete was, at any size', async ({ page }) => {
  await openList(page, [walker]);
  for (const size of [PHONE, { width: 640, height: 360 }, { width: 1180, height: 820 }]) {
    await page.setViewportSize(size);
    // A list that changes its columns is drawn anew, and would drop the focus before Enter.
    await page.reload();
    await page.getByTestId('project-menu').press('Enter');
    const asks = await page.getByTestId('delete-project').boundingBox();
    await page.getByTestId('delete-project').press('Enter');
    const confirms = await page.getByTestId('confirm-delete').boundingBox();
    expect(confirms.x).toBeGreaterThan(asks.x + asks.width);
    await closeSheetWith(page, 'Cancel');
  }
});
