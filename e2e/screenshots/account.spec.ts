import { test } from './fixtures';

const PURCHASE_RESULTS = [
  ['pending', 'Waiting for the payment'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
  ['timeout', 'The store didn’t answer in time'],
] as const;

test('subscription-offer', async ({ app, capture, device, user }) => {
  await device.updateSettings({ entitlementStatus: 'inactive' });
  await device.launchAppAs(user, '/meal-plan');
  await capture('subscription-lock', app.getButton('See Loadstar Plus'));

  await app.getButton('See Loadstar Plus').click();
  await capture('subscription-inactive', app.getButton(/^Subscribe/));

  for (const [purchaseResult, title] of PURCHASE_RESULTS) {
    await device.updateSettings({ purchaseResult });
    await app.getButton(/^Subscribe/).click();
    await capture(`subscription-${purchaseResult}`, app.getText(title));
  }
});

test('subscription-loading', async ({ capture, device, page, user }) => {
  await device.updateSettings({ entitlementStatus: 'inactive', isStoreStalled: true });
  await device.launchAppAs(user, '/settings/subscription');
  await capture('subscription-loading', page.getByLabel('Loading plans'));
});

test('subscription-status', async ({ app, capture, device, user }) => {
  await device.updateSettings({ isStoreReachable: false });
  await device.launchAppAs(user, '/settings/subscription');
  await capture('subscription-unreachable', app.getButton('Try again'));

  await device.updateSettings({ isStoreReachable: true });
  await capture('subscription-active', app.getText('Renews automatically'));

  await device.updateSettings({ entitlementStatus: 'ending' });
  await capture('subscription-ending', app.getText('Plus is ending'));

  await device.updateSettings({ isStoreReachable: false });
  await capture('subscription-last-known', app.getText(/^We can’t reach the store/));
});

test('export', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/settings/export');
  await capture('export', app.getButton('Export'));

  await device.setOffline(true);
  await capture('export-offline', app.getText(/^You’re offline/));
  await device.setOffline(false);

  await device.stallRequests('/me/export');
  await app.getButton('Export').click();
  await capture('export-running', app.getButton('Cancel'));
  await app.getButton('Cancel').click();

  await device.refuseRequests('/me/export');
  await app.getButton('Export').click();
  await capture('export-failed', app.getText('The export didn’t finish'));
});

test('export-ready', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/settings/export');
  await app.getButton('Export').click();
  await capture('export-ready', app.getButton('Share again'));
});

test('delete-account', async ({ app, capture, device, page, server, user }) => {
  await device.launchAppAs(user, '/settings/delete-account');
  await capture('delete-account', app.settings.getRow('Cancel Loadstar Plus'));

  await device.refuseRequests('/me');
  await app.settings.confirmDeletion();
  await capture('delete-account-failed', app.getText(/^We couldn’t confirm/));

  await page.unroute(`${server.url}/me`);
  await device.launchApp('/settings/delete-account');
  await app.settings.confirmDeletion();
  await capture('delete-account-done', app.getText('Your account is deleted'));
});

test('licences', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/settings/licences');
  await capture('licences', app.settings.getRow('Food data'));

  await app.settings.getRow('Body map').click();
  await capture('licences-text', app.getSheet('Body map').root);
});

test('sync-messages', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await app.openTab('Coach');
  await device.refuseRequests('/coach/messages');
  await app.coach.sendMessage('How many sets for chest?');
  await app.openTab('Today');
  await app.settings.open();
  await app.settings.getRow('Sync').click();
  await capture('sync-messages', app.settings.getRow('1 coach message'));

  await app.settings.getRow('1 coach message').click();
  await app.getText('How many sets for chest?').waitFor();
});

test('crash', async ({ app, capture, device, page, user }) => {
  await device.launchAppAs(user);
  await app.getButton('Settings').waitFor();
  // The account card calls this while it renders.
  await page.evaluate((email) => {
    const { charAt } = String.prototype;
    // eslint-disable-next-line no-extend-native -- forces a rendering error
    String.prototype.charAt = function (index) {
      if (String(this) === email) throw new TypeError('Simulated rendering error');
      return charAt.call(this, index);
    };
  }, user.credentials.user.email);
  await app.settings.open();
  await capture('crash', app.getButton('Reopen Loadstar'));

  // Settings would fail again, so the app must reopen on Today.
  await app.getButton('Reopen Loadstar').click();
  await app.getHeading('Today').waitFor();
});

test('delete-account-offline', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/settings/delete-account');
  await app.getButton('Delete my account').waitFor();
  await device.setOffline(true);
  await capture('delete-account-offline', app.getText(/^You’re offline/));
});
