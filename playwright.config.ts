import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

// Another folder and port let several runs share one checkout.
const site = process.env.SITE_DIR ?? 'dist';
const port = Number(process.env.SITE_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${port}`,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-US',
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    // It would cache the whole site for every test, and answer requests that a test routes itself.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Otherwise a synthetic rightward drag goes back a page.
      args: ['--disable-features=OverscrollHistoryNavigation'],
    },
  },
  webServer: {
    command: `npx sirv "${site}" --single --quiet --host 127.0.0.1 --port ${port}`,
    url: baseURL,
  },
});
