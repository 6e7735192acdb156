import { waitFor } from '@testing-library/react-native';

import type { ProfileUpdateRequest } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import { createProfile } from '@/test/factories';
import { FakeConnectivity } from '@/test/fakeAdapters';
import { restartApp } from '@/test/sessionFixtures';
import { createSignedInServices } from '@/test/signedInServices';

it('keeps an offline change across a restart', async () => {
  const { account, services } = await createSignedInServices();
  await account.voiceSetting.setEnabled(false);

  const restarted = await restartApp(services);

  expect(restarted.account.voiceSetting.getState()).toBe(false);
});

it('sends an offline change on reconnecting, and then defers to the profile', async () => {
  const connectivity = new FakeConnectivity(false);
  const { account, server } = await createSignedInServices({ adapters: { connectivity } });
  await account.voiceSetting.setEnabled(false);
  await waitFor(() => expect(server.getRequests('PATCH /profile')).toHaveLength(1));
  server.on<ProfileUpdateRequest>('PATCH /profile', (body) => ({ ...createProfile(), ...body }));

  connectivity.setOnline(true);

  await waitFor(() => expect(account.voiceSetting.getState()).toBeNull());
  expect(account.queryClient.getQueryData(queryKeys.profile)).toMatchObject({
    has_voice_cues: false,
  });
});
