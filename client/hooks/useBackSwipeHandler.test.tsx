import { act, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { Text } from '@/components/ui';
import { renderWithProviders } from '@/test/renderWithProviders';

import { useBackSwipeHandler } from './useBackSwipeHandler';

const onBack = jest.fn();

function SecondStep() {
  useBackSwipeHandler(onBack);
  return <Text>Step 2</Text>;
}

const routes = getMockContext({
  _layout: () => <Stack />,
  index: () => <Text>Today</Text>,
  'phase/_layout': () => <Stack />,
  'phase/index': () => <Text>Phase</Text>,
  'phase/setup': SecondStep,
});

/** Sends the event of react-native-screens for a swipe on a screen that prevents its dismissal. */
async function swipeBack() {
  const [nativeScreen] = screen.container.queryAll(({ props }) => props.preventNativeDismiss);
  if (!nativeScreen) throw new Error('No screen has `preventNativeDismiss`.');
  await act(() =>
    nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
}

jest.useFakeTimers();

beforeEach(async () => {
  onBack.mockClear();
  await renderWithProviders(<ExpoRoot context={routes} location="/" />);
  await act(() => router.push('/phase/setup'));
});

test('a back swipe calls onBack and keeps the route', async () => {
  await swipeBack();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Step 2')).toBeOnTheScreen();
});

test.each([
  ['Phase', () => router.dismissTo('/phase')],
  ['Today', () => router.back()],
])('the app can still navigate to %s', async (title, navigate) => {
  await act(navigate);

  expect(onBack).not.toHaveBeenCalled();
  expect(screen.queryByText('Step 2')).not.toBeOnTheScreen();
  expect(screen.getByText(title)).toBeOnTheScreen();
});
