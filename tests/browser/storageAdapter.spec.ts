// The storage logic over a real IndexedDB and real Web Locks, on a page without the app.
import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

const PAGE_SCRIPT = `
  import * as idb from 'idb-keyval';
  import { systemClock } from '@/lib/clock';
  import { files } from '@/lib/storage/files';
  import { claimStorage } from '@/lib/storage/soleInstance';
  import { createStorage } from '@/lib/storage/storage';
  import { project } from './tests/support/projects';

  const fail = (error) => (document.title = 'failed: ' + error);
  const storage = createStorage({ files, clock: systemClock, onSavingFailed: fail, onError: fail });
  const save = (name) => storage.saveProject(project([], [], { name }));
  async function onDisk(action) {
    const store = idb.createStore('keyval-store', 'keyval');
    const result = await action(store);
    await store('readonly', ({ transaction }) => transaction.db.close());
    return result;
  }
  Object.assign(window, { files, storage, save, idb, onDisk });

  claimStorage(() => (document.title = 'busy'))
    .then(storage.load)
    .then(({ projects, unopened }) => {
      const shown = [...projects.map((p) => p.name), ...unopened.map((p) => p.reason)];
      document.title = shown.join() || 'empty';
    });
`;

const [script] = buildSync({
  stdin: { contents: PAGE_SCRIPT, resolveDir: process.cwd() },
  resolveExtensions: ['.web.ts', '.ts', '.js'],
  bundle: true,
  write: false,
}).outputFiles;

test.beforeEach(async ({ context, page }) => {
  await context.route('**/storage', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<script src="storage.js"></script>' }),
  );
  await context.route('**/storage.js', (route) => route.fulfill({ body: script.text }));
  await page.goto('/storage');
  await expect(page).toHaveTitle('empty');
});

test('a save that a reload interrupts is kept', async ({ page }) => {
  for (const name of ['one', 'two', 'three', 'four']) {
    await page.evaluate(`save('${name}'); storage.flush(); location.reload()`);
    await expect(page).toHaveTitle(name);
  }
});

test('a project deleted as the page reloads stays deleted', async ({ page }) => {
  await page.evaluate(`save('one'); storage.flush()`);
  await page.evaluate(`save('two'); storage.flush()`);
  await page.evaluate(`storage.deleteProject('project-1'); document.title = ''; location.reload()`);
  await expect(page).toHaveTitle('empty');
});

test('a damaged project opens from its spare, and an oversized one is reported', async ({
  page,
}) => {
  await page.evaluate(`save('spare'); storage.flush()`);
  await page.evaluate(`save('main'); storage.flush()`);
  await page.evaluate(`files.write('projects/project-1.json', '{')`);
  await page.evaluate(`files.write('projects/project-2.json', ' '.repeat(6e6))`);
  await page.reload();
  await expect(page).toHaveTitle('spare,oversized');
});

test('a second tab waits, and opens what the first saved once that closes', async ({
  context,
  page,
}) => {
  const second = await context.newPage();
  await second.goto('/storage');
  await expect(second).toHaveTitle('busy');
  await page.evaluate(`save('first tab'); storage.flush()`);
  await page.close();
  await expect(second).toHaveTitle('first tab');
});

const CLEARINGS = {
  async 'the site’s data is cleared'(page) {
    const session = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  },
  'the database is deleted': (page) =>
    page.evaluate(`idb.promisifyRequest(indexedDB.deleteDatabase('keyval-store'))`),
};

for (const [clearing, clear] of Object.entries(CLEARINGS)) {
  test(`if ${clearing} while the page is open, every file is written back`, async ({ page }) => {
    await page.evaluate(`save('kept'); storage.flush()`);
    await page.evaluate(`files.write('projects/damaged.json', '{')`);
    await page.evaluate(`files.write('projects/removed.json', '{')`);
    await page.reload();
    await expect(page).toHaveTitle('kept,unreadable,unreadable');
    await page.evaluate(`files.remove(['projects/removed.json'])`);
    await page.evaluate(`save('edited'); storage.flush()`);
    const before = await page.evaluate('onDisk(idb.entries)');

    for (let round = 0; round < 2; round++) {
      await page.evaluate(`onDisk((store) => idb.set('proof of clearing', '', store))`);
      await clear(page);
      await expect.poll(() => page.evaluate('onDisk(idb.entries)')).toEqual(before);
    }
    await page.reload();
    await expect(page).toHaveTitle('edited,unreadable');
  });
}

test('the first save asks the browser to keep what is stored', async ({ page }) => {
  await page.evaluate(`asked = 0; navigator.storage.persist = async () => Boolean(++asked); 0`);
  await page.evaluate(`save('one'); storage.flush()`);
  await page.evaluate(`save('two'); storage.flush()`);
  expect(await page.evaluate('asked')).toBe(1);
});
