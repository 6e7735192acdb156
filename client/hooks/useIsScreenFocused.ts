import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but returns true outside a navigator instead of throwing. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
