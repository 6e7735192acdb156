import type { App } from '../pages/App';
import { expect, test } from '../support/fixtures';

const FIRST_WEDNESDAY = new Date('2026-03-04T09:00:00Z');

async function finishSession(app: App, weight: string): Promise<void> {
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet({ weight, reps: '5' });
  await app.session.finishEarly();
  await app.session.closeSummary();
}

test.describe('after a record', () => {
  test.beforeEach(async ({ app, device, user }) => {
    await device.updateSettings({ notificationPermission: 'granted' });
    await device.launchAppAs(user);
    await finishSession(app, '60');
  });

  test('the message arrives live with a badge, which reading clears', async ({ app }) => {
    await expect(app.coach.tab).toHaveAccessibleName('Coach, 1 unread');

    await app.openTab('Coach');
    await expect(app.coach.coachMessages).toHaveText([/back squat/i]);

    await app.openTab('Today');
    await expect(app.coach.tab).toHaveAccessibleName('Coach');
  });

  test('background sync raises a notification that opens the thread', async ({ app, device }) => {
    await expect(app.coach.tab).toHaveAccessibleName('Coach, 1 unread');
    await app.getButton('Settings').click();

    await device.sendCommand({ type: 'runBackgroundTask' });
    await expect
      .poll(() => device.listNotifications())
      .toContainEqual(expect.objectContaining({ title: 'Your coach', route: '/coach' }));
    await device.sendCommand({ type: 'tapNotification', route: '/coach' });

    await expect(app.coach.coachMessages).toBeVisible();
  });
});

test('a set logged offline moves the streak reminder on', async ({ app, device, user }) => {
  const listReminderTimes = async () =>
    (await device.listNotifications()).map(({ timeMs }) => new Date(timeMs).toISOString());
  await device.updateSettings({ notificationPermission: 'granted' });
  await device.launchAppAs(user);
  await finishSession(app, '60');
  await expect.poll(() => user.getFirstSession()).toMatchObject({ status: 'done' });
  await device.setTime(FIRST_WEDNESDAY);
  await device.launchApp();
  await expect.poll(listReminderTimes).toEqual(['2026-03-04T20:00:00.000Z']);

  await device.setOffline(true);
  await app.today.startButton.click();
  await app.session.logSet();

  await expect.poll(listReminderTimes).toEqual(['2026-03-06T20:00:00.000Z']);
});
