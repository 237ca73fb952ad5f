// A static host of a test's own, which the test can stop or give a new release.
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';

/** The path is compiled into every module, so this is a whole build. It is quicker unminified. */
function buildFor(basePath, folder) {
  execSync(`npm run build:web -- --no-minify --output-dir "${folder}"`, {
    env: { ...process.env, SITE_BASE_PATH: basePath },
  });
}

export const test = base.extend({
  serviceWorkers: 'allow',
  basePath: ['', { option: true }],

  async host({ basePath }, provide, testInfo) {
    const folder = testInfo.outputPath('site');
    if (basePath) buildFor(basePath, folder);
    else cpSync(process.env.SITE_DIR ?? 'dist', folder, { recursive: true });
    const serve = sirv(folder, { single: true, dev: true });
    const server = createServer((request, response) => {
      if (!request.url.startsWith(`${basePath}/`)) return response.writeHead(404).end();
      request.url = request.url.slice(basePath.length);
      serve(request, response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `http://127.0.0.1:${server.address().port}${basePath}/`;

    async function stop() {
      server.close().closeAllConnections();
      await expect(fetch(url)).rejects.toThrow();
    }
    await provide({ url, folder, stop });
    if (server.listening) await stop();
  },

  baseURL: ({ host }, provide) => provide(host.url),
});

export const untilKeptOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** Collects the addresses that the page asks for and does not get. */
export function missingFiles(page) {
  const missing = [];
  page.on('requestfailed', (request) => missing.push(request.url()));
  page.on('response', (response) => response.ok() || missing.push(response.url()));
  return missing;
}

/** Why Chromium would not offer to install the page, apart from a test's private window. */
export async function installProblems(page) {
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  return installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito');
}
