import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { ExerciseRecords } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { useRecordsQuery } from '@/api/progress';
import { ExerciseSearchField } from '@/components/exercises/ExerciseSearchField';
import { Card, EmptyState, ErrorState, ListSkeleton, Screen, ScreenHeader } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { getExerciseName } from '@/utils/exerciseName';
import { formatCount } from '@/utils/formatCount';
import { goBack } from '@/utils/goBack';
import { formatEstimatedWeight } from '@/utils/weight';

import { ExerciseRow } from './ExerciseRow';
import { openExerciseHistory } from './openExerciseHistory';
import { formatDay } from './trends';
import { useSetFormat } from './useSetFormat';

export function RecordsScreen() {
  const query = useRecordsQuery();
  const catalogue = useCatalogue();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');

  const words = searchText.toLowerCase().split(/\s+/);
  const matches = query.data?.filter(({ exercise_id }) => {
    const name = getExerciseName(catalogue, exercise_id).toLowerCase();
    return words.every((word) => name.includes(word));
  });
  const exerciseCount = query.data?.length ?? 0;

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title="Records"
          subtitle={
            exerciseCount > 0 && `${formatCount(exerciseCount, 'exercise')} · last trained first`
          }
          navigation={{ type: 'back', onPress: goBack }}
        />
      }
    >
      <FlatList
        data={matches}
        keyExtractor={({ exercise_id }) => exercise_id}
        renderItem={({ item }) => <RecordRow records={item} />}
        ListHeaderComponent={
          exerciseCount > 0 ? (
            <ExerciseSearchField
              placeholder="Squat, row, curl…"
              value={searchText}
              onChangeText={setSearchText}
              className="py-1"
            />
          ) : null
        }
        ListEmptyComponent={<EmptyRecords query={query} />}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 8,
          paddingHorizontal: GUTTER,
          paddingBottom: GUTTER + insets.bottom,
        }}
      />
    </Screen>
  );
}

function RecordRow({ records }: { records: ExerciseRecords }) {
  const unit = useWeightUnit();
  const today = useToday();
  const { format } = useSetFormat();
  const { exercise_id: id, e1rm_kg } = records;
  const bestSet = records.e1rm_set ?? records.hardest_set;

  return (
    <Card padded={false} className="p-3">
      <ExerciseRow
        exerciseId={id}
        subtitle={`${format(id, bestSet)} · ${formatDay(bestSet.date, today)}`}
        value={e1rm_kg === null ? undefined : formatEstimatedWeight(e1rm_kg, unit)}
        valueLabel="est. max"
        onPress={() => openExerciseHistory(id)}
      />
    </Card>
  );
}

function EmptyRecords({ query }: { query: ReturnType<typeof useRecordsQuery> }) {
  if (query.data?.length) {
    return (
      <EmptyState
        icon="search"
        title="No match"
        message="Only exercises that you’ve logged are here. Try a shorter name."
      />
    );
  }
  if (query.data) {
    return (
      <EmptyState
        icon="trophy-outline"
        title="No records yet"
        message="Your first set of any exercise is its first record."
        action={{ label: 'Go to Today', onPress: () => router.navigate('/') }}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <ListSkeleton label="Loading your records" rowCount={7} />;
}
