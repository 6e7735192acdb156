import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { createServices } from '@/services';
import { createFakeAdapters, FakeClock } from '@/test/fakeAdapters';
import { renderWithProviders } from '@/test/renderWithProviders';

import { useToday } from './useToday';

function TodayText() {
  return <Text>{useToday()}</Text>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('changes to the next date after midnight', async () => {
  const clock = new FakeClock('2027-01-13T23:59:30');
  await renderWithProviders(<TodayText />, createServices(createFakeAdapters({ clock })));

  clock.advanceBy(60_000);
  await act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('2027-01-14')).toBeOnTheScreen();
});
