import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useExercisesQuery } from '@/api/exercises';
import { useProfileQuery } from '@/api/profile';
import { SessionMonitor } from '@/components/session/SessionMonitor';
import { BackgroundRefresh } from '@/components/sync/BackgroundRefresh';
import { Button, ErrorState, Logo, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import { AppStack } from './AppStack';
import { NotificationRouter } from './NotificationRouter';

/** Shows the signed-in routes once the profile and the catalogue are cached or fetched. */
export function AccountNavigator() {
  const profile = useProfileQuery();
  const exercises = useExercisesQuery();

  if (profile.data !== undefined && exercises.data) {
    return (
      <>
        {profile.data && <BackgroundRefresh />}
        <SessionMonitor />
        <AppStack area={profile.data ? 'main' : 'onboarding'} />
        {profile.data && <NotificationRouter />}
      </>
    );
  }

  const failedQueries = [profile, exercises].filter(
    (query) => query.isError && query.data === undefined,
  );
  if (failedQueries.length === 0) return <AccountLoading />;
  return (
    <AccountError
      error={failedQueries[0]?.error}
      onRetry={() => failedQueries.forEach((query) => void query.refetch())}
    />
  );
}

function AccountLoading() {
  const { colors } = useTheme();
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-background">
      <Logo size={96} />
      <ActivityIndicator aria-label="Loading your account" color={colors.muted} />
    </View>
  );
}

function AccountError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { auth } = useServices();
  const showError = useErrorToast();

  function handleSignOut() {
    auth.signOut().catch(showError);
  }

  return (
    <Screen footer={<Button label="Sign out" variant="ghost" onPress={handleSignOut} />}>
      <ErrorState
        title="Your account didn’t load"
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
