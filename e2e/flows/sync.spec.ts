import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.today.startButton.waitFor();
});

test('Today opens with the server down', async ({ app, device }) => {
  await device.refuseRequests();
  await device.launchApp();

  await expect(app.today.getExercise('Back squat')).toContainText('3 × 5 · 57.5 kg');
  await expect(app.today.startButton).toBeEnabled();
});

test.describe('with a set logged offline', () => {
  const QUEUED_SET = { exercise_id: 'back_squat', kg: 70, reps: 5 };

  test.beforeEach(async ({ app, device }) => {
    await device.setOffline(true);
    await app.today.startButton.click();
    await app.session.skipWarmups();
    await app.session.logSet({ weight: '70', reps: '5' });
  });

  test('acceptance check 7: it shows as saved and reaches the server on reconnect', async ({
    app,
    device,
    user,
  }) => {
    await expect(app.session.getLoggedSet('Set 1')).toHaveAccessibleName(/70 kg × 5/);
    await expect(app.getText('Offline · sets are saved on this phone')).toBeVisible();
    expect(await user.listLoggedSets()).toEqual([]);

    await device.setOffline(false);

    await expect.poll(() => user.listLoggedSets()).toMatchObject([QUEUED_SET]);
  });

  test('a revoked token does not lose it', async ({ app, device, server, user }) => {
    const secondLogin = await server.signIn(user.email);
    await user.revokeToken();
    await device.setOffline(false);
    await expect(app.getText('Please sign in again')).toBeVisible();
    expect(await secondLogin.listLoggedSets()).toEqual([]);

    await app.signIn.signInWithCode(user.email);

    await expect.poll(() => secondLogin.listLoggedSets()).toMatchObject([QUEUED_SET]);
  });

  test('another account on the device neither sees nor sends it', async ({
    app,
    device,
    server,
    user,
  }) => {
    const otherUser = await server.createOnboardedUser({ equipment: ['dumbbells'] });
    await app.session.minimize();
    await app.settings.open();
    await app.settings.signOut();
    await app.signIn.emailField.waitFor();
    await device.setOffline(false);

    await app.signIn.signInWithCode(otherUser.email);

    await expect(app.today.startButton).toBeVisible();
    await expect(app.getText(/Back squat/)).toHaveCount(0);
    await app.settings.open();
    await expect(app.getText(otherUser.email)).toBeVisible();
    await expect(app.settings.getRow('Sync')).toContainText('Up to date');
    expect(await otherUser.listLoggedSets()).toEqual([]);
    expect(await user.listLoggedSets()).toEqual([]);
  });
});
