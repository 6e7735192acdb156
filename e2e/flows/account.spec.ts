import fs from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { deleteAccount } from '../../client/api/generated';
import { expect, test } from '../support/fixtures';

/** It holds only the account's random id, which tells a watch to drop its unsent events. */
const KEYS_AFTER_DELETION = ['secure:watch-deleted-account'];

function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => /^(secure|storage):/.test(key)),
  );
}

test('the export reaches the share sheet as one archive', async ({ app, device, page, user }) => {
  await device.launchAppAs(user);
  await app.settings.open();
  await app.settings.getRow('Export your data').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Export').click(),
  ]);

  expect(download.suggestedFilename()).toBe('loadstar-2026-03-02.zip');
  expect(await fs.readFile(await download.path(), 'latin1')).toContain('data/profiles.csv');
});

test('deletion clears the phone even if its response is lost', async ({
  app,
  device,
  page,
  server,
  user,
}) => {
  await device.launchAppAs(user);
  await app.settings.open();
  await app.settings.getRow('Delete account').click();
  await page.route(`${server.url}/me`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort('connectionreset');
  });

  await app.settings.confirmDeletion();

  await expect(app.getText('Your account is deleted')).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual(KEYS_AFTER_DELETION);
  await expect(user.getProfile()).rejects.toThrow();
});

test('a deletion on another phone erases an unsent message', async ({
  app,
  device,
  page,
  user,
}) => {
  await device.launchAppAs(user, '/coach');
  await app.coach.messageField.waitFor();
  await device.setOffline(true);
  await app.coach.submitMessage('My knee hurts');
  await expect.poll(() => listStoredKeys(page)).toContainEqual(expect.stringContaining('outbox'));

  await deleteAccount({ client: user.client });
  await device.setOffline(false);

  await expect(app.getText('Your account is deleted')).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual(KEYS_AFTER_DELETION);
});

test('an account can be deleted before onboarding ends', async ({ app, device, page, server }) => {
  await device.launchAppAs(await server.signIn());

  await app.settings.confirmDeletion();

  await expect(app.getText('Your account is deleted')).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual(KEYS_AFTER_DELETION);
});

test('a purchase unlocks meal plans', async ({ app, device, user }) => {
  await device.updateSettings({ entitlementStatus: 'inactive' });
  await device.launchAppAs(user, '/meal-plan');
  await app.getButton('See Loadstar Plus').click();

  await app.getButton('Subscribe for $39.99 a year').click();
  await expect(app.getButton('Manage subscription')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getRadio('Tomorrow')).toBeVisible();
});
