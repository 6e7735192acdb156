import type { Locator } from '@playwright/test';

import { addWeighIns, importPushUps, importWorkouts } from '../support/progressHistory';
import { test } from './fixtures';

async function scrollToTop(element: Locator): Promise<Locator> {
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  return element;
}

test('progress', async ({ app, capture, device, server }) => {
  const user = await server.createUserWithHistory();
  await addWeighIns(user, 12);
  await device.launchAppAs(user, '/progress');
  await capture('progress', app.getHeading('Sets last week'));

  await app.progress.tapChest();
  const muscleSheet = app.getSheet('Chest');
  await capture('progress-muscle', muscleSheet.getText('Mon').first());
  await muscleSheet.getButton('Close').click();

  await capture('progress-trends', await scrollToTop(app.getHeading('Strength')));
  await app.getButton('How it works').click();
  await capture('progress-recovery', app.getText('Resting heart rate'));
  await app.getButton('Close').click();

  await capture('progress-bests', app.getButton(/^Workout history/), { scroll: true });
  await app.getButton('All exercises').click();
  await capture('progress-records', app.getField('Search exercises'));

  await app.getButton(/^Back squat/).click();
  await capture('progress-exercise', app.getText('Heaviest set'));
});

test('progress-empty', async ({ app, capture, device, server }) => {
  await device.launchAppAs(await server.createOnboardedUser({ sex: 'female' }), '/progress');
  await capture('progress-empty', app.progress.getMuscleMap());
  await capture('progress-empty-trends', await scrollToTop(app.getHeading('Strength')));

  await app.getButton('All exercises').click();
  await capture('progress-records-empty', app.getText('No records yet'));
});

for (const weekCount of [1, 2, 250]) {
  test(`progress-${weekCount}-weeks`, async ({ app, capture, device, server }) => {
    const user = await server.createOnboardedUser({ weight_unit: weekCount === 2 ? 'lb' : 'kg' });
    await addWeighIns(user, weekCount);
    await importWorkouts(user, weekCount);
    await device.launchAppAs(user, '/progress');
    if (weekCount === 250) {
      await app.getRadio('All').nth(1).click();
      await app.getRadio('All').first().click();
      await app.progress.getChart(/since 17 May 2021/).click();
    }
    await capture(`progress-${weekCount}-weeks`, await scrollToTop(app.getHeading('Bodyweight')));
  });
}

test('progress-bodyweight-lifts', async ({ app, capture, device, user }) => {
  await importPushUps(user, 4);
  await device.launchAppAs(user, '/progress');
  await capture('progress-reps', await scrollToTop(app.getHeading('Strength')));

  await device.setOffline(true);
  await device.launchApp('/progress');
  await capture('progress-offline', app.getText(/^Your latest logs may be missing/));
});

test('progress-own-exercise', async ({ app, capture, device, user }) => {
  await importWorkouts(user, 30);
  await device.launchAppAs(user, '/trends/records');
  await capture('progress-records-imported', app.getButton(/sandbag/));
  await app.getField('Search exercises').fill('snatch');
  await capture('progress-records-no-match', app.getHeading('No match'));

  await app.getField('Search exercises').clear();
  await app.getButton(/sandbag/).click();
  await capture('progress-own-exercise', app.getText('Heaviest set'));
});

test('progress-unavailable', async ({ app, capture, device, page, user }) => {
  await device.stallRequests('/progress');
  await device.launchAppAs(user, '/progress');
  await capture('progress-loading', page.getByLabel('Loading your progress'));

  await device.refuseRequests('/progress');
  await device.launchApp('/progress');
  await capture('progress-error', app.getButton('Retry'));
});

test('progress-outdated', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/progress');
  await app.getHeading('Bodyweight').waitFor();
  await device.refuseRequests('/progress');
  await app.progress.weighIn('81');
  await capture('progress-outdated', app.getText(/^Your latest logs may be missing/));
});

test('progress-weigh-ins', async ({ app, capture, device, user }) => {
  await device.launchAppAs(user, '/trends/weigh-ins');
  await capture('weigh-ins-empty', app.getText('No weigh-ins yet'));

  await addWeighIns(user, 12);
  await device.launchApp('/trends/weigh-ins');
  await app.getHeading('February 2026').waitFor();
  await device.setOffline(true);
  const sheet = await app.progress.openWeighInSheet();
  await capture('weigh-in', sheet.root);

  await sheet.getField('Weight').fill('8.14');
  await sheet.getButton('Save').click();
  await capture('weigh-in-invalid', sheet.getText(/^Enter a weight/));

  await sheet.getField('Weight').fill('49.4');
  await sheet.getButton('Save').click();
  await capture('weigh-in-distant', app.getHeading('Is 49.4 kg right?'));

  await app.getButton('Change weight').click();
  await sheet.getField('Weight').fill('79.4');
  await sheet.getButton('Save').click();
  await capture('weigh-ins-offline', app.getText('Saved on this phone'));

  await app.getButton(/^Mon 23 Feb/).click();
  await capture('weigh-in-edit', app.getButton('Delete weigh-in'));
});
