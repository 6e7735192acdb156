import { DevicePanel, PANEL_VIEWPORT } from '../pages/DevicePanel';
import { expect, test } from '../support/fixtures';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';

const START = addSeconds(FIRST_MONDAY, 600);

test.describe('with the phone locked', () => {
  test.use({ viewport: PANEL_VIEWPORT });

  test.beforeEach(async ({ device, page, user }) => {
    await device.updateSettings({ notificationPermission: 'granted' });
    await device.freezeTime(START);
    await device.launchAppAs(user);
    await new DevicePanel(page).startSessionAndLock();
  });

  test('a whole session is logged from the lock screen', async ({ device, page, user }) => {
    const panel = new DevicePanel(page);
    const plannedSets = (await user.getFirstSession()).exercises.flatMap(({ sets }) => sets);

    for (const index of plannedSets.keys()) {
      await device.freezeTime(addSeconds(START, 180 * (index + 1)));
      await panel.logSet();
    }
    await panel.sessionCard.getButton(/No sets to go/).click();
    await panel.app.getButton('Finish session').click();
    await panel.app.getButton('Done').waitFor();
    await panel.getButton('Lock').click();

    await expect(panel.sessionCard.root).toBeHidden();
    await expect
      .poll(async () => (await user.listLoggedSets()).map((set) => set.planned_set_id).sort())
      .toEqual(plannedSets.map(({ id }) => id).sort());
  });

  test('+15 s extends the rest, and Skip ends it', async ({ page }) => {
    const panel = new DevicePanel(page);
    await panel.logSet();
    await expect(panel.restTimer).toHaveText('0:30');

    await panel.sessionCard.getButton('+15 s').click();
    await expect(panel.restTimer).toHaveText('0:45');
    await panel.sessionCard.getButton('Skip').click();

    await expect(panel.restTimer).toBeHidden();
    await expect(panel.getText(/^No rest alert/)).toBeVisible();
  });

  test('the end of a rest is spoken, and its alert logs the set', async ({ device, page }) => {
    const panel = new DevicePanel(page);
    await panel.logSet();

    await device.freezeTime(addSeconds(START, 30));
    await expect(panel.spokenCues).toContainText('Go when you’re ready.');
    await panel.restAlert.getButton('Log set').click();

    await expect(panel.restTimer).toHaveText('0:30');
    await expect(panel.restAlert.root).toBeHidden();
  });

  test('a press while the app is dead is logged once, at its time', async ({
    device,
    page,
    user,
  }) => {
    const panel = new DevicePanel(page);
    const pressedAt = addSeconds(START, 60);
    await panel.getButton('Kill app').click();
    await device.freezeTime(pressedAt);
    await panel.logButton.dblclick();
    await device.freezeTime(addSeconds(pressedAt, 15));

    await panel.getButton('Restart app').click();

    await expect(panel.restTimer).toHaveText('0:15');
    await expect
      .poll(async () => (await user.listLoggedSets()).map((set) => Date.parse(set.logged_at)))
      .toEqual([pressedAt.getTime()]);
  });
});

test('a rest changed in the exercise’s sheet is remembered', async ({ app, device, user }) => {
  await device.freezeTime(START);
  await device.launchAppAs(user);
  await app.today.startButton.click();
  await app.session.openDetails('Back squat');
  await app.getButton('Longer rest').click();
  await expect(app.getText('2:15')).toBeVisible();

  await device.launchApp('/session');
  await app.session.skipWarmups();
  await app.session.logSet();

  await expect(app.session.restTimer).toHaveText('2:15');
  await expect(app.getText('Next · Back squat, set 2')).toBeVisible();
});

test('voice cues turned off offline are saved on reconnecting', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/settings');
  const voiceSwitch = app.getSwitch('Voice cues');
  await voiceSwitch.waitFor();
  await device.setOffline(true);

  await voiceSwitch.click();
  await expect(voiceSwitch).not.toBeChecked();
  await device.setOffline(false);

  await expect.poll(() => user.getProfile()).toMatchObject({ has_voice_cues: false });
});

test('Settings explains how to allow denied notifications', async ({ app, device, user }) => {
  await device.updateSettings({ notificationPermission: 'denied' });

  await device.launchAppAs(user, '/settings');

  await expect(app.getText(/^The rest timer still runs in the app/)).toBeVisible();
});
