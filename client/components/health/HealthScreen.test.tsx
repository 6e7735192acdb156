import { screen, userEvent } from '@testing-library/react-native';

import type { HealthStoreData } from '@/dev/SimulatedHealth';
import { setUpHealth, WEIGHT_SAMPLE } from '@/test/healthSetup';
import { renderWithProviders } from '@/test/renderWithProviders';

import { HealthScreen } from './HealthScreen';

async function renderScreen(data: Partial<HealthStoreData>) {
  const context = await setUpHealth(data);
  await renderWithProviders(<HealthScreen />, context.services);
  return context;
}

async function turnOnSync() {
  await userEvent.press(await screen.findByRole('switch', { name: 'Sync' }));
}

it('shows the latest weight after sync is turned on', async () => {
  await renderScreen({ weightChanges: [WEIGHT_SAMPLE] });

  await turnOnSync();

  expect(await screen.findByText('81.4 kg')).toBeOnTheScreen();
});

it('marks the writes that are not allowed', async () => {
  await renderScreen({ access: 'readOnly' });

  await turnOnSync();

  expect(await screen.findAllByText('Not allowed')).toHaveLength(2);
});

it('stays off after a denial, and offers the store’s settings', async () => {
  const { health } = await renderScreen({ access: 'denied' });

  await turnOnSync();
  await userEvent.press(await screen.findByRole('button', { name: 'Open Health Connect' }));

  expect(screen.getByRole('switch', { name: 'Sync' })).not.toBeChecked();
  expect(health.openSettings).toHaveBeenCalled();
});

it('has no toggle when the store is unavailable', async () => {
  await renderScreen({ availability: 'unavailable' });

  expect(await screen.findByText('Not available here')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
