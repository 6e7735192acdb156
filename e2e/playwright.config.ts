import { defineConfig } from '@playwright/test';

import { findChromium } from './findChromium';

export default defineConfig({
  globalSetup: './support/startPreview.ts',
  fullyParallel: true,
  // Each worker runs a browser and an API server.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    // The global setup sets it before the workers load this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    // The preview adds its device panel to wider windows.
    viewport: { width: 390, height: 844 },
    // Onboarding defaults to centimetres and kilograms in this region.
    locale: 'en-AU',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows', outputDir: 'test-results/flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      outputDir: 'test-results/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
