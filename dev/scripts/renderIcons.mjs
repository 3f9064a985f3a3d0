// Renders the PNG files of client/assets from their SVG sources: icons, logo, splash mark and allergen pictures.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium.mjs';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';

const ASSET_DIRECTORY = join(REPOSITORY_DIRECTORY, 'client/assets');
const IMAGES = [
  { fileName: 'icon.png', size: 1024, background: '#2E7D32', padding: 0 },
  { fileName: 'logo.png', size: 288, background: '#2E7D32', padding: 0 },
  // Android masks an adaptive icon to its central two thirds.
  { fileName: 'mark.png', size: 1024, background: 'transparent', padding: 160 },
  { fileName: 'notification-icon.png', size: 96, background: 'transparent', padding: 0 },
  ...['celery', 'lupin', 'mustard', 'sesame'].map((allergen) => ({
    sourceName: `allergens/${allergen}.svg`,
    fileName: `allergens/${allergen}.png`,
    size: 60,
    background: 'transparent',
    padding: 0,
  })),
];

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { sourceName = 'mark.svg', fileName, size, background, padding } of IMAGES) {
  const svg = readFileSync(join(ASSET_DIRECTORY, sourceName), 'utf8');
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: ${padding}px; background: ${background}">${svg}</body>`);
  await page.screenshot({ path: join(ASSET_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
