import { useRouter } from 'expo-router';

import { useMemoryQuery } from '@/api/memory';
import { QueryScreen } from '@/components/navigation/QueryScreen';
import { EmptyState, ListSkeleton } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import { InjuryChecks } from './InjuryChecks';
import { MemoryGroups } from './MemoryGroups';
import { useDeleteItem } from './useDeleteItem';

export function MemoryScreen() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const query = useMemoryQuery();
  const { requestDeletion, dialogs } = useDeleteItem();

  return (
    <QueryScreen
      title="Memory"
      subtitle="Everything your coach remembers"
      query={query}
      skeleton={<ListSkeleton label="Loading memory" rowCount={4} />}
    >
      {({ items }) => (
        <>
          <InjuryChecks />
          {items.length > 0 ? (
            <MemoryGroups items={items} isDeleteDisabled={!isOnline} onDelete={requestDeletion} />
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title="Nothing remembered yet"
              message="Tell your coach things like “my knee hurts”, “I hate lunges” or “never on Fridays”. They’re kept here and shape your plan until you delete them."
              action={{ label: 'Talk to your coach', onPress: () => router.dismissTo('/coach') }}
            />
          )}
          {dialogs}
        </>
      )}
    </QueryScreen>
  );
}
