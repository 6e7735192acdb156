import { useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { WeighInResponse } from '@/api/generated';
import { useWeighInsQuery } from '@/api/weighIns';
import { SyncBanner } from '@/components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack } from '@/utils/goBack';

import { WeighInRow } from './WeighInRow';
import { groupWeighInsByMonth } from './weighInSections';
import { WeighInSheet } from './WeighInSheet';

export function WeighInsScreen() {
  const query = useWeighInsQuery();
  const refreshControl = usePullToRefresh(query.refetch);
  const sections = useMemo(() => groupWeighInsByMonth(query.data ?? []), [query.data]);
  const [editedWeighIn, setEditedWeighIn] = useState<WeighInResponse>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(weighIn?: WeighInResponse) {
    setEditedWeighIn(weighIn);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Weigh-ins" navigation={{ type: 'back', onPress: goBack }} />}
      footer={
        <Button
          label="Weigh in"
          icon="add"
          variant={query.error && !query.data ? 'secondary' : 'primary'}
          onPress={() => openSheet()}
        />
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled
        keyExtractor={({ weighIn }) => weighIn.id}
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            <WeighInRow entry={item} onPress={() => openSheet(item.weighIn)} />
          </View>
        )}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="heading" className="bg-background px-4 py-2">
            {section.key}
          </Text>
        )}
        ListHeaderComponent={
          <View className="px-4">
            <SyncBanner />
          </View>
        }
        ListEmptyComponent={<EmptyWeighIns query={query} />}
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      />
      <WeighInSheet
        visible={isSheetOpen}
        weighIn={editedWeighIn}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

function EmptyWeighIns({ query }: { query: ReturnType<typeof useWeighInsQuery> }) {
  if (query.data) {
    return (
      <EmptyState
        icon="scale-outline"
        title="No weigh-ins yet"
        message="Step on the scale in the morning, before you eat. A few times a week is enough."
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <ListSkeleton label="Loading your weigh-ins" rowCount={6} className="px-4 pt-2" />;
}
