import { renderHook } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import type { ContextType } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useBackHandler } from './useBackHandler';

async function pressBackButton({ isFocused, isOverlay }: Record<string, boolean>) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = { isFocused: () => isFocused } as ContextType<typeof NavigationContext>;
  const onBack = jest.fn();
  await renderHook(() => useBackHandler(true, onBack, { isOverlay }), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
  return { isHandled, callCount: onBack.mock.calls.length };
}

afterEach(() => jest.restoreAllMocks());

test('the focused screen handles the back button', async () => {
  const result = await pressBackButton({ isFocused: true, isOverlay: false });

  expect(result).toEqual({ isHandled: true, callCount: 1 });
});

test('a screen below another one leaves the back button to the navigator', async () => {
  const result = await pressBackButton({ isFocused: false, isOverlay: false });

  expect(result).toEqual({ isHandled: false, callCount: 0 });
});

test('an overlay handles the back button after its screen loses focus', async () => {
  const result = await pressBackButton({ isFocused: false, isOverlay: true });

  expect(result).toEqual({ isHandled: true, callCount: 1 });
});
