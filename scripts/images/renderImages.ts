/** Writes the app icons and body figures to client/assets: `npm run generate:images`. */
import fs from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/findChromium';
import { APP_ICONS } from './appIcons';
import { BODY_FIGURES } from './bodyFigures';

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, svg } of APP_ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<!doctype html><body style="margin:0;display:grid">${svg}`);
      await page.screenshot({ path: path.join('client/assets', fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

fs.writeFileSync(
  'client/assets/muscles/figures.json',
  `${JSON.stringify(BODY_FIGURES, null, 2)}\n`,
);
void renderImages();
