import { router } from 'expo-router';

import type { LiftBests } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Card } from '@/components/ui';
import { formatEstimatedWeight, formatWeight } from '@/utils/weight';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { ExerciseRow } from './ExerciseRow';
import { openExerciseHistory } from './openExerciseHistory';

export function RecordsCard({ liftBests }: { liftBests: LiftBests[] }) {
  const unit = useWeightUnit();

  return (
    <Card className="gap-3">
      <CardHeader title="Records">
        <CardLink label="All exercises" onPress={() => router.push('/trends/records')} />
      </CardHeader>
      {liftBests.length === 0 && (
        <EmptyChart icon="trophy-outline" message="The bests of your main lifts appear here." />
      )}
      {liftBests.map((bests) => (
        <ExerciseRow
          key={bests.exercise_id}
          exerciseId={bests.exercise_id}
          subtitle={`Heaviest ${formatWeight(bests.kg, unit)}`}
          value={formatEstimatedWeight(bests.e1rm_kg, unit)}
          valueLabel="est. max"
          onPress={() => openExerciseHistory(bests.exercise_id)}
        />
      ))}
    </Card>
  );
}
