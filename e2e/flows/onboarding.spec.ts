import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, device, server }) => {
  await device.launchAppAs(await server.signIn());
  await app.onboarding.answerAbout();
  await app.onboarding.continueTo('Your body');
  await app.onboarding.answerBody();
});

test('a restart keeps the step and the answers', async ({ app, device }) => {
  await device.launchApp();

  await expect(app.getField('Your height')).toHaveValue('180');
  await expect(app.getField('Your weight')).toHaveValue('82');
  await app.getButton('Back').click();
  await expect(app.getRadio('Male')).toBeChecked();
  await expect(app.getField('Birth year')).toHaveValue('1994');
});

test('an out-of-range answer gets a message and keeps the step', async ({ app, page }) => {
  await app.getField('Your weight').fill('8');
  await app.getButton('Continue').click();

  await expect(page.getByRole('alert')).toHaveText(/^Enter a weight from \d+ to \d+ kg\.$/);
  await expect(app.getField('Your weight')).toHaveValue('8');
  await expect(app.getField('Your height')).toHaveValue('180');
});
