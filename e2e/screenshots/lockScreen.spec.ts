import { DevicePanel, PANEL_VIEWPORT } from '../pages/DevicePanel';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';
import { test } from './fixtures';

const START = addSeconds(FIRST_MONDAY, 41 * 60);

test.describe('device panel', () => {
  test.use({ viewport: PANEL_VIEWPORT, captureViewports: [PANEL_VIEWPORT] });

  test('lock-screen', async ({ capture, device, page, server }) => {
    const panel = new DevicePanel(page);
    await device.launchAppAs(await server.createUserWithHistory());
    await device.freezeTime(START);
    await panel.startSessionAndLock();
    await capture('lock-screen-set', panel.logButton);

    await panel.getButton('Unlock').click();
    await panel.app.getButton('Skip warm-ups').click();
    await panel.getButton('Lock').click();
    await panel.sessionCard.getText(/^Now · set 1/).waitFor();
    await panel.logSet();
    await device.freezeTime(addSeconds(START, 33));
    await capture('lock-screen-rest', panel.restTimer);

    await device.freezeTime(addSeconds(START, 200));
    await capture('lock-screen-alert', panel.restAlert.root);
  });

  test('lock-screen-calibration', async ({ capture, device, page, user }) => {
    const panel = new DevicePanel(page);
    await device.launchAppAs(user);
    await panel.app.getButton('Start session').click();
    await panel.app.getButton('Skip warm-ups').click();
    await panel.getButton('Lock').click();
    await capture('lock-screen-calibration', panel.sessionCard.getButton('Log: 0 to spare'));
  });
});

test('lock-screen-settings', async ({ app, capture, device, user }) => {
  await device.updateSettings({ notificationPermission: 'denied' });
  await device.launchAppAs(user, '/settings');
  await capture('settings-alerts-denied', app.getText(/^The rest timer still runs/), {
    scroll: true,
  });

  await device.launchApp();
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet();
  await capture('session-rest-next-set', app.session.restTimer);

  await app.session.openDetails('Back squat');
  await app.getButton('Longer rest').click();
  await capture('session-rest-setting', app.getButton('Longer rest'));
});
