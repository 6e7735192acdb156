import { act, waitFor } from '@testing-library/react-native';

import { FakeNotifications } from '@/test/FakeNotifications';
import { startLockedSession } from '@/test/lockScreenFixtures';
import { renderWithProviders } from '@/test/renderWithProviders';

import { RestPermissionRequest } from './RestPermissionRequest';

async function renderRequest() {
  const notifications = new FakeNotifications('undetermined');
  const requestPermission = jest.spyOn(notifications, 'requestPermission');
  const context = await startLockedSession({ adapters: { notifications } });
  await renderWithProviders(<RestPermissionRequest />, context.services);
  await waitForQueries();
  return { ...context, requestPermission };
}

function waitForQueries(): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve)));
}

it('does not ask before the first rest', async () => {
  const { requestPermission } = await renderRequest();

  expect(requestPermission).not.toHaveBeenCalled();
});

it('schedules the first rest’s alert once the user allows it', async () => {
  const { logInApp, lockScreen } = await renderRequest();

  await act(logInApp);

  await waitFor(() => expect(lockScreen.scheduledTimes).toHaveLength(1));
});

it('does not ask again at the second rest after a refusal', async () => {
  const { logInApp, press, requestPermission } = await renderRequest();
  requestPermission.mockResolvedValue('undetermined');
  await act(logInApp);
  await act(() => press('skipRest'));

  await act(logInApp);
  await waitForQueries();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
