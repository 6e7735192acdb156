import { screen } from '@testing-library/react-native';
import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { createTestMeal } from '@/test/mealFactories';
import { setUpOutbox } from '@/test/outboxSetup';
import { renderWithProviders } from '@/test/renderWithProviders';

import { TabBar } from './TabBar';

test.each([
  ['index', 'Food, 1 to confirm'],
  ['food', 'Food'],
])('with a draft meal and route %s selected, the tab is "%s"', async (routeName, expectedName) => {
  const { services, outbox } = await setUpOutbox();
  await outbox.saveMeal(createTestMeal({ status: 'draft' }));
  const props = {
    state: { index: 0, routes: [{ key: routeName, name: routeName }] },
    insets: { bottom: 0 },
  } as BottomTabBarProps;

  await renderWithProviders(<TabBar {...props} />, services);

  expect(screen.getByRole('tab', { name: expectedName })).toBeOnTheScreen();
});
