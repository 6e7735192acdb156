import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

interface BackHandlerOptions {
  /** Pass true for a view that is drawn above every screen, whichever one has focus. */
  isOverlay?: boolean;
}

/**
 * While `isEnabled`, Android's back button calls `onBack` instead of navigating. A screen stays
 * mounted below the one that it opens, so its handler is skipped until it regains focus.
 */
export function useBackHandler(
  isEnabled: boolean,
  onBack: () => void,
  { isOverlay = false }: BackHandlerOptions = {},
): void {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (!isOverlay && navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
