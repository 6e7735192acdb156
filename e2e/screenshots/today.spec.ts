import { FIRST_MONDAY, FIRST_TUESDAY } from '../support/scenario';
import { test } from './fixtures';

test('today-first-session', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await capture('today-first-session', app.today.startButton);
});

test('today', async ({ app, capture, device, server }) => {
  const user = await server.createUserWithHistory();
  await user.logMeal('3 eggs, 2 slices of toast and 250 g Greek yogurt', FIRST_MONDAY);
  await device.launchAppAs(user);
  await capture('today', app.today.startButton);

  await device.setOffline(true);
  await capture('today-offline', app.getText(/^Offline/));
  await device.setOffline(false);

  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet();
  await app.session.minimize();
  await capture('today-in-progress', app.today.resumeButton);

  await app.today.resumeButton.click();
  await app.session.finishEarly();
  await app.session.closeSummary();
  await capture('today-done', app.getHeading('Done for today'));

  await device.setTime(FIRST_TUESDAY);
  await device.launchApp();
  await capture('today-rest', app.getHeading('Rest day'));
});

test('today-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests('/plan');
  await device.launchAppAs(user);
  await capture('today-loading', page.getByLabel('Loading today’s session'));
});

test('today-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/plan');
  await device.launchAppAs(user);
  await capture('today-error', app.getButton('Retry'));
});

test('today-session-left-open', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet();

  await device.killApp();
  await device.setTime(FIRST_TUESDAY);
  await device.launchApp();
  await capture('today-session-left-open', app.getText(/was saved with/));
});

test('today-food-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/nutrition/targets');
  await device.launchAppAs(user);
  await capture('today-food-error', app.getButton('Reload'), { scroll: true });
});

test('today-no-sessions', async ({ app, capture, device, page, server, user }) => {
  await page.route(`${server.url}/plan`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), sessions: [] } });
  });
  await device.launchAppAs(user);
  await capture('today-no-sessions', app.getButton('Get my sessions'));

  await app.plan.open();
  await capture('plan-empty', app.getHeading('Plan'));
});
