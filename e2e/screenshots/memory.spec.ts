import { THIRD_MONDAY } from '../support/scenario';
import { test } from './fixtures';

test('memory', async ({ app, capture, device, server }) => {
  const user = await server.createOnboardedUser({
    disliked_exercise_ids: ['bulgarian_split_squat'],
  });
  await user.reportInjury('lower_back');
  await device.setTime(THIRD_MONDAY);
  await user.reportInjury('wrist');
  await device.launchAppAs(user);
  await capture('memory-check-today', app.getHeading('Still hurt?'));

  await device.launchApp('/memory');
  await capture('memory', app.getHeading('Injuries'));

  await device.setOffline(true);
  await capture('memory-offline', app.getText(/^You’re offline/));
  await device.setOffline(false);

  await app
    .getButton(/^Delete /)
    .first()
    .click();
  await capture('memory-delete', app.getButton('Keep it'));
});

test('memory-empty', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/memory');
  await capture('memory-empty', app.getText('Nothing remembered yet'));
});

test('memory-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests('/memory');
  await device.launchAppAs(user, '/memory');
  await capture('memory-loading', page.getByLabel('Loading memory'));
});

test('memory-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/memory');
  await device.launchAppAs(user, '/memory');
  await capture('memory-error', app.getButton('Retry'));
});
