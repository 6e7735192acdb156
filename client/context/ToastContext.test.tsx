import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button, Sheet } from '@/components/ui';
import type { ToastOptions } from '@/components/ui/Toast';
import { useToastClearance } from '@/hooks/useToastClearance';
import { renderWithProviders } from '@/test/renderWithProviders';

import { useToast } from './ToastContext';

interface TestScreenProps {
  options: ToastOptions;
  barHeights?: number[];
  isSheetOpen?: boolean;
}

function ToastButton({ options }: { options: ToastOptions }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function BottomBar({ height }: { height: number }) {
  useToastClearance(height);
  return null;
}

function TestScreen({ options, barHeights = [], isSheetOpen = false }: TestScreenProps) {
  return (
    <>
      <ToastButton options={options} />
      {barHeights.map((height) => (
        <BottomBar key={height} height={height} />
      ))}
      <Sheet title="Swap" visible={isSheetOpen} onClose={jest.fn()}>
        {null}
      </Sheet>
    </>
  );
}

async function renderToast(options: ToastOptions, props: Partial<TestScreenProps> = {}) {
  await renderWithProviders(<TestScreen options={options} {...props} />);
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

test('a toast is positioned above the stacked bottom bars', async () => {
  await renderToast({ message: 'Saved' }, { barHeights: [50, 100] });

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 162 });
});

test('an unmounted bar no longer raises the toast', async () => {
  const options = { message: 'Saved' };
  await renderToast(options, { barHeights: [50, 100] });

  await screen.rerender(<TestScreen options={options} barHeights={[50]} />);

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 62 });
});

test('a toast is positioned at the top while a sheet is open', async () => {
  await renderToast({ message: 'Saved' }, { isSheetOpen: true });

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 12 });
});

test('opening a sheet dismisses a toast that has an action', async () => {
  const options = { message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } };
  await renderToast(options);

  await screen.rerender(<TestScreen options={options} isSheetOpen />);

  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
});
