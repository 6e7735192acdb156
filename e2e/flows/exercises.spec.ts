import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

function getPlaybackSeconds(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('a demonstration plays after an offline launch', async ({ app, device, page, user }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await device.launchAppAs(user, '/exercises');
  await app.getField('Search exercises').waitFor();
  await device.setOffline(true);
  await device.refuseRequests();
  await device.launchApp('/exercises');

  await app.getField('Search exercises').fill('back squat');
  await app.getButton(/^Back squat/).click();

  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
  await expect(page.locator('video')).toHaveJSProperty('muted', true);
});

test('the library finds an alias once the filters are cleared', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.getButton(/Exercise library/).click();
  await app.getCheckbox('Chest').click();
  await app.getField('Search exercises').fill('rdl');

  await app.getButton('Clear filters').click();

  await expect(app.getButton(/^Romanian deadlift/)).toBeVisible();
});

test('the sheet leads from the best to all sets', async ({ app, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory(), '/trends/records');
  await app.getButton('Watch Back squat').click();
  const sheet = app.getSheet('Back squat');
  await expect(sheet.getText('Heaviest')).toBeVisible();

  await sheet.getButton('All sets').click();

  await expect(sheet.root).toBeHidden();
  await expect(app.getText('Heaviest set')).toBeVisible();
});
