import { fireEvent, screen } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { restartApp } from '@/test/outboxSetup';
import { renderWithProviders } from '@/test/renderWithProviders';
import { createSignedInServices } from '@/test/signedInServices';

import { AccountNavigator } from './AccountNavigator';

jest.mock('@/components/sync/BackgroundRefresh', () => ({ BackgroundRefresh: () => null }));
jest.mock('./AppStack', () => {
  const { Text } = jest.requireActual('react-native');
  return { AppStack: ({ area }: { area: string }) => <Text>{area}</Text> };
});

test('a cached account opens the main routes with the server unreachable', async () => {
  const { services } = await restartApp((await createSignedInServices()).services);

  await renderWithProviders(<AccountNavigator />, services);

  expect(screen.getByText('main')).toBeOnTheScreen();
});

test('an account without a profile opens onboarding', async () => {
  const { services } = await createSignedInServices({ profile: null });

  await renderWithProviders(<AccountNavigator />, services);

  expect(screen.getByText('onboarding')).toBeOnTheScreen();
});

test('a profile that is neither cached nor reachable can be retried', async () => {
  const { services, account, server } = await createSignedInServices();
  account.queryClient.removeQueries({ queryKey: queryKeys.profile });
  await renderWithProviders(<AccountNavigator />, services);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  server.on('GET /profile', () => null);
  await fireEvent.press(retryButton);

  expect(await screen.findByText('onboarding')).toBeOnTheScreen();
});
