import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import { useExerciseProgressQuery, useExerciseSessionsQuery } from '@/api/progress';
import { ThumbnailButton } from '@/components/exercises/ThumbnailButton';
import { OlderSessionsStatus } from '@/components/history/OlderSessionsStatus';
import {
  Card,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Skeleton,
} from '@/components/ui';
import { GUTTER } from '@/constants/layout';
import { getExerciseName } from '@/utils/exerciseName';
import { formatCount } from '@/utils/formatCount';
import { goBack } from '@/utils/goBack';

import { ExerciseSessionCard } from './ExerciseSessionCard';
import { ExerciseSummary } from './ExerciseSummary';

export function ExerciseHistoryScreen({ exerciseId }: { exerciseId: string }) {
  const catalogue = useCatalogue();
  const insets = useSafeAreaInsets();
  const progressQuery = useExerciseProgressQuery(exerciseId);
  const sessionsQuery = useExerciseSessionsQuery(exerciseId);

  const progress = progressQuery.data;
  const sessions = progress && sessionsQuery.data;
  const records = progress?.records;
  const recordDate = (records?.e1rm_set ?? records?.hardest_set)?.date;

  function fetchOlderSessions() {
    const { hasNextPage, isFetching, isFetchNextPageError } = sessionsQuery;
    if (hasNextPage && !isFetching && !isFetchNextPageError) void sessionsQuery.fetchNextPage();
  }

  function refetchQueries() {
    void progressQuery.refetch();
    void sessionsQuery.refetch();
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={getExerciseName(catalogue, exerciseId)}
          subtitle={records && formatCount(records.session_count, 'session')}
          navigation={{ type: 'back', onPress: goBack }}
          actions={<ThumbnailButton exercise={catalogue.get(exerciseId)} />}
        />
      }
    >
      <FlatList
        data={sessions}
        keyExtractor={({ session_id }) => session_id}
        renderItem={({ item }) => (
          <ExerciseSessionCard session={item} isRecord={item.date === recordDate} />
        )}
        ListHeaderComponent={sessions && records ? <ExerciseSummary progress={progress} /> : null}
        ListEmptyComponent={
          <Placeholder
            isLoaded={sessions !== undefined}
            error={progressQuery.error ?? sessionsQuery.error}
            onRetry={refetchQueries}
          />
        }
        ListFooterComponent={<OlderSessionsStatus query={sessionsQuery} />}
        onEndReached={fetchOlderSessions}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 12,
          paddingHorizontal: GUTTER,
          paddingTop: 4,
          paddingBottom: GUTTER + insets.bottom,
        }}
      />
    </Screen>
  );
}

interface PlaceholderProps {
  isLoaded: boolean;
  error: Error | null;
  onRetry: () => void;
}

function Placeholder({ isLoaded, error, onRetry }: PlaceholderProps) {
  if (isLoaded) {
    return (
      <EmptyState
        icon="barbell-outline"
        title="No sets yet"
        message="Log this exercise in a session, and its chart, records and sets appear here."
      />
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  return (
    <View className="gap-3">
      <Card className="gap-3">
        <Skeleton className="h-10 w-2/5" />
        <Skeleton className="h-36" />
      </Card>
      <ListSkeleton label="Loading your sets" rowCount={3} />
    </View>
  );
}
