import { act, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Tabs } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';

import { Text } from '@/components/ui';
import { createServices } from '@/services';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { FakeNotifications } from '@/test/FakeNotifications';
import { renderWithProviders } from '@/test/renderWithProviders';

import { NotificationRouter } from './NotificationRouter';
import { ThemedStack } from './ThemedStack';

/** Like the app's, it renders its navigator only after the account has loaded. */
function RootLayout() {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => void Promise.resolve().then(() => setIsLoaded(true)), []);
  if (!isLoaded) return null;
  return (
    <>
      <ThemedStack />
      <NotificationRouter />
    </>
  );
}

const routes = getMockContext({
  _layout: RootLayout,
  '(tabs)/_layout': () => <Tabs />,
  '(tabs)/index': () => <Text>Today screen</Text>,
  '(tabs)/coach': () => <Text>Coach screen</Text>,
  plan: () => <Text>Plan screen</Text>,
});

async function launchApp(notifications: FakeNotifications) {
  const services = createServices(createFakeAdapters({ notifications }));
  await renderWithProviders(<ExpoRoot context={routes} location="/" />, services);
}

// The tab navigator updates its state from a timer.
jest.useFakeTimers();

test('the tap that launched the app opens its route', async () => {
  const notifications = new FakeNotifications();
  jest.spyOn(notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener('/coach');
    return () => {};
  });

  await launchApp(notifications);

  expect(await screen.findByText('Coach screen')).toBeOnTheScreen();
});

test('a tap closes the screens above the tabs', async () => {
  const notifications = new FakeNotifications();
  await launchApp(notifications);
  await screen.findByText('Today screen');
  await act(() => router.push('/plan'));

  await act(() => notifications.emitTap('/coach'));

  expect(screen.getByText('Coach screen')).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});
