import { router } from 'expo-router';

import { useCatalogue } from '@/api/exercises';
import type { LiftBests, LiftTrendResponse, ProgressResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Card } from '@/components/ui';
import { formatLoad } from '@/utils/prescription';
import { formatEstimatedWeight } from '@/utils/weight';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { ExerciseRow } from './ExerciseRow';
import { openExerciseHistory } from './openExerciseHistory';

export function RecordsCard({ progress }: { progress: ProgressResponse }) {
  return (
    <Card className="gap-3">
      <CardHeader title="Records">
        <CardLink label="All exercises" onPress={() => router.push('/trends/records')} />
      </CardHeader>
      {progress.lift_bests.length === 0 && (
        <EmptyChart icon="trophy-outline" message="The bests of your main lifts appear here." />
      )}
      {progress.lift_bests.map((bests) => (
        <LiftRow
          key={bests.exercise_id}
          bests={bests}
          trend={progress.trends.lifts.find(({ exercise_id }) => exercise_id === bests.exercise_id)}
        />
      ))}
    </Card>
  );
}

function LiftRow({ bests, trend }: { bests: LiftBests; trend: LiftTrendResponse | undefined }) {
  const unit = useWeightUnit();
  const exercise = useCatalogue().get(bests.exercise_id);
  const load = exercise && formatLoad(bests.kg, exercise, unit);

  function describeBest() {
    if (trend?.metric === 'reps') {
      const repCount = Math.max(...trend.points.map(({ value }) => value));
      return { value: String(repCount), valueLabel: 'most reps' };
    }
    if (bests.e1rm_kg === 0) return {};
    return { value: formatEstimatedWeight(bests.e1rm_kg, unit), valueLabel: 'est. max' };
  }

  return (
    <ExerciseRow
      exerciseId={bests.exercise_id}
      subtitle={load ? `Heaviest ${load}` : 'In the last 3 months'}
      {...describeBest()}
      onPress={() => openExerciseHistory(bests.exercise_id)}
    />
  );
}
