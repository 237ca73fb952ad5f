// Retakes the README's picture from a running site: tsx scripts/takeScreenshot.ts <address>
import { chromium } from '@playwright/test';
import { openStored, playFor } from '../tests/browser/student';
import { withGroups } from '../tests/support/projects';
import { sortingArm } from '../tests/support/sortingArm';
import { findChromium } from './findChromium';

async function takeScreenshot(baseURL: string) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const viewport = { width: 1280, height: 720 };
  const page = await browser.newPage({
    baseURL,
    viewport,
    hasTouch: true,
    locale: 'en-US',
    serviceWorkers: 'block',
  });
  await page.clock.install();
  await openStored(page, withGroups(sortingArm(), [1, 4, 3, 'Sort']));
  await page.getByTestId('practice-robot').tap();
  await playFor(page, 6300);
  await page.screenshot({ path: 'docs/editor.png' });
  await browser.close();
}

void takeScreenshot(process.argv[2] ?? 'http://localhost:8080');
