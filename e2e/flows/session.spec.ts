import { expect, test } from '../support/fixtures';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';

test.beforeEach(async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.today.startButton.click();
});

test('the second tap after launch logs the first set', async ({ app, user }) => {
  await app.session.logButton.click();

  await expect(app.session.getLoggedSet('Warm-up 1')).toBeVisible();
  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ kg: 22.5, reps: 8 }]);
});

test('the header names an exercise whose card has scrolled past it', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await app.session.skipWarmups();

  await expect(app.getHeading('Back squat')).toBeInViewport();
});

test('acceptance check 2: 100 kg × 5 at RIR 2 gives 102.5 kg and its warm-ups', async ({ app }) => {
  await app.session.skipWarmups();
  await app.session.logSet({ weight: '100', reps: '5', rir: '2' });
  await app.session.finishEarly();
  await app.session.closeSummary();

  await app.plan.open();
  await app.plan.expandSessionOfNextWeek('Full body A');
  const details = await app.plan.openExercise('Back squat');

  const targets = details.root.getByRole('group', { name: 'Targets' });
  await expect(targets.getByText(/^[\d.]+ kg × \d+$/)).toHaveText([
    '40 kg × 8',
    '62.5 kg × 5',
    '82.5 kg × 3',
    '102.5 kg × 5',
    '102.5 kg × 5',
    '102.5 kg × 5',
  ]);
});

test('a restart restores the sets, the current set and the rest deadline', async ({
  app,
  device,
}) => {
  const loggedAt = addSeconds(FIRST_MONDAY, 600);
  await device.setOffline(true);
  await device.freezeTime(loggedAt);
  await app.session.openExercise('Bench press');
  await app.session.skipWarmups();
  await app.session.logSet({ weight: '50', reps: '6' });
  await expect(app.session.restTimer).toHaveText('2:00');

  await device.killApp();
  await device.freezeTime(addSeconds(loggedAt, 45));
  await device.launchApp();
  await app.today.resumeButton.click();

  await expect(app.session.getLoggedSet('Set 1')).toHaveAccessibleName(/50 kg × 6/);
  await expect(app.session.currentSet.getHeading('Set 2')).toBeVisible();
  await expect(app.session.restTimer).toHaveText('1:15');
});

test('an out-of-range weight gets a message and keeps the other values', async ({ app, user }) => {
  await app.session.skipWarmups();
  await app.session.fillSet({ weight: '600', reps: '7', rir: '1' });
  await app.session.logButton.click();

  await expect(app.session.currentSet.root.getByRole('alert')).toHaveText('Enter 0 to 500 kg');
  await expect(app.session.weightField).toHaveValue('600');

  await app.session.logSet({ weight: '60' });
  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ kg: 60, reps: 7, rir: 1 }]);
});

test('a weight accepts a decimal comma', async ({ app, user }) => {
  await app.session.skipWarmups();
  await app.session.weightField.clear();
  await app.session.weightField.pressSequentially('62,5');
  await app.session.logSet();

  await expect(app.session.getLoggedSet('Set 1')).toHaveAccessibleName(/62\.5 kg × 5/);
  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ kg: 62.5 }]);
});

test('an added exercise joins the session, and its sets are logged', async ({ app, user }) => {
  await app.session.getButton('Add exercise').click();
  await app.session.proposeExercise('Front squat');
  await app.session.addExerciseSheet.getButton('Approve').click();
  await app.session.addExerciseSheet.root.waitFor({ state: 'hidden' });

  await app.session.openExercise('Front squat');
  await app.session.logSet();

  await expect.poll(() => user.listLoggedSets()).toMatchObject([{ exercise_id: 'front_squat' }]);
});
