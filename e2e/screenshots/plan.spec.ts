import { test } from './fixtures';

test('plan', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory(), '/plan');
  await capture('plan', app.plan.getSession('Full body A'));

  await app.plan.expandSessionOfNextWeek('Full body A');
  await capture('plan-expanded', app.plan.getExercise('Back squat'));

  await device.setOffline(true);
  await capture('plan-offline', app.getText(/^Offline/));
});

test('plan-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests('/plan');
  await device.launchAppAs(user, '/plan');
  await capture('plan-loading', page.getByLabel('Loading your plan'));
});

test('plan-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/plan');
  await device.launchAppAs(user, '/plan');
  await capture('plan-error', app.getButton('Retry'));
});
