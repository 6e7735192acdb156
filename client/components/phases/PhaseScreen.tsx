import { useRouter } from 'expo-router';

import { usePhasesQuery } from '@/api/phases';
import { QueryScreen } from '@/components/navigation/QueryScreen';
import { EmptyState, ListSkeleton } from '@/components/ui';

import { ActivePhase } from './ActivePhase';
import { PastPhases } from './PastPhases';
import { PhaseCardSkeleton } from './PhaseCard';

export function PhaseScreen() {
  const router = useRouter();
  const query = usePhasesQuery();

  return (
    <QueryScreen
      title="Your phase"
      query={query}
      skeleton={
        <>
          <PhaseCardSkeleton />
          <ListSkeleton label="Loading weekly reports" rowCount={3} />
        </>
      }
    >
      {({ active, past }) => (
        <>
          {active ? (
            <ActivePhase key={active.summary.id} phase={active} />
          ) : (
            <EmptyState
              icon="swap-horizontal"
              title="You’re eating to maintain"
              message="Start a phase to lose fat or build muscle. It sets your food and training, and checks your pace every Sunday."
              action={{ label: 'Find my phase', onPress: () => router.push('/phase/setup') }}
            />
          )}
          <PastPhases phases={past} />
        </>
      )}
    </QueryScreen>
  );
}
