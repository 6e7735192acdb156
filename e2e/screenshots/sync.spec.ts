import { expect } from '../support/fixtures';
import { test } from './fixtures';

test('sync', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await app.today.startButton.click();
  await app.session.skipWarmups();
  await app.session.logSet({ weight: '60', reps: '8' });
  await expect.poll(() => user.listLoggedSets()).toHaveLength(1);
  await app.getText(/based on your first set, 60\skg/).waitFor();

  await device.setOffline(true);
  await app.session.getLoggedSet('Set 1').click();
  await app.getSheet('Back squat').getField('Reps').fill('9');
  await app.getButton('Save set').click();
  await app.session.minimize();
  await app.getButton('View').click();
  await capture('sync-waiting', app.getHeading('Waiting to sync'));

  for (const set of await user.listLoggedSets()) await user.updateSet(set, { reps: 7 });
  await device.setOffline(false);
  await capture('sync-conflict', app.getHeading('Needs attention'));

  await app.getButton('Discard').click();
  const dialog = app.getDialog('Discard this change?');
  await capture('sync-discard', dialog.root);
  await dialog.getButton('Cancel').click();

  await app.getButton('Keep mine').click();
  await capture('sync-done', app.getText('Everything is synced'));
});

test('sync with several kinds of change', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/progress');
  await app.coach.tab.waitFor();
  await device.setOffline(true);
  await app.progress.weighIn('81');
  await app.mealEntry.typeMeal('leftover chicken tikka masala with pilau rice, naan and a lassi');
  await app.mealEntry.saveButton.click();
  await app.coach.tab.click();
  await app.coach.submitMessage('I only have 30 minutes today');

  await app.root.getByRole('tab', { name: 'Today' }).click();
  await app.getButton('View').click();
  await capture('sync-long', app.getText('1 coach message'));
});
