import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';

import { useAuthState } from '@/auth/useAuthState';
import { ErrorState, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

import { AccountNavigator } from './AccountNavigator';
import { AppStack } from './AppStack';

export function RootNavigator() {
  const { auth } = useServices();
  const { status } = useAuthState();
  const { scheme, colors } = useTheme();

  useEffect(() => {
    if (status !== 'restoring') SplashScreen.hide();
  }, [status]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status === 'signedIn' && <AccountNavigator />}
      {status === 'signedOut' && <AppStack area="signIn" />}
      {status === 'restoreFailed' && (
        <Screen>
          <ErrorState
            icon="phone-portrait-outline"
            title="Loadstar couldn’t open"
            message="We couldn’t read what’s saved on this phone. Try again, or restart your phone."
            onRetry={() => void auth.restore()}
          />
        </Screen>
      )}
    </>
  );
}
