// What a test does to the browser itself: its storage, its Bluetooth and its touch screen.
import { buildSync } from 'esbuild';
import { storedFiles } from '../support/storedFiles';

export function bundle(contents) {
  return buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    write: false,
  }).outputFiles[0].text;
}

const WITH_STORE = bundle(`import { setMany } from 'idb-keyval'; window.setMany = setMany;`);

const WITH_BLUETOOTH = bundle(`
  import { installFakeWebBluetooth } from './tests/support/fakeWebBluetooth';
  window.robot = installFakeWebBluetooth().robot;
`);

/** Stores files before the app first runs, from a blank page of the same origin. */
export async function storeFiles(page, files) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.addScriptTag({ content: WITH_STORE });
  await page.evaluate((entries) => window.setMany(entries), Object.entries(files));
  await page.unroute('**/blank');
}

export function storeProjects(page, projects, settings) {
  return storeFiles(page, storedFiles(projects, settings));
}

/** Gives the page a fake `navigator.bluetooth` with one robot, as `window.robot`. */
export function addRobot(page) {
  return page.addInitScript(WITH_BLUETOOTH);
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, through the DevTools protocol, so that the browser's own scrolling competes. */
export async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  return {
    down: (point) => send('touchStart', [(at = point)]),
    async moveTo({ x, y = at.y }, steps = 12) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        const part = step / steps;
        at = { x: from.x + (x - from.x) * part, y: from.y + (y - from.y) * part };
        await send('touchMove', [at]);
      }
    },
    up: () => send('touchEnd', []),
  };
}
