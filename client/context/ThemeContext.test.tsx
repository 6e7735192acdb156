import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { createServices } from '@/services';
import { createFakeAdapters, createFakeStorage } from '@/test/fakeAdapters';
import { renderWithProviders } from '@/test/renderWithProviders';

import { useTheme } from './ThemeContext';

/** Shows the current scheme, and selects dark when pressed. */
function SchemeButton() {
  const { scheme, setPreference } = useTheme();
  return <Button label={scheme} onPress={() => setPreference('dark')} />;
}

function renderWithStorage(storage = createFakeStorage()) {
  return renderWithProviders(<SchemeButton />, createServices(createFakeAdapters({ storage })));
}

test('a preference overrides the system scheme', async () => {
  await renderWithStorage();

  await fireEvent.press(screen.getByRole('button', { name: 'light' }));

  expect(screen.getByRole('button')).toHaveTextContent('dark');
});

test('a preference also applies to the views that the system draws', async () => {
  const adapters = createFakeAdapters();
  await renderWithProviders(<SchemeButton />, createServices(adapters));

  await fireEvent.press(screen.getByRole('button'));

  expect(adapters.appearance.overrideScheme).toHaveBeenLastCalledWith('dark');
});

test('a preference survives a restart', async () => {
  const storage = createFakeStorage();
  await renderWithStorage(storage);
  await fireEvent.press(screen.getByRole('button'));
  await screen.unmount();

  await renderWithStorage(storage);

  expect(screen.getByRole('button')).toHaveTextContent('dark');
});

test('a storage failure falls back to the system scheme', async () => {
  await renderWithStorage({
    ...createFakeStorage(),
    getItem: () => Promise.reject(new Error('Storage is unavailable')),
  });

  expect(screen.getByRole('button')).toHaveTextContent('light');
});
