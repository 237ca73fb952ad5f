// The site with its service worker, on a host that really stops.
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { addRobot } from './device';
import { installProblems, missingFiles, test, untilKeptOffline } from './host';
import { button, cards, connectRobot, createProject, takeLines } from './student';

async function startProject(page) {
  await page.goto('./');
  await createProject(page, 'Arm');
  await page.getByTestId('add-frame').tap();
  await untilKeptOffline(page);
  // The browser asks before it leaves a save unfinished.
  page.on('dialog', (dialog) => setTimeout(() => dialog.accept(), 500));
}

async function reloadInsideAProjectOffline({ host, page }) {
  const missing = missingFiles(page);
  await startProject(page);
  expect(await installProblems(page)).toEqual([]);
  await host.stop();

  await page.reload();
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'Back').tap();
  await expect(page).toHaveURL(({ origin, pathname }) => origin + pathname === host.url);
  await page.reload();
  await expect(page.getByTestId('project-card')).toContainText('1 frame');
  expect(missing).toEqual([]);
}

test(
  'it installs, and reloads inside a project with its server stopped',
  reloadInsideAProjectOffline,
);

test('one visit to any address is enough to open every other offline', async ({
  context,
  host,
  page,
}) => {
  await page.goto('help/ports');
  await untilKeptOffline(page);
  await page.close();
  await host.stop();

  const later = await context.newPage();
  for (const [address, words] of [
    ['./', 'No projects yet'],
    ['settings?from=bookmark', 'Smoothing step'],
    ['privacy', 'clear this site’s data'],
    ['project/gone/frame/gone', 'Back to projects'],
  ]) {
    await later.goto(address);
    await expect(later.getByText(words)).toBeVisible();
  }
});

/** A release whose page differs, as a new build's does, and whose worker says so. */
function release({ folder }) {
  appendFileSync(`${folder}/index.html`, '<script>window.isNewRelease = true</script>');
  const worker = readFileSync(`${folder}/sw.js`, 'utf8');
  writeFileSync(`${folder}/sw.js`, worker.replace('"index.html",revision:"', '$&new-'));
}

test('an update waits until the app is closed', async ({ context, host, page }) => {
  const isNewRelease = (tab) => tab.evaluate(() => window.isNewRelease ?? false);
  const updateState = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);
  await addRobot(page);
  await startProject(page);
  await connectRobot(page);
  await page.getByTestId('loop').tap();
  await page.getByTestId('play').tap();

  release(host);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(updateState).toBe('installed');
  expect(await takeLines(page)).not.toContain('STOP');
  await expect(page.getByTestId('connection-badge')).toHaveAccessibleName(/Connected/);

  await page.getByTestId('add-frame').tap();
  await page.reload();
  await expect(cards(page)).toHaveCount(2);
  expect([await isNewRelease(page), await updateState()]).toEqual([false, 'installed']);

  await host.stop();
  const worker = context.serviceWorkers().at(-1);
  await page.close();
  await expect.poll(() => worker.evaluate(() => self.serviceWorker.state)).toBe('activated');
  const later = await context.newPage();
  await later.goto('./');
  await expect(later.getByTestId('project-card')).toContainText('2 frames');
  expect(await isNewRelease(later)).toBe(true);
});

test.describe('built for a sub-path', () => {
  test.use({ basePath: '/school/robots' });
  test.describe.configure({ timeout: 600_000 });

  test(
    'it installs, and reloads inside a project with its server stopped',
    reloadInsideAProjectOffline,
  );
});
