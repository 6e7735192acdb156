import { useRouter } from 'expo-router';

import { HealthRow } from '@/components/health/HealthRow';
import { useRequestQueues } from '@/components/sync/RequestQueues';
import { ListGroup, ListRow } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxState } from '@/sync/useOutboxState';

import { describeSyncStatus, sumCounts } from './accountMessages';
import { useUnsyncedCounts } from './useUnsyncedCounts';

export function DataGroup() {
  const router = useRouter();
  const { items } = useOutboxState();
  const requests = useRequestQueues().flatMap((queue) => queue.requests);
  const syncStatus = describeSyncStatus({
    unsyncedCount: sumCounts(useUnsyncedCounts()),
    needsAttention: items.some(({ problem }) => problem) || requests.some(({ refusal }) => refusal),
    isOnline: useIsOnline(),
  });

  return (
    <ListGroup title="Your data">
      <HealthRow />
      <ListRow
        icon="sync-outline"
        title="Sync"
        value={syncStatus}
        onPress={() => router.push('/sync')}
      />
      <ListRow
        icon="download-outline"
        title="Import workouts"
        subtitle="From Strong or Hevy"
        onPress={() => router.push('/import')}
      />
      <ListRow
        icon="share-outline"
        title="Export your data"
        subtitle="Everything, in one file"
        onPress={() => router.push('/settings/export')}
      />
    </ListGroup>
  );
}
