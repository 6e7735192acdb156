import { act, waitFor } from '@testing-library/react-native';

import { createUser } from '@/test/factories';
import { FakeClock } from '@/test/fakeAdapters';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';
import { getDeviceTimeZone } from '@/utils/getDeviceTimeZone';

import { BackgroundRefresh } from './BackgroundRefresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the time zone of the device replaces a different one on the server', async () => {
  const { services, server } = await createSignedInServices();
  server.on('GET /me', () => createUser({ time_zone: 'Antarctica/Troll' }));
  server.on('PATCH /me', () => createUser());

  await renderWithProviders(<BackgroundRefresh />, services);

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')).toMatchObject([
      { body: { time_zone: getDeviceTimeZone() } },
    ]),
  );
});

test('the plan is refetched when the day changes', async () => {
  const clock = new FakeClock('2027-01-13T23:59:00');
  const { services, server } = await createSignedInServices({ adapters: { clock } });
  await renderWithProviders(<BackgroundRefresh />, services);

  clock.advanceBy(60_000);
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  await waitFor(() => expect(server.getRequests('GET /plan')).toHaveLength(1));
});
