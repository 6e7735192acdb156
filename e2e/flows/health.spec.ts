import { getProgress, listWeighIns } from '../../client/api/generated';
import { expect, test } from '../support/fixtures';
import { getHealthStore, MONDAY_READINGS, updateHealthStore } from '../support/healthStore';
import type { User } from '../support/User';

async function listWeights({ client }: User): Promise<number[]> {
  return (await listWeighIns({ client, throwOnError: true })).data.map(({ kg }) => kg);
}

test('one sample read three times is one labelled weigh-in, and sleep lowers recovery', async ({
  app,
  device,
  page,
  user,
}) => {
  await updateHealthStore(page, MONDAY_READINGS);
  await device.launchAppAs(user, '/settings/health');

  // Turning sync on reads the store from its start.
  for (const isEnabled of [true, false, true, false, true]) {
    await app.getSwitch('Sync').click();
    await app.getText(isEnabled ? '5 h 40 min' : 'Sync with Health Connect').waitFor();
  }
  await device.launchApp('/trends/weigh-ins');

  await expect(app.getText('From your health app')).toHaveCount(1);
  await expect.poll(() => listWeights(user)).toEqual([81.4]);
  const { data } = await getProgress({ client: user.client, throwOnError: true });
  expect(data.recovery?.sleep_points).toBeLessThan(0);
});

test('a weigh-in made offline is in the store once after a kill, until it is deleted', async ({
  app,
  device,
  page,
  user,
}) => {
  const listRecords = async () => (await getHealthStore(page)).records;
  await device.launchAppAs(user, '/settings/health');
  await app.getSwitch('Sync').click();
  await app.getText(/^Last sync: Today/).waitFor();
  await device.launchApp('/progress');
  await app.progress.getMuscleMap().waitFor();
  await device.setOffline(true);
  await app.progress.weighIn('80');
  await app.getText('Saved on this phone').waitFor();

  await device.killApp();
  await device.setOffline(false);
  await device.launchApp('/trends/weigh-ins');
  await expect.poll(() => listWeights(user)).toEqual([80]);
  await expect.poll(listRecords).toMatchObject([{ kg: 80 }]);

  await app.getButton(/^Today/).click();
  await app.getButton('Delete weigh-in').click();
  await expect.poll(listRecords).toEqual([]);
});

test('revoked access turns the toggle off at the next launch', async ({
  app,
  device,
  page,
  user,
}) => {
  await device.launchAppAs(user, '/settings');
  await app.settings.getRow('Health sync').click();
  await app.getSwitch('Sync').click();
  await app.getText(/^Last sync: Today/).waitFor();

  await updateHealthStore(page, { access: 'denied' });
  await device.launchApp('/settings/health');

  await expect(app.getText('Access was turned off')).toBeVisible();
  await expect(app.getSwitch('Sync')).not.toBeChecked();
});
