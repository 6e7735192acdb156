import { expect, test } from '../support/fixtures';

test('switching to pounds rounds the targets to pound plates', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.settings.open();
  await app.getRadio('lb').click();
  await app.settings.approveProposal();
  await app.getButton('Back').click();

  await expect(app.today.getExercise('Back squat')).toContainText('3 × 5 · 130 lb');
});

test('a set in pounds is stored in kilograms and progresses by 5 lb', async ({
  app,
  device,
  server,
}) => {
  const user = await server.createOnboardedUser({ weight_unit: 'lb' });
  await device.launchAppAs(user);
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet({ weight: '225', reps: '5', rir: '2' });
  await app.session.finishEarly();
  await app.session.closeSummary();

  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ kg: expect.closeTo(102.058) }]);
  await app.plan.open();
  await app.plan.expandSessionOfNextWeek('Full body A');
  await expect(app.plan.getExercise('Back squat')).toContainText('3 × 5 · 230 lb');
});
