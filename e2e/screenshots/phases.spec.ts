import { logWeights, runPhase } from '../support/phaseHistory';
import { FIRST_MONDAY, FULL_REST } from '../support/scenario';
import { test } from './fixtures';

test('phase-setup', async ({ app, capture, device, server }) => {
  const user = await server.createUserWithHistory();
  await device.launchAppAs(user, '/phase/setup');
  await app.phase.addWeighIn('88');
  await capture('weigh-in-first-distant', app.getHeading('Is 88 kg right?'));

  await app.getButton('Yes, that’s right').click();
  await capture('phase-setup-missing', app.getText(/^2 more weigh-ins/));

  await logWeights(user, 88, 14, FIRST_MONDAY);
  await app.getText('3 of 3').waitFor();
  await app.phase.waistField.fill('9');
  await app.phase.recommendationButton.click();
  await capture('phase-setup-invalid', app.getText(/^Enter a waist/), { scroll: true });

  await app.phase.waistField.fill('96');
  await app.phase.recommendationButton.click();
  await capture('phase-recommendation', app.phase.acceptButton);
  await capture('phase-recommendation-training', app.getButton(/^See all/), { scroll: true });

  await app.getRadio(/^Bulk/).click();
  await capture('phase-recommendation-bulk', app.getButton(/^See all/), { scroll: true });

  await app.phase.acceptButton.click();
  await capture('phase-new', app.getHeading('Weekly reports'));
});

test('phase-setup-under-18', async ({ app, capture, device, server }) => {
  const user = await server.createOnboardedUser({ birth_year: 2010 });
  await logWeights(user, 70, 3, FIRST_MONDAY);
  await device.launchAppAs(user, '/phase/setup');
  await app.phase.recommendationButton.click();
  await app.getRadio(/^Cut/).click();
  await capture('phase-unavailable', app.getText('Not available'));
});

test('phase-running', async ({ app, capture, device, server, user }) => {
  await runPhase({ device, server, user }, 'cut', [82, 81.7, 81.2, 81.1, 80.3, 79.9, 79.4]);
  await device.launchAppAs(user, '/progress');
  await capture('phase-badge', app.getText('Cut · on pace'), { scroll: true });
  await capture('phase-card', app.getButton(/^Cut/), { scroll: true });

  await app.getButton(/^Cut/).click();
  await capture('phase-running', app.getHeading('Weekly reports'));
  await capture('phase-reports', app.getButton(/^Show all/), { scroll: true });
  await capture('phase-plan', app.phase.endButton, { scroll: true });

  await device.setOffline(true);
  await app.phase.endButton.click();
  await app.phase.endDialog.getButton('End phase').click();
  await capture('phase-end-offline', app.getText(/^We can’t reach/));

  await device.setOffline(false);
  await app.phase.endDialog.getButton('End phase').click();
  await capture('phase-past', app.getHeading('Past phases'));

  await device.launchApp('/coach');
  await capture('phase-coach', app.getButton('See your phase').first());
});

test('phase-end-advised', async ({ app, capture, device, server, user }) => {
  await runPhase({ device, server, user }, 'bulk', [82, 82.3, 83.1, 83.9, 84.8]);
  await device.launchAppAs(user, '/phase');
  await capture('phase-end-advised', app.getButton('Move to maintenance'));
});

test('phase-paused', async ({ app, capture, device, server, user }) => {
  await runPhase({ device, server, user }, 'cut', [82]);
  await user.startLifeMode(FULL_REST);
  await device.launchAppAs(user, '/phase');
  await capture('phase-paused', app.getText(/^Illness moves the scale/));

  await device.setOffline(true);
  await capture('phase-offline', app.getText(/^You’re offline/));
});

test('phase-loading', async ({ capture, device, page, user }) => {
  await device.stallRequests('/phases');
  await device.launchAppAs(user, '/phase');
  await capture('phase-loading', page.getByLabel('Loading your phase').last());
});

test('phase-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/phases');
  await device.launchAppAs(user, '/phase');
  await capture('phase-error', app.getButton('Retry'));
});

test('phase-setup-offline', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/phase/setup');
  await app.phase.recommendationButton.waitFor();
  await device.setOffline(true);
  await capture('phase-setup-offline', app.getText(/^You’re offline/));
});
