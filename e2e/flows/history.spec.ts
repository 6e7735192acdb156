import { expect, test } from '../support/fixtures';

test('correcting a past set changes the next target', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet({ weight: '100', reps: '5', rir: '2' });
  await app.session.finishEarly();
  await app.session.closeSummary();
  await app.plan.open();
  await app.plan.expandSessionOfNextWeek('Full body A');
  await expect(app.plan.getExercise('Back squat')).toContainText('3 × 5 · 102.5 kg');

  await app.getButton('Back').click();
  await app.history.open();
  await app.history.openSession('Full body A');
  const editor = await app.history.openSetEditor('Back squat', 'Set 1');
  await editor.getField('Weight').fill('90');
  await editor.getButton('Save set').click();

  await expect(app.history.getSet('Back squat', 'Set 1')).toContainText('90 kg × 5');
  await app.getButton('Back').click();
  await app.getHeading('History').waitFor();
  await app.getButton('Back').click();
  await app.plan.open();
  await app.plan.expandSessionOfNextWeek('Full body A');
  await expect(app.plan.getExercise('Back squat')).toContainText('3 × 5 · 92.5 kg');
});
