import { expect } from '@playwright/test';

import { test } from './fixtures';

test('history', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory(), '/history');
  await capture('history', app.getHeading('February 2026'));

  await app.history.openSession('Full body A');
  await capture('history-detail', app.history.getSet('Back squat', 'Set 1'));

  const editor = await app.history.openSetEditor('Back squat', 'Set 1');
  await capture('history-edit-set', editor.root);

  await device.setOffline(true);
  await editor.getField('Weight').fill('87.5');
  await editor.getButton('Save set').click();
  await editor.root.waitFor({ state: 'hidden' });
  await capture('history-detail-offline', app.getText('Saved on this phone'));

  await app.getButton('Back').click();
  await capture('history-offline', app.getHeading('February 2026'));
});

test('history-older-error', async ({ app, capture, device, page, server }) => {
  await device.launchAppAs(await server.createUserWithHistory(), '/history');
  await app.getHeading('February 2026').hover();
  await device.refuseRequests('/history*');
  const notice = app.getText('Older sessions didn’t load');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await notice.waitFor({ timeout: 500 });
  }).toPass();
  await capture('history-older-error', app.getButton('Retry'), { scroll: true });
});

test('history-empty', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/history');
  await capture('history-empty', app.getText('No sessions yet'));
});

test('history-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests('/history*');
  await device.launchAppAs(user, '/history');
  await capture('history-loading', page.getByLabel('Loading your history'));
});

test('history-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/history*');
  await device.launchAppAs(user, '/history');
  await capture('history-error', app.getButton('Retry'));
});
