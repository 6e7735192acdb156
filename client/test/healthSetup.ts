import type { WeightSample } from '@/adapters/health';
import { queryKeys } from '@/api/queryKeys';
import type { HealthStoreData } from '@/dev/SimulatedHealth';
import type { Services } from '@/services';

import { FakeHealth } from './FakeHealth';
import { setUpOutbox } from './outboxSetup';
import { createSignedInServices, requireAccount } from './signedInServices';

export const WEIGHT_SAMPLE: WeightSample = {
  id: 'sample-1',
  timeMs: new Date('2027-01-13T07:00:00').getTime(),
  kg: 81.4,
};

/** Returns an account with no weigh-ins whose health sync is off. The server is unreachable. */
export async function setUpHealth(data: Partial<HealthStoreData> = {}) {
  const health = new FakeHealth(data);
  const context = await setUpOutbox({ adapters: { health } });
  context.account.queryClient.setQueryData(queryKeys.weighIns, []);
  return { ...context, health, healthSync: context.account.healthSync };
}

/** Like `setUpHealth`, with sync turned on and its first run finished. */
export async function setUpEnabledHealth(data: Partial<HealthStoreData> = {}) {
  const context = await setUpHealth(data);
  await context.healthSync.enable();
  await context.healthSync.sync();
  return context;
}

/** Stops `services` as a kill would, and resolves to the account after the next launch's sync. */
export async function restartWithHealth(services: Services) {
  await requireAccount(services).close();
  const { storage, secureStore, health } = services;
  const { account } = await createSignedInServices({ adapters: { storage, secureStore, health } });
  await account.healthSync.sync();
  return account;
}
