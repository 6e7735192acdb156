import { useRouter } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import { usePhasesQuery } from '@/api/phases';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack } from '@/utils/goBack';

import { ActivePhase } from './ActivePhase';
import { PastPhases } from './PastPhases';
import { PhaseCardSkeleton } from './PhaseCard';

export function PhaseScreen() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { data: phases, error, refetch } = usePhasesQuery();
  const refreshControl = usePullToRefresh(refetch);

  function renderPhase() {
    if (!phases) {
      if (error)
        return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
      return (
        <>
          <PhaseCardSkeleton />
          <ListSkeleton label="Loading weekly reports" rowCount={3} />
        </>
      );
    }
    if (phases.active) return <ActivePhase key={phases.active.summary.id} phase={phases.active} />;
    return (
      <EmptyState
        icon="swap-horizontal"
        title="You’re eating to maintain"
        message="Start a phase to lose fat or build muscle. It sets your food and training, and checks your pace every Sunday."
        action={{ label: 'Find my phase', onPress: () => router.push('/phase/setup') }}
      />
    );
  }

  return (
    <Screen
      refreshControl={refreshControl}
      header={<ScreenHeader title="Your phase" navigation={{ type: 'back', onPress: goBack }} />}
    >
      {!isOnline && phases && (
        <OfflineBanner message="You’re offline. This is the copy on your phone, and changing it needs a connection." />
      )}
      {renderPhase()}
      <PastPhases phases={phases?.past ?? []} />
    </Screen>
  );
}
