import { expect, test } from '../support/fixtures';
import { logWeights, runPhase } from '../support/phaseHistory';
import { addSeconds, FIRST_MONDAY } from '../support/scenario';

const YESTERDAY = addSeconds(FIRST_MONDAY, -24 * 60 * 60);

test('the third weigh-in unlocks a cut, which sets the food on Today', async ({
  app,
  device,
  user,
}) => {
  await logWeights(user, 82, 2, YESTERDAY);
  await device.launchAppAs(user, '/progress');
  await app.getButton('Find my phase').click();
  await expect(app.getText(/^1 more weigh-in to go/)).toBeVisible();
  await expect(app.phase.recommendationButton).toBeDisabled();

  await app.phase.addWeighIn('82');
  await app.getRadio(/^Higher/).click();
  await app.phase.recommendationButton.click();
  await app.getButton('Accept and cut').click();
  await expect(app.getText(/^Week 1 of 12/).first()).toBeVisible();

  await app.getButton('Back').click();
  await app.openTab('Today');
  await expect(app.root.getByRole('link', { name: 'Cut · just started' })).toBeVisible();
  await expect(app.getText('2,100')).toBeVisible();
});

test('acceptance check 10: a slow cut shows "behind pace" on the phase card', async ({
  app,
  device,
  server,
}) => {
  const user = await server.createOnboardedUser({ height_cm: 165, bodyweight_kg: 60 });
  await runPhase({ device, server, user }, 'cut', [60, 60, 59.94]);

  await device.launchAppAs(user, '/progress');

  await expect(app.getButton(/^Cut/)).toContainText(/Behind pace.*−0\.1%.*−0\.75%/);
});

test('the coach’s link selects the goal that was asked for', async ({ app, device, user }) => {
  await logWeights(user, 82, 3, FIRST_MONDAY);
  await device.launchAppAs(user, '/coach');
  await app.coach.sendMessage('I want to bulk');

  await app.getButton('Set up a phase').click();
  await app.phase.recommendationButton.click();

  await expect(app.getButton('Accept and bulk')).toBeVisible();
});

test('an ended phase is listed under past phases', async ({ app, device, server, user }) => {
  await runPhase({ device, server, user }, 'bulk', [82, 82.4]);
  await device.launchAppAs(user, '/phase');

  await app.phase.endButton.click();
  await app.phase.endDialog.getButton('End phase').click();

  await expect(app.getHeading('You’re eating to maintain')).toBeVisible();
  await expect(app.getText('+0.4 kg')).toBeVisible();
});

test('a lower protein target reaches Today', async ({ app, device, user }) => {
  await device.launchAppAs(user, '/settings/body');

  await app.getField(/^Lower protein target/).fill('110');
  await app.getButton('Save').click();
  await app.getHeading('Settings').waitFor();
  await app.getButton('Back').click();

  await expect(app.getText('110 g')).toBeVisible();
});
