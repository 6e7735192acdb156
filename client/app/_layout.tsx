import '@/global.css';

import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { RootNavigator } from '@/components/navigation/RootNavigator';
import { DISPLAY_FONT } from '@/constants/typography';
import { AccountProvider } from '@/context/AccountContext';
import { UiProviders } from '@/context/UiProviders';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT]: Baloo2_700Bold,
    ...Ionicons.font,
  });

  // After a font error the app opens in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AccountProvider>
      <UiProviders>
        <RootNavigator />
      </UiProviders>
    </AccountProvider>
  );
}
