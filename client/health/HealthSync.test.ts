import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createWeighIn, getMergedWeighIns } from '@/api/weighIns';
import { runBackgroundSync } from '@/sync/backgroundSync';
import { createUser } from '@/test/factories';
import {
  restartWithHealth,
  setUpEnabledHealth,
  setUpHealth,
  WEIGHT_SAMPLE,
} from '@/test/healthSetup';
import { requireAccount } from '@/test/signedInServices';
import { applyAllItems, getSyncBodies } from '@/test/syncResponses';
import { createId } from '@/utils/createId';

afterEach(() => jest.restoreAllMocks());

describe('the toggle', () => {
  it('reads nothing while it is off', async () => {
    const { account, health, healthSync } = await setUpEnabledHealth();
    await healthSync.disable();

    health.addWeight(WEIGHT_SAMPLE);
    await healthSync.sync();

    expect(getMergedWeighIns(account)).toEqual([]);
  });

  it('stays off when access is denied', async () => {
    const { healthSync } = await setUpHealth({ access: 'denied' });

    await healthSync.enable();

    expect(healthSync.getState().stored.status).toBe('denied');
  });

  it('turns off when access is revoked', async () => {
    const { health, healthSync } = await setUpEnabledHealth();

    health.updateData({ access: 'denied' });
    await healthSync.sync();

    expect(healthSync.getState().stored.status).toBe('revoked');
  });

  it.each([{ isLocked: true }, { availability: 'updateRequired' } as const])(
    'stays on while %j hides the permissions',
    async (data) => {
      const { health, healthSync } = await setUpEnabledHealth();

      health.updateData({ ...data, access: 'denied' });
      await healthSync.sync();

      expect(healthSync.getState().stored.status).toBe('on');
    },
  );

  it('is off for another account on the same phone', async () => {
    const { server, services } = await setUpEnabledHealth();
    server.on('DELETE /auth/token', () => undefined);

    await services.auth.signOut();
    await services.auth.signIn({ token: 'second-token', user: createUser({ id: createId() }) });

    expect(requireAccount(services).healthSync.getState().stored.status).toBe('off');
  });
});

describe('triggers', () => {
  it('syncs at launch', async () => {
    const { health, services } = await setUpEnabledHealth();
    health.addWeight(WEIGHT_SAMPLE);

    const account = await restartWithHealth(services);

    expect(getMergedWeighIns(account)).toHaveLength(1);
  });

  it('syncs on foreground', async () => {
    const { account, health } = await setUpEnabledHealth();
    health.addWeight(WEIGHT_SAMPLE);

    focusManager.setFocused(false);
    focusManager.setFocused(true);

    await waitFor(() => expect(getMergedWeighIns(account)).toHaveLength(1));
  });

  it('syncs after a write to the outbox', async () => {
    const { health, outbox, services } = await setUpEnabledHealth();

    await outbox.saveWeighIn(createWeighIn({ kg: 80 }, services.clock.now()));

    await waitFor(() => expect(health.getData().records).toHaveLength(1));
  });

  it('sends a new sample within the background task', async () => {
    const { health, server, services } = await setUpEnabledHealth();
    server.on('POST /sync', applyAllItems);
    health.addWeight(WEIGHT_SAMPLE);

    await runBackgroundSync(services.auth);

    expect(getSyncBodies(server)).toMatchObject([{ items: [{ entity: 'weigh_in' }] }]);
  });
});

it('reports a failed read, and still writes', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { health, healthSync, outbox, services } = await setUpEnabledHealth();
  jest.spyOn(health, 'readWeightChanges').mockRejectedValue(new Error('The read failed.'));

  await outbox.saveWeighIn(createWeighIn({ kg: 80 }, services.clock.now()));
  await healthSync.sync();

  expect(healthSync.getState().failure).toBe('error');
  expect(health.getData().records).toHaveLength(1);
});
