import { addSeconds, FIRST_MONDAY } from '../support/scenario';
import { test, VIEWPORTS } from './fixtures';

// The screen scrolls to the current set for its height, so each size needs a run of its own.
for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, captureViewports: [viewport] });

    test('session', async ({ app, capture, device, server }) => {
      await device.launchAppAs(await server.createUserWithHistory());
      await app.today.startButton.click();
      await capture('session-warm-up', app.session.logButton);

      await app.getButton('Log all warm-ups').click();
      await app.session.currentSet.getHeading('Set 1').waitFor();
      await app.session.logSet({ rir: '2' });
      await capture('session-rest', app.session.restTimer);

      await app.session.getLoggedSet('Set 1').click();
      await capture('session-edit-set', app.getButton('Save set'));
      await app.getSheet('Back squat').getButton('Close').click();

      await app.session.logSet({ reps: '10' });
      await device.setTime(addSeconds(FIRST_MONDAY, 41 * 60));
      await app.session.finishEarly();
      await capture('session-summary-record', app.getHeading('New record!'));
    });

    test('session-dialogs', async ({ app, capture, device, server }) => {
      await device.launchAppAs(await server.createUserWithHistory());
      await app.today.startButton.click();
      await app.session.skipWarmups();
      await app.session.logSet();

      await app.session.fillSet({ weight: '300' });
      await app.session.logButton.click();
      await capture('session-confirm-weight', app.getDialog('Is 300 kg right?').root);
      await app.getButton('Change weight').click();

      await app.getButton('Finish').click();
      await capture('session-confirm-finish', app.getDialog('Finish now?').root);
      await app.getButton('Keep training').click();

      await app.getButton('Discard session').click();
      await capture('session-confirm-discard', app.getDialog('Discard this session?').root);
    });

    test('session-add-exercise', async ({ app, capture, device, server }) => {
      await device.launchAppAs(await server.createUserWithHistory());
      await app.today.startButton.click();
      const sheet = app.session.addExerciseSheet;
      await capture('session-footer', app.getButton('Discard session'), { scroll: true });

      await app.getButton('Add exercise').click();
      await capture('session-add-exercise', sheet.getHeading('From your other sessions'));

      await device.setOffline(true);
      await capture('session-add-exercise-offline', sheet.getText('Adding needs a connection'));
      await device.setOffline(false);

      await sheet.getField('Search exercises').fill('xyz');
      await capture('session-add-exercise-no-match', sheet.getText(/^Nothing by that name/));

      await app.session.proposeExercise('Hammer curl');
      await capture('session-add-exercise-card', sheet.getButton('Approve'));
    });

    test('session-unweighted', async ({ app, capture, device, user }) => {
      await device.launchAppAs(user);
      await app.today.startButton.click();
      await app.session.openExercise('Plank');
      await capture('session-hold', app.session.logButton);

      await app.getButton('Skip exercise').click();
      await capture('session-long-name', app.getButton('Restore Plank'));
    });

    test('session-too-hard', async ({ app, capture, device, server }) => {
      await device.launchAppAs(await server.createOnboardedUser({ equipment: [] }));
      await app.today.startButton.click();
      await app.session.skipWarmups();
      await app.session.logSet({ reps: '2' });
      await capture('session-too-hard', app.getButton('Try an easier version'));
    });

    test('session-first', async ({ app, capture, device, server }) => {
      await device.launchAppAs(await server.createOnboardedUser({ session_minutes: 20 }));
      await app.today.startButton.click();
      await app.session.skipWarmups();
      await capture('session-calibration', app.session.logButton);

      await app.session.fillSet({ weight: '600' });
      await app.getButton('More options').click();
      await capture('session-invalid', app.getText('Enter 0 to 500 kg'));

      await device.setOffline(true);
      await app.session.logSet({ weight: '60', reps: '10' });
      await capture('session-offline', app.getText(/^Offline · sets/));

      await app.session.logRemainingSets();
      await capture('session-all-sets-logged', app.getHeading('No sets to go'));

      await device.setTime(addSeconds(FIRST_MONDAY, 19 * 60));
      await app.getButton('Finish session').click();
      await capture('session-summary', app.getHeading('Session complete'));
    });
  });
}

test('session-none', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/session');
  await capture('session-none', app.getText('No session running'));
});

test('session-unavailable', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/plan');
  await device.launchAppAs(user, '/session');
  await capture('session-loading', page.getByLabel('Loading your session'));

  await device.refuseRequests('/plan');
  await device.launchApp('/session');
  await capture('session-error', app.getButton('Retry'));
});
