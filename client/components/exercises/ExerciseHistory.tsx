import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ExerciseProgressResponse, ExerciseResults } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useWeightUnit } from '@/api/profile';
import { useExerciseProgressQuery, useExerciseSessionsQuery } from '@/api/progress';
import { CardHeader } from '@/components/progress/CardHeader';
import { CardLink } from '@/components/progress/CardLink';
import { EmptyChart } from '@/components/progress/EmptyChart';
import { openExerciseHistory } from '@/components/progress/openExerciseHistory';
import { TrendChart } from '@/components/progress/TrendChart';
import { createMetricScale, formatDay, METRIC_LABELS } from '@/components/progress/trends';
import { useSetFormat } from '@/components/progress/useSetFormat';
import { RetryBanner, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { SetValues } from '@/utils/prescription';
import { formatEstimatedWeight, formatWeight } from '@/utils/weight';

import { StatTile } from './StatTile';

/**
 * The best and the last time come from the cached plan where it has them, since it works offline
 * and includes unsynced sets. The server supplies the chart, and exercises outside the plan.
 */
export function ExerciseHistory({ exerciseId }: { exerciseId: string }) {
  const { dismissAll } = useBottomSheetModal();
  const unit = useWeightUnit();
  const results = usePlanQuery().data?.results_by_exercise[exerciseId];
  const progressQuery = useExerciseProgressQuery(exerciseId);
  const sessionsQuery = useExerciseSessionsQuery(exerciseId);

  const progress = progressQuery.data;
  const sessions = sessionsQuery.data;
  const error = progressQuery.error ?? sessionsQuery.error;
  const lastSession = results
    ? { date: results.last_date, sets: results.last_sets }
    : sessions?.[0];

  function openAllSets() {
    // Sheets are drawn above the navigator, and this one may lie on top of another.
    dismissAll();
    openExerciseHistory(exerciseId);
  }

  function refetchQueries() {
    void progressQuery.refetch();
    void sessionsQuery.refetch();
  }

  return (
    <View className="gap-3 pb-2">
      <CardHeader title="Your history">
        {!!sessions?.length && <CardLink label="All sets" onPress={openAllSets} />}
      </CardHeader>
      {lastSession && (
        <>
          <BestTiles results={results} records={progress?.records} />
          <LastSession exerciseId={exerciseId} date={lastSession.date} sets={lastSession.sets} />
        </>
      )}
      {progress && progress.points.length > 1 && (
        <TrendChart
          label={METRIC_LABELS[progress.metric]}
          points={progress.points}
          scale={createMetricScale(progress.metric, unit)}
        />
      )}
      {!lastSession && sessions && (
        <EmptyChart icon="trophy-outline" message="Log a set, and your best appears here." />
      )}
      {!lastSession && !sessions && !error && (
        <SkeletonGroup label="Loading your history" className="gap-3">
          <Skeleton className="h-14" />
          <Skeleton className="h-11" />
        </SkeletonGroup>
      )}
      {error && !(progress && sessions) && (
        <RetryBanner
          title={lastSession ? 'Earlier sessions didn’t load' : 'Your history didn’t load'}
          message={getErrorMessage(error)}
          onRetry={refetchQueries}
        />
      )}
    </View>
  );
}

interface BestTilesProps {
  results: ExerciseResults | undefined;
  records: ExerciseProgressResponse['records'] | undefined;
}

function BestTiles({ results, records }: BestTilesProps) {
  const unit = useWeightUnit();
  const { format } = useSetFormat();
  const heaviestKg = results?.best_kg ?? null;
  const e1rmKg = results?.best_e1rm_kg ?? records?.e1rm_kg ?? null;
  if (heaviestKg === null && !records) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {heaviestKg !== null && <StatTile label="Heaviest" value={formatWeight(heaviestKg, unit)} />}
      {heaviestKg === null && records && (
        <StatTile label="Best set" value={format(records.exercise_id, records.hardest_set)} />
      )}
      {e1rmKg !== null && (
        <StatTile label="Best est. max" value={formatEstimatedWeight(e1rmKg, unit)} />
      )}
    </View>
  );
}

interface LastSessionProps {
  exerciseId: string;
  date: string;
  sets: SetValues[];
}

function LastSession({ exerciseId, date, sets }: LastSessionProps) {
  const today = useToday();
  const { formatList } = useSetFormat();

  return (
    <View accessible className="-mt-1 gap-0.5 rounded-control bg-inset px-3 py-2">
      <Text variant="label" color="muted">
        Last time · {formatDay(date, today)}
      </Text>
      <Text tabular variant="bodyStrong">
        {formatList(exerciseId, sets)}
      </Text>
    </View>
  );
}
