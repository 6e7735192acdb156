import { useRouter } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import { useMemoryQuery } from '@/api/memory';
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

import { InjuryChecks } from './InjuryChecks';
import { MemoryGroups } from './MemoryGroups';
import { useDeleteItem } from './useDeleteItem';

export function MemoryScreen() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { data: memory, error, refetch } = useMemoryQuery();
  const refreshControl = usePullToRefresh(refetch);
  const { requestDeletion, dialogs } = useDeleteItem();

  function renderItems() {
    if (!memory) {
      if (!error) return <ListSkeleton label="Loading memory" rowCount={4} />;
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    }
    if (memory.items.length === 0) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title="Nothing remembered yet"
          message="Tell your coach things like “my knee hurts”, “I hate lunges” or “never on Fridays”. They’re kept here and shape your plan until you delete them."
          action={{ label: 'Talk to your coach', onPress: () => router.dismissTo('/coach') }}
        />
      );
    }
    return (
      <MemoryGroups items={memory.items} isDeleteDisabled={!isOnline} onDelete={requestDeletion} />
    );
  }

  return (
    <Screen
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title="Memory"
          subtitle="Everything your coach remembers"
          navigation={{ type: 'back', onPress: goBack }}
        />
      }
    >
      {!isOnline && memory && memory.items.length > 0 && (
        <OfflineBanner message="You’re offline. This is the copy on your phone, and changing it needs a connection." />
      )}
      <InjuryChecks />
      {renderItems()}
      {dialogs}
    </Screen>
  );
}
