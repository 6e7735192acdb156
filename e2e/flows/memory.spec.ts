import { expect, test } from '../support/fixtures';
import { THIRD_MONDAY } from '../support/scenario';

test('a 14-day-old injury asks "Still hurt?", and No removes it', async ({ app, device, user }) => {
  await user.reportInjury('knee');
  await device.setTime(THIRD_MONDAY);
  await device.launchAppAs(user);
  await app.settings.open();
  await app.settings.getRow('Memory').click();
  await expect(app.getHeading('Injuries')).toBeVisible();
  await expect(app.getHeading('Still hurt?')).toBeVisible();

  await app.getButton('No').click();

  await expect(app.getText('Nothing remembered yet')).toBeVisible();
  expect(await user.listMemory()).toEqual([]);
});

test('Yes on Today renews the injury for 14 days', async ({ app, device, user }) => {
  await user.reportInjury('knee');
  await device.setTime(THIRD_MONDAY);
  await device.launchAppAs(user);

  await app.getButton('Yes').click();

  await expect(app.getHeading('Still hurt?')).toBeHidden();
  expect(await user.listMemory()).toMatchObject([{ expires_on: '2026-03-30' }]);
});

test('No on Today offers the return of the replaced lifts', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.adjust.selectChoice('Knee');
  await app.adjust.approveProposal();
  await device.setTime(THIRD_MONDAY);
  await device.launchApp();

  await app.getButton('No').click();
  await app.getSheet('Review changes').getButton('Approve').click();

  await expect(app.today.getExercise('Back squat')).toBeVisible();
});

test('an injury expires while the phone is offline', async ({ app, device, user }) => {
  await user.reportInjury('knee');
  await device.launchAppAs(user, '/memory');
  await expect(app.getText(/expires 16 Mar/)).toBeVisible();

  await device.setOffline(true);
  await device.setTime(THIRD_MONDAY);
  await device.launchApp('/memory');

  await expect(app.getHeading('Still hurt?')).toBeVisible();
});
