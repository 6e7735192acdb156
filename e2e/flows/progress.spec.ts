import { listWeighIns } from '../../client/api/generated';
import { expect, test } from '../support/fixtures';
import { addWeighIns, importWorkouts } from '../support/progressHistory';
import type { User } from '../support/User';

async function listWeights({ client }: User): Promise<number[]> {
  return (await listWeighIns({ client, throwOnError: true })).data.map(({ kg }) => kg);
}

test('a tap on a muscle lists its sets, which lead to the exercise’s history', async ({
  app,
  device,
  user,
}) => {
  await importWorkouts(user, 1);
  await device.launchAppAs(user, '/progress');

  await app.progress.tapChest();

  const sheet = app.getSheet('Chest');
  await expect(sheet.getText('60 kg × 5, 5, 5')).toBeVisible();
  await sheet.getButton(/^Bench press/).click();
  await expect(app.getText('Heaviest set')).toBeVisible();
});

test('scrubbing a chart of all weeks reaches the first', async ({ app, device, user }) => {
  await addWeighIns(user, 250);
  await device.launchAppAs(user, '/progress');
  await app.getRadio('All').first().click();

  await app.progress.scrubChart(app.progress.getChart(/since 17 May 2021/), 0);

  await expect(app.getText('Average · week of 17 May 2021')).toBeVisible();
});

test('the tab opens offline, and a weigh-in made there reaches the chart on reconnecting', async ({
  app,
  device,
  user,
}) => {
  await addWeighIns(user, 1);
  await device.launchAppAs(user, '/progress');
  await app.getText('Last weigh-in · Mon 23 Feb').waitFor();
  await device.setOffline(true);
  await device.launchApp('/progress');

  await app.progress.weighIn('81,4');
  await expect(app.getText('Saved on this phone')).toBeVisible();
  await device.setOffline(false);

  await expect(app.progress.getChart(/Down 0.6 kg since 23 Feb/)).toBeVisible();
});

test('a deleted weigh-in returns on Undo, also after the deletion has synced', async ({
  app,
  device,
  user,
}) => {
  await addWeighIns(user, 1);
  await device.launchAppAs(user, '/trends/weigh-ins');
  await app.getButton(/^Mon 23 Feb/).click();
  await app.getButton('Delete weigh-in').click();
  await expect.poll(() => listWeights(user)).toEqual([]);

  await app.getButton('Undo').click();

  await expect.poll(() => listWeights(user)).toEqual([82]);
});

test('Undo of a mistyped first weigh-in restores the food target', async ({
  app,
  device,
  user,
}) => {
  await device.launchAppAs(user, '/food');
  const sheet = await app.progress.openWeighInSheet();
  await sheet.getField('Weight').fill('280');
  await sheet.getButton('Save').click();
  await app.getButton('Yes, that’s right').click();
  await app.getText('0 / 250 g').waitFor();

  await app.getButton('Undo').click();

  await expect(app.getText('0 / 164 g')).toBeVisible();
});
