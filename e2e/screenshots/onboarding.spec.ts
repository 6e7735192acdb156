import { test } from './fixtures';

test.beforeEach(async ({ device, server }) => {
  await device.launchAppAs(await server.signIn());
});

test('onboarding', async ({ app, capture }) => {
  await app.onboarding.answerAllSteps((stepName) =>
    capture(`onboarding-${stepName}`, app.getButton(/^(Continue|Build my week)$/)),
  );
  await capture('onboarding-week', app.getText('Full body A'));
});

test('onboarding-errors', async ({ app, capture, device }) => {
  await app.getButton('Continue').click();
  await capture('onboarding-invalid', app.getText('Choose one to continue.'));

  await device.refuseRequests('/onboarding/preview');
  await app.onboarding.answerAllSteps();
  await capture('onboarding-week-error', app.getText('Your week didn’t load'));
});

test('onboarding-imperial', async ({ app, capture }) => {
  await app.onboarding.answerAbout();
  await app.onboarding.continueTo('Your body');
  await app.onboarding.answerBody();
  await app.getRadio('ft, in').click();
  await app.getRadio('lb').click();
  await capture('onboarding-imperial', app.getField('Feet'));
});

test('onboarding-loading', async ({ app, capture, device, page }) => {
  await device.stallRequests('/onboarding/preview');
  await app.onboarding.answerAllSteps();
  await capture('onboarding-week-loading', page.getByLabel('Building your week'));
});
