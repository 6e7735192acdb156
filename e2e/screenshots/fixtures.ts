import path from 'node:path';

import type { Locator, Page, ViewportSize } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/serverPython';
import { test as base, expect } from '../support/fixtures';
import { findAccessibilityFaults } from './accessibility';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
export const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];
const STABLE_FRAME_COUNT = 8;

interface CaptureOptions {
  /** Scrolls the awaited element into view at each size. */
  scroll?: boolean;
}

/**
 * Waits for `element`, then saves `<name>-<scheme>-<width>x<height>.png` for each variant. An
 * accessibility fault at the first size fails the test, which still runs to its end.
 */
type Capture = (name: string, element: Locator, options?: CaptureOptions) => Promise<void>;

/** Waits for fonts and images, and until no control has moved for `STABLE_FRAME_COUNT` frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const controls = [...document.querySelectorAll('[role]')];
      const layout = JSON.stringify(controls.map((control) => control.getBoundingClientRect()));
      // A lazy image never loads on a hidden screen, or far outside the viewport.
      const isLoaded = [...document.images].every((image) => {
        const { top, bottom } = image.getBoundingClientRect();
        return image.complete || !image.checkVisibility() || bottom <= 0 || top >= innerHeight;
      });
      stableFrameCount = isLoaded && layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

export const test = base.extend<{ capture: Capture; captureViewports: ViewportSize[] }>({
  captureViewports: [VIEWPORTS, { option: true }],

  capture: ({ page, captureViewports }, provide) =>
    provide(async (name, element, { scroll = false } = {}) => {
      await element.waitFor();
      // A sheet that is still opening would keep its position for the previous size.
      await waitForStableLayout(page);
      for (const { width, height } of captureViewports) {
        await page.setViewportSize({ width, height });
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitForStableLayout(page);
          if (scroll) await element.scrollIntoViewIfNeeded();
          const fileName = `${name}-${colorScheme}-${width}x${height}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
          if (width === captureViewports[0]?.width) {
            const faults = await findAccessibilityFaults(page);
            expect.soft(faults, `accessibility faults in ${fileName}`).toEqual([]);
          }
        }
      }
    }),
});
