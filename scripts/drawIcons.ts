// Draws the PNG files in assets/ and public/icons/ from assets/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

const ROUNDED = 'svg { border-radius: 22% }';

const PICTURES = [
  { name: 'assets/icon', size: 1024, css: '' },
  // Android supplies the ground, and may mask all but a central circle 61% as wide.
  {
    name: 'assets/adaptive-icon',
    size: 1024,
    css: '#ground { display: none } svg { scale: 0.66 }',
  },
  { name: 'assets/splash', size: 512, css: '#ground { display: none } svg { scale: 0.9 }' },
  { name: 'assets/favicon', size: 96, css: ROUNDED },
  { name: 'public/icons/small', size: 192, css: ROUNDED },
  { name: 'public/icons/large', size: 512, css: ROUNDED },
  // A launcher rounds this one itself. The mark fits the central circle, 80% as wide, that it keeps.
  { name: 'public/icons/square', size: 512, css: '' },
];

async function drawIcons() {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, css } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
