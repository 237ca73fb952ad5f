// Exports the site, and adds what lets it open offline and install. Takes `expo export`'s options.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getConfig } from 'expo/config';
import { generateSW } from 'workbox-build';

const { values } = parseArgs({ options: { 'output-dir': { type: 'string' } }, strict: false });
const folder = String(values['output-dir'] ?? 'dist');
const basePath = (getConfig('.').exp.experiments?.baseUrl ?? '').replace(/\/+$/, '');

function exportSite() {
  const command = ['export', '--platform', 'web', ...process.argv.slice(2)];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
    stdio: 'inherit',
  });
}

/** These are not in the page's template, which knows no base path and also serves development. */
function linkFromPage() {
  const page = path.join(folder, 'index.html');
  const links = `
    <link rel="manifest" href="${basePath}/manifest.json" />
    <link rel="apple-touch-icon" href="${basePath}/icons/square.png" />
    <script>
      addEventListener('load', () => navigator.serviceWorker?.register('${basePath}/sw.js'));
    </script>
  `;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links}</head>`));
}

async function addServiceWorker() {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out assets/node_modules, where the fonts are.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: 'index.html',
    // An update waits until the app is closed, so it never cuts into play or an edit.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
  console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

exportSite();
linkFromPage();
void addServiceWorker();
