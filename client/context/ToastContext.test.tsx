import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import type { ToastOptions } from '@/components/ui/Toast';
import { renderWithProviders } from '@/test/renderWithProviders';

import { useToast } from './ToastContext';

function ToastButton({ options }: { options: ToastOptions }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

async function renderToast(options: ToastOptions) {
  await renderWithProviders(<ToastButton options={options} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast disappears after its timeout', async () => {
  await renderToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('a toast with an action has a longer timeout', async () => {
  await renderToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('pressing the action runs it and dismisses the toast', async () => {
  const onPress = jest.fn();
  await renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});
