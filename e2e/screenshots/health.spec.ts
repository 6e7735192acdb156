import { MONDAY_READINGS, updateHealthStore } from '../support/healthStore';
import { test } from './fixtures';

const PATH = '/settings/health';

test('health sync: off, on and failing', async ({ app, capture, device, page, user }) => {
  await device.launchAppAs(user, '/progress');
  await app.progress.weighIn('81');
  await app.getText(/^Last weigh-in/).waitFor();
  await device.launchApp(PATH);
  await capture('health-off', app.getText('Sync with Health Connect'));

  await updateHealthStore(page, MONDAY_READINGS);
  await device.setOffline(true);
  await app.getSwitch('Sync').click();
  await capture('health-offline', app.getText('Waiting for a connection'));

  await device.setOffline(false);
  await app.getText('56 bpm').waitFor();
  await capture('health-on', app.getText(/^Last sync/));

  await updateHealthStore(page, { isFailing: true });
  await app.getButton('Sync now').click();
  await capture('health-error', app.getText('The last sync didn’t finish'));

  await device.launchApp('/trends/weigh-ins');
  await capture('health-weigh-ins', app.getText(/^From your health app/));
});

test('health sync: loading', async ({ capture, device, page, user }) => {
  await updateHealthStore(page, { isStalled: true });
  await device.launchAppAs(user, PATH);
  await capture('health-loading', page.getByLabel('Loading health sync'));
});

test('health sync: without access', async ({ app, capture, device, page, user }) => {
  await updateHealthStore(page, { access: 'readOnly' });
  await device.launchAppAs(user, PATH);
  await app.getSwitch('Sync').click();
  await capture('health-read-only', app.getText('Not allowed').last(), { scroll: true });

  await updateHealthStore(page, { access: 'denied' });
  await device.launchApp(PATH);
  await capture('health-revoked', app.getText('Access was turned off'));

  await app.getSwitch('Sync').click();
  await capture('health-denied', app.getText('Access isn’t allowed'));

  await updateHealthStore(page, { availability: 'updateRequired' });
  await device.launchApp(PATH);
  await capture('health-update-required', app.getButton('Install or update'));

  await updateHealthStore(page, { availability: 'unavailable' });
  await device.launchApp(PATH);
  await capture('health-unavailable', app.getText('Not available here'));
});
