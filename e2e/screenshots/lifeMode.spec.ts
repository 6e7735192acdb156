import { FIRST_SUNDAY_EVENING, FULL_REST } from '../support/scenario';
import { test } from './fixtures';

test('life-mode-travel', async ({ app, capture, device, server }) => {
  const user = await server.createUserWithHistory();
  // An overdue upkeep would make the proposal stale.
  await server.runDueJobs();
  await device.launchAppAs(user, '/life-mode');
  await capture('life-mode', app.lifeMode.reviewButton);

  await app.lifeMode.reviewButton.click();
  await capture('life-mode-missing-date', app.getText(/^Pick the day/));

  await app.getRadio('1 week').click();
  await app.getRadio('Home dumbbells').click();
  await app.lifeMode.reviewButton.click();
  await capture('life-mode-proposal', app.lifeMode.approveButton);

  await app.lifeMode.approveButton.click();
  await app.today.startButton.waitFor();
  await device.launchApp();
  await capture('life-mode-today', app.today.startButton);

  await app.getButton('Change').click();
  await capture('life-mode-running', app.getButton('End it today'));

  await app.getButton('Plan another').click();
  await capture('life-mode-another', app.getHeading('Plan another'));

  await device.launchApp('/plan');
  await capture('life-mode-plan', app.getButton('Change'));
});

test('life-mode-illness', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/life-mode?mode=illness');
  await capture('life-mode-illness', app.getRadio(/^Full rest/));

  await app.lifeMode.pickReturnDate(FULL_REST.end_date);
  await app.lifeMode.reviewButton.click();
  await capture('life-mode-rest-proposal', app.lifeMode.approveButton);

  await app.lifeMode.approveButton.click();
  await capture('life-mode-rest-today', app.getHeading('Rest and get well'));

  await device.launchApp('/plan');
  await capture('life-mode-rest-plan', app.getText('Usual plan returns'));
});

test('life-mode-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests('/plan');
  await device.launchAppAs(user, '/life-mode');
  await capture('life-mode-loading', page.getByLabel('Loading your plan'));
});

test('life-mode-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/plan');
  await device.launchAppAs(user, '/life-mode');
  await capture('life-mode-error', app.getButton('Retry'));
});

test('life-mode-proposal-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/proposals');
  await device.launchAppAs(user, '/life-mode?mode=busy');
  await app.getRadio('1 week').click();
  await app.lifeMode.reviewButton.click();
  await capture('life-mode-proposal-error', app.getButton('Retry'));

  await device.setOffline(true);
  await capture('life-mode-offline', app.getHeading('You’re offline'));
});

test('upkeep-report', async ({ app, capture, device, server }) => {
  await device.setTime(FIRST_SUNDAY_EVENING);
  const user = await server.createUserWithHistory();
  await server.runDueJobs();
  await device.launchAppAs(user, '/coach');
  await capture('upkeep-report', app.getHeading(/^Your week from/), { scroll: true });
});
