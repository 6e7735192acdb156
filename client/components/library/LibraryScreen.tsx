import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCatalogue } from '@/api/exercises';
import type { ExerciseResponse } from '@/api/generated';
import { useProfileQuery } from '@/api/profile';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { formatCount } from '@/utils/formatCount';
import { goBack } from '@/utils/goBack';

import { EMPTY_FILTER, filterExercises, type LibraryFilter } from './filterExercises';
import { LibraryFilters } from './LibraryFilters';
import { LibraryRow } from './LibraryRow';

export function LibraryScreen() {
  const exercises = [...useCatalogue().values()];
  const equipment = useProfileQuery().data?.equipment ?? [];
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ExerciseResponse>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const matches = filterExercises(exercises, filter, equipment);
  const totalText = formatCount(exercises.length, 'exercise');

  function changeFilter(nextFilter: LibraryFilter) {
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title="Exercise library"
          subtitle={
            matches.length < exercises.length ? `${matches.length} of ${totalText}` : totalText
          }
          navigation={{ type: 'back', onPress: goBack }}
        />
      }
    >
      <LibraryFilters filter={filter} onChange={changeFilter} />
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LibraryRow exercise={item} />}
        ListEmptyComponent={
          <NoMatches exercises={exercises} filter={filter} onChange={changeFilter} />
        }
        windowSize={7}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: GUTTER,
          paddingTop: 4,
          paddingBottom: GUTTER + insets.bottom,
        }}
      />
    </Screen>
  );
}

interface NoMatchesProps {
  exercises: ExerciseResponse[];
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

function NoMatches({ exercises, filter, onChange }: NoMatchesProps) {
  const queryOnlyFilter = { ...EMPTY_FILTER, query: filter.query };
  const hiddenCount = filterExercises(exercises, queryOnlyFilter, []).length;

  return hiddenCount > 0 ? (
    <EmptyState
      icon="options-outline"
      title="None with these filters"
      message={`Without them you’d see ${formatCount(hiddenCount, 'exercise')}.`}
      action={{ label: 'Clear filters', onPress: () => onChange(queryOnlyFilter) }}
    />
  ) : (
    <EmptyState
      icon="search"
      title="No match"
      message="Check the spelling, or try a single word, like “squat”."
      action={{ label: 'Clear search', onPress: () => onChange({ ...filter, query: '' }) }}
    />
  );
}
