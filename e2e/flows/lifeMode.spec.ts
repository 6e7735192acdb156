import { expect, test } from '../support/fixtures';
import { FIRST_FRIDAY, FIRST_SUNDAY_EVENING, FULL_REST, TRAVEL } from '../support/scenario';

test('approved travel scales Today and shows its return date', async ({ app, device, user }) => {
  await device.launchAppAs(user);
  await app.getButton('Adjust').click();
  await app.getButton('Travelling').click();
  await app.getRadio('1 week').click();
  await app.getRadio('Home dumbbells').click();

  await app.lifeMode.approveChanges();

  await expect(app.getText('Usual plan returns Mon 9 Mar')).toBeVisible();
  await expect(app.today.startButton).toBeVisible();
  await expect(app.today.getExercise('Back squat')).toBeHidden();
});

test('a running life mode can be extended from its banner', async ({ app, device, user }) => {
  await user.startLifeMode(TRAVEL);
  await device.launchAppAs(user);
  await app.getButton('Change').click();
  await app.getRadio('+1 week').click();

  await app.lifeMode.approveChanges();

  await expect(app.today.startButton).toBeVisible();
  await expect(app.getText('Usual plan returns Fri 13 Mar')).toBeVisible();
});

test('the banner of a second trip opens that trip', async ({ app, device, user }) => {
  await user.startLifeMode(TRAVEL);
  await user.startLifeMode({ ...TRAVEL, start_date: '2026-03-07', end_date: '2026-03-10' });
  await device.launchAppAs(user, '/plan');

  await app.getButton('Change').nth(1).click();

  await expect(app.getHeading(/^Editing: .* from Sat 7 Mar$/)).toBeVisible();
});

test('the banner of a later life mode opens that one', async ({ app, device, user }) => {
  await user.startLifeMode(TRAVEL);
  await user.startLifeMode({ ...FULL_REST, start_date: TRAVEL.end_date, end_date: '2026-03-09' });
  await device.launchAppAs(user, '/plan');

  await app.getButton('Change').nth(1).click();

  await expect(app.getHeading('Editing: Full rest from Fri 6 Mar')).toBeVisible();
});

test('ending full rest early brings today’s session back', async ({ app, device, user }) => {
  await user.startLifeMode(FULL_REST);
  await device.launchAppAs(user);
  await app.getButton('Change the return date').click();
  await app.getButton('End it today').click();

  await app.lifeMode.approveButton.click();

  await expect(app.today.getExercise('Back squat')).toBeVisible();
});

test('the usual plan returns on its date while offline', async ({ app, device, user }) => {
  await user.startLifeMode(TRAVEL);
  await device.launchAppAs(user);
  await app.getText(/^Usual plan returns/).waitFor();
  await device.setOffline(true);
  await device.setTime(FIRST_FRIDAY);

  await device.launchApp();

  await expect(app.today.startButton).toBeVisible();
  await expect(app.getText('Travel plan').first()).toHaveCount(0);
  await expect(app.getText(/^Usual plan returns/)).toBeHidden();
});

test('the weekly upkeep posts its report in the thread', async ({ app, device, server }) => {
  const user = await server.createUserWithHistory();
  await device.setTime(FIRST_SUNDAY_EVENING);
  await server.runDueJobs();

  await device.launchAppAs(user, '/coach');

  await expect(app.getHeading('Your week from 9 March')).toBeVisible();
});

test('GLP-1 mode is saved by approving its card', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/settings');
  await app.getSwitch('GLP-1 mode').click();

  await app.getButton('Approve').click();

  await expect.poll(() => user.getProfile()).toMatchObject({ is_glp1_mode: true });
});

test('a busy week can be planned behind a running trip', async ({ app, device, user }) => {
  await user.startLifeMode(TRAVEL);
  await device.launchAppAs(user);
  await app.getButton('Change').click();
  await app.getButton('Plan another').click();
  await app.getRadio('Busy').click();
  await app.getRadio('1 week').click();
  await app.lifeMode.approveChanges();
  await app.today.startButton.waitFor();

  await device.launchApp('/plan');

  await expect(app.getText('Travel plan').first()).toBeVisible();
  await expect(app.getText('Busy plan from Fri 6 Mar')).toBeVisible();
});
