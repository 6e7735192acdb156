import { Stack } from 'expo-router';

import { ThemedStack } from './ThemedStack';

interface AppStackProps {
  area: 'signIn' | 'onboarding' | 'main';
}

/** Every top-level route must be listed in one area. A route that is not listed has no guard. */
export function AppStack({ area }: AppStackProps) {
  return (
    <ThemedStack>
      <Stack.Protected guard={area === 'signIn'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'main'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="session" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="cardio" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="plan" />
        <Stack.Screen name="exercises" />
        <Stack.Screen name="history/index" />
        <Stack.Screen name="history/[id]" />
        <Stack.Screen name="life-mode" />
        <Stack.Screen name="meal" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="meal-plan" />
        <Stack.Screen name="memory" />
        <Stack.Screen name="phase" />
        <Stack.Screen name="photos" />
        <Stack.Screen name="trends" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="sync" />
      </Stack.Protected>
      <Stack.Protected guard={area !== 'signIn'}>
        <Stack.Screen name="import" />
      </Stack.Protected>
    </ThemedStack>
  );
}
