import { test } from './fixtures';

test('library', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/exercises');
  const searchField = app.getField('Search exercises');
  await capture('library', searchField);

  await app.getCheckbox('My equipment').click();
  await app.getCheckbox('Chest').click();
  await capture('library-filtered', app.getButton(/^Bench press/));

  await searchField.fill('rdl');
  await capture('library-empty', app.getButton('Clear filters'));

  await searchField.fill('zumba');
  await capture('library-no-match', app.getButton('Clear search'));
});

test('exercise-sheet', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createUserWithHistory(), '/trends/records');
  await capture('exercise-rows', app.getButton('Watch Back squat'));
  await app.getButton('Watch Back squat').click();
  const sheet = app.getSheet('Back squat');
  await capture('exercise-sheet', sheet.getButton('All sets'));
  await capture('exercise-sheet-history', sheet.getText(/^(Up|Down) .* since/), { scroll: true });

  await device.setOffline(true);
  await device.launchApp();
  await capture('exercise-thumbnails', app.getButton(/^Bench press/));
  await app.getButton(/^Bench press/).click();
  await capture('exercise-sheet-planned', app.getButton('Swap'));
  await capture('exercise-sheet-offline', app.getButton('Retry'), { scroll: true });
});

test('exercise-sheet-new', async ({ app, capture, device, page, user }) => {
  await device.launchAppAs(user, '/exercises');
  await app.getField('Search exercises').fill('push-up');
  await app.getButton(/^Push-up/).click();
  await capture('exercise-sheet-new', app.getText(/^Log a set/));
  await app.getButton('Close').click();

  await device.stallRequests('/progress/**');
  await app.getField('Search exercises').fill('leg press');
  await app.getButton(/^Leg press/).click();
  await capture('exercise-sheet-loading', page.getByLabel('Loading your history'), {
    scroll: true,
  });
});

test('exercise-sheet-playing', async ({ app, capture, device, page, user }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await device.launchAppAs(user);
  await app.getButton(/^Back squat/).click();
  await capture('exercise-sheet-playing', app.getButton('Pause demonstration'));
});

test('exercise-sheet-over-swap', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user);
  await app.getButton(/^Bench press/).click();
  await app.getButton('Swap').click();
  await capture('exercise-picker', app.swap.getButton(/^Watch /).first());

  await app.swap.getText('Closest').click();
  await capture('exercise-proposal', app.swap.approveButton);
  await app.swap.getButton(/^Bench press →/).click();
  await capture('exercise-sheet-over-swap', app.getText(/^Log a set/));
});
