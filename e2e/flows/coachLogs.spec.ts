import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ device, user }) => {
  await device.launchAppAs(user, '/coach');
});

test('a meal told to the coach counts once its card is confirmed', async ({ app }) => {
  await app.coach.sendMessage('Just ate 100 g of banana');
  await app.getButton('Log meal').click();
  await app.getText('Logged').waitFor();

  await app.coach.sendMessage('How many calories do I have left?');

  await expect(app.coach.coachMessages.first()).toHaveAccessibleName(/Calories: 97 of/);
});

test('a meal card opens the editor, and shows that the meal was confirmed there', async ({
  app,
}) => {
  await app.coach.sendMessage('Just ate a banana');

  await app.getButton('Edit').click();
  await app.getButton('Confirm').click();

  await expect(app.root.getByRole('group', { name: 'Meal' })).toContainText('Logged');
});

test('a weight confirmed offline reaches the profile on reconnect', async ({
  app,
  device,
  user,
}) => {
  await app.coach.sendMessage('Weighed 79.6 this morning');
  await device.setOffline(true);
  await app.getButton('Log weight').click();
  await expect(app.getText('Logged')).toBeVisible();

  await device.setOffline(false);

  await expect.poll(() => user.getProfile()).toMatchObject({ bodyweight_kg: 79.6 });
});
