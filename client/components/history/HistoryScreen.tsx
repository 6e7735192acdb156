import { router } from 'expo-router';
import { useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { useCardioHistory, useHistoryQuery } from '@/api/history';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState, ErrorState, Screen, ScreenHeader } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack } from '@/utils/goBack';

import { CardioSessionCard } from './CardioSessionCard';
import { FinishedSessionCard } from './FinishedSessionCard';
import { groupSessionsByMonth, isLiftingSession } from './grouping';
import { HistorySkeleton } from './HistorySkeleton';
import { MonthHeader } from './MonthHeader';
import { OlderSessionsStatus } from './OlderSessionsStatus';

type HistoryQuery = ReturnType<typeof useHistoryQuery>;

export function HistoryScreen() {
  const query = useHistoryQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const cardioSessions = useCardioHistory();
  const sections = useMemo(
    () => groupSessionsByMonth([...(query.data ?? []), ...(cardioSessions ?? [])]),
    [query.data, cardioSessions],
  );
  const insets = useSafeAreaInsets();

  function fetchOlderSessions() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="History" navigation={{ type: 'back', onPress: goBack }} />}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled
        renderItem={({ item }) => (
          <View className="px-4">
            {isLiftingSession(item) ? (
              <FinishedSessionCard session={item} />
            ) : (
              <CardioSessionCard session={item} />
            )}
          </View>
        )}
        renderSectionHeader={({ section }) => (
          <MonthHeader
            section={section}
            isComplete={!query.hasNextPage || section.key !== sections.at(-1)?.key}
          />
        )}
        ListHeaderComponent={
          <View className="px-4">
            <SyncBanner />
          </View>
        }
        ListEmptyComponent={<EmptyHistory query={query} />}
        ListFooterComponent={
          sections.length > 0 ? <OlderSessionsStatus query={query} className="px-4" /> : null
        }
        onEndReached={fetchOlderSessions}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: GUTTER + insets.bottom }}
      />
    </Screen>
  );
}

function EmptyHistory({ query }: { query: HistoryQuery }) {
  if (query.data) {
    return (
      <EmptyState
        icon="time-outline"
        title="No sessions yet"
        message="Finish your first session and it appears here, with every set you logged."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <HistorySkeleton />;
}
