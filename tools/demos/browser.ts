import { chromium, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import { findChromium } from '../../e2e/findChromium';
import type { Clip } from './clip';
import { PAGE_ENTRY_POINT } from './paths';

/** Returns the page's script. It is minified, so a change to a comment does not change it. */
export function bundlePage(): string {
  const result = buildSync({
    entryPoints: [PAGE_ENTRY_POINT],
    bundle: true,
    minify: true,
    write: false,
  });
  return result.outputFiles.map((file) => file.text).join('');
}

/** Opens `script` in headless Chromium with software WebGL for the duration of `callback`. */
export async function withPage(
  script: string,
  callback: (page: Page) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
  });
  try {
    const page = await browser.newPage();
    page.on('pageerror', (error) => console.error(error));
    await page.addScriptTag({ content: script });
    await callback(page);
  } finally {
    await browser.close();
  }
}

/** Returns a PNG of each of the clip's stills. */
export async function renderStills(page: Page, clip: Clip, size: number): Promise<Buffer[]> {
  // One JSON string transfers much faster than Playwright's serialization of nested objects.
  const images = await page.evaluate(
    ([json, pixels]) => window.renderClip(JSON.parse(json), pixels),
    [JSON.stringify(clip), size] as const,
  );
  return images.map((image) => Buffer.from(image, 'base64'));
}
