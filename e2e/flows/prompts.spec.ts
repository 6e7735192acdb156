import type { App } from '../pages/App';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

const FIRST_WEDNESDAY = new Date('2026-03-04T09:00:00Z');

async function finishSession(app: App, reps: string): Promise<void> {
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet({ reps });
  await app.session.finishEarly();
  await app.session.closeSummary();
}

async function listReminderTimes(device: Device): Promise<string[]> {
  const notifications = await device.listNotifications();
  return notifications
    .filter(({ route }) => route === '/')
    .map(({ timeMs }) => new Date(timeMs).toISOString());
}

test.describe('after a record', () => {
  test.beforeEach(async ({ app, device, server }) => {
    const user = await server.createUserWithHistory();
    // The jobs that are due for this history would otherwise post messages during the test.
    await server.runDueJobs();
    await user.markMessagesRead();
    await device.updateSettings({ notificationPermission: 'granted' });
    await device.launchAppAs(user);
    // Twelve reps at the target weight beat the lift's best estimated max.
    await finishSession(app, '12');
  });

  test('the message arrives live with a badge, which reading clears', async ({ app }) => {
    await expect(app.coach.tab).toHaveAccessibleName('Coach, 1 unread');

    await app.openTab('Coach');
    await expect(app.coach.coachMessages.first()).toContainText('× 12');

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

    await expect(app.coach.coachMessages.first()).toBeVisible();
  });

  test('a tapped notification closes an open sheet', async ({ app, device, page }) => {
    await app.getButton('Weigh in').click();
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();

    await device.sendCommand({ type: 'tapNotification', route: '/coach' });

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test.describe('on a training day with a streak', () => {
  test.beforeEach(async ({ app, device, user }) => {
    await device.updateSettings({ notificationPermission: 'granted' });
    await device.launchAppAs(user);
    await finishSession(app, '5');
    await expect.poll(() => user.getFirstSession()).toMatchObject({ status: 'done' });
    await device.setTime(FIRST_WEDNESDAY);
    await device.launchApp();
    await expect.poll(() => listReminderTimes(device)).toEqual(['2026-03-04T20:00:00.000Z']);
  });

  test('a set logged offline moves the reminder to the next one', async ({ app, device }) => {
    await device.setOffline(true);
    await app.today.startButton.click();
    await app.session.logSet();

    await expect.poll(() => listReminderTimes(device)).toEqual(['2026-03-06T20:00:00.000Z']);
  });

  test('the evening prompt arrives live', async ({ app, device, server }) => {
    await device.setTime(new Date('2026-03-04T20:05:00Z'));
    await server.runDueJobs();

    await expect(app.coach.tab).toHaveAccessibleName('Coach, 1 unread');
  });
});
