import { expect, test } from '../support/fixtures';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';

test.beforeEach(async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.getButton('Add a walk or run').click();
  await app.getRadio(/^Walk/).click();
});

test('a walk timed offline survives a restart and reaches the server', async ({
  app,
  device,
  user,
}) => {
  await device.setOffline(true);
  await app.getButton('Start timer').click();
  await app.getButton('Pause').waitFor();
  await device.setTime(addSeconds(FIRST_MONDAY, 25 * 60 + 10));
  await device.launchApp();
  await app.getButton(/In progress/).click();
  await app.getButton('Finish').click();
  await expect(app.getText('25 min')).toBeVisible();
  expect(await user.listCardioSessions()).toEqual([]);

  await device.setOffline(false);

  await expect.poll(() => user.listCardioSessions()).toMatchObject([{ type: 'walk', minutes: 25 }]);
});

test('a walk logged by minutes can be deleted from History', async ({ app, user }) => {
  await app.getField('Minutes').fill('40');
  await app.getButton('Log walk').click();
  await expect.poll(() => user.listCardioSessions()).toMatchObject([{ minutes: 40 }]);
  await app.history.open();

  await app.getButton(/^Delete walk/).click();
  await app.getButton('Delete').click();

  await expect(app.getText('No sessions yet')).toBeVisible();
  await expect.poll(() => user.listCardioSessions()).toEqual([]);
});
