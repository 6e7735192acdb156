import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { UiProviders } from '@/context/UiProviders';
import { reportError } from '@/crashReports/reportError';

/** Replaces the root layout, and with it the providers, after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError('Rendering failed', error), [error]);

  return (
    <UiProviders>
      <Screen>
        <EmptyState
          tone="warning"
          icon="construct-outline"
          title="Loadstar hit a snag"
          message="Everything you’ve logged is safe, and a session in progress will pick up where you left it."
          action={{ label: 'Reopen Loadstar', onPress: () => void retry() }}
        />
      </Screen>
    </UiProviders>
  );
}
