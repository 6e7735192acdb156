/** Renders the app icons and muscle masks into client/assets. Run by `npm run generate:images`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/findChromium';
import { APP_ICONS } from './appIcons';
import { MUSCLE_MASKS } from './muscleMasks';

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, size, svg } of [...APP_ICONS, ...MUSCLE_MASKS]) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<!doctype html><body style="margin:0;display:grid">${svg}`);
      await page.screenshot({ path: path.join('client/assets', fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
