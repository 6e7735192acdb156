import { expect, test } from '../support/fixtures';
import { createEmail } from '../support/Server';

test('a new user onboards, swaps, trains offline and gets the next targets', async ({
  app,
  device,
  server,
}) => {
  const email = createEmail();

  await test.step('sign in and onboard', async () => {
    await device.launchApp();
    await app.signIn.signInWithCode(email);
    await app.onboarding.answerAllSteps();
    await expect(app.getText('Full body C')).toBeVisible();
    await app.getButton('Start training').click();

    await expect(app.getHeading('Full body A')).toBeVisible();
    await expect(app.today.getExercise('Back squat')).toContainText('3 × 5 · 57.5 kg');
  });

  const user = await server.signIn(email);

  await test.step('swap an exercise, which changes only on approval', async () => {
    const sessionBefore = await user.getFirstSession();
    const details = await app.today.openExercise('Bench press');
    await details.getButton('Swap').click();
    await app.swap.selectAlternative('Floor press');
    await expect(app.swap.getText('Bench press → Floor press')).toBeVisible();
    expect(await user.getFirstSession()).toEqual(sessionBefore);

    await app.swap.approveProposal();
    await expect(app.today.getExercise('Floor press')).toBeVisible();
    await expect(app.today.getExercise('Bench press')).toBeHidden();
  });

  await test.step('train offline', async () => {
    await device.setOffline(true);
    await app.today.startButton.click();
    await app.getButton('Log all warm-ups').click();
    await expect(app.session.currentSet.getHeading('Set 1')).toBeVisible();
    await app.session.logSet({ weight: '60', reps: '5', rir: '2' });
    await app.session.logSet({ rir: '2' });
    await app.session.logSet({ rir: '2' });
    await app.session.skipWarmups();
    await app.session.logSet({ weight: '40', reps: '10' });
    await app.session.finishEarly();

    await expect(app.getHeading('Session complete')).toBeVisible();
    await expect(app.getText('1,300 kg')).toBeVisible();
    await expect(app.getText('60 kg × 5, 5, 5')).toBeVisible();
    await expect(app.getText('First record')).toHaveCount(2);
    await app.session.closeSummary();
    await expect(app.getHeading('Done for today')).toBeVisible();
    expect(await user.listLoggedSets()).toEqual([]);
  });

  await test.step('reconnect', async () => {
    await device.setOffline(false);

    await expect.poll(() => user.getFirstSession()).toMatchObject({ status: 'done' });
    expect(await user.listLoggedSets()).toHaveLength(7);
  });

  await test.step('find the next targets', async () => {
    await app.plan.open();
    await app.plan.expandSessionOfNextWeek('Full body A');

    await expect(app.plan.getExercise('Back squat')).toContainText('3 × 5 · 62.5 kg');
    // The swap was for one session.
    await expect(app.plan.getExercise('Bench press')).toBeVisible();
  });
});
