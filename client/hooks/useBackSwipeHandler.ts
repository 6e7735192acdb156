import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { Platform } from 'react-native';

/** The iOS back swipe calls `onBack` instead of leaving the route. */
export function useBackSwipeHandler(onBack: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(Platform.OS === 'ios', ({ data: { action } }) => {
    // The native stack reports a swipe as POP. `router.back` and `router.dismissTo` use other types.
    if (action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
