import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '@/test/renderWithProviders';

import { Sheet } from './Sheet';
import { Text } from './Text';

function SwapSheet({ visible, onClose = () => {} }: { visible: boolean; onClose?: () => void }) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Swap">
      <Text>Goblet squat</Text>
    </Sheet>
  );
}

afterEach(() => jest.restoreAllMocks());

test('the content appears when visible becomes true', async () => {
  await renderWithProviders(<SwapSheet visible={false} />);
  expect(screen.queryByText('Goblet squat')).not.toBeOnTheScreen();

  await screen.rerender(<SwapSheet visible />);

  expect(screen.getByText('Goblet squat')).toBeOnTheScreen();
});

test('closing through the visible prop does not call onClose', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<SwapSheet visible onClose={onClose} />);

  await screen.rerender(<SwapSheet visible={false} onClose={onClose} />);

  expect(onClose).not.toHaveBeenCalled();
});

test('the Android back button closes the sheet instead of navigating', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderWithProviders(<SwapSheet visible onClose={onClose} />);

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
