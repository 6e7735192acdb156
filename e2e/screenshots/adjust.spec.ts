import { FIRST_TUESDAY } from '../support/scenario';
import { test } from './fixtures';

test('adjust', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory());
  await app.adjust.open();
  await capture('adjust', app.adjust.getButton('20 min'));

  await app.adjust.getButton('All 13').click();
  await capture('adjust-expanded', app.adjust.getButton('Fewer'));

  await device.setOffline(true);
  await capture('adjust-offline', app.adjust.getText('Adjusting needs a connection'));
  await device.setOffline(false);

  await app.adjust.getButton('Tomorrow').click();
  await capture('adjust-move', app.adjust.approveButton);

  await app.adjust.getButton('Choose something else').click();
  await app.adjust.getButton('20 min').click();
  await capture('adjust-card', app.adjust.approveButton);

  await app.adjust.approveProposal();
  await capture('adjust-approved', app.getText('Shortened'));
});

test('adjust-stale', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await app.adjust.selectChoice('20 min');
  await user.changeFirstSession({ kind: 'remove_exercise', exercise_id: 'back_squat' });
  await app.adjust.approveButton.click();
  await capture('adjust-stale', app.adjust.getButton('Rebuild it'));
});

test('adjust-injury', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await app.adjust.selectChoice('Knee');
  await capture('adjust-injury', app.adjust.approveButton);

  await app.adjust.getButton('Decline').click();
  await app.adjust.root.waitFor({ state: 'hidden' });
  await capture('paused-today', app.getButton('Get replacements'));

  const details = await app.today.openExercise('Back squat');
  await capture('paused-exercise', details.root);
  await details.getButton('Close').click();

  await app.today.startButton.click();
  await capture('paused-session', app.getButton('Replace Back squat'), { scroll: true });
});

test('adjust-all-paused', async ({ app, capture, device, user }) => {
  for (const bodyRegion of [
    'knee',
    'shoulder',
    'lower_back',
    'elbow',
    'ankle',
    'abdomen',
  ] as const) {
    await user.reportInjury(bodyRegion);
  }
  await device.launchAppAs(user);
  await capture('paused-all', app.getButton('Get replacements'));

  await app.getButton('Get replacements').click();
  await capture(
    'paused-replacements',
    app.getSheet('Replacements').getText(/^(Your call|Nothing safe.*)$/),
  );

  await device.setTime(FIRST_TUESDAY);
  await device.launchApp('/plan');
  await capture('paused-plan', app.getText(/^\d+ paused$/).first());
});

test('adjust-other-sessions', async ({ app, capture, device, user }) => {
  await device.setTime(FIRST_TUESDAY);
  await device.launchAppAs(user);
  await app.adjust.selectChoice('Lighter week');
  await app.adjust.approveProposal();
  await capture('adjust-rest-day', app.getButton('Start now'));

  await app.getButton('Start now').click();
  await app.session.minimize();
  await capture('adjust-running', app.today.resumeButton);
});

test('adjust-loading', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/proposals');
  await device.launchAppAs(user);
  await app.adjust.open();
  await app.adjust.getButton('20 min').click();
  await capture('adjust-loading', page.getByLabel('Working out the changes'));
});

test('adjust-injury-error', async ({ app, capture, device, user }) => {
  await device.refuseRequests('/memory/injuries');
  await device.launchAppAs(user);
  await app.adjust.open();
  await app.adjust.getButton('Knee').click();
  await capture('adjust-injury-error', app.getButton('Retry'));
});
