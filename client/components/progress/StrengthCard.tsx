import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { ProgressResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Card, Chip } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { getExerciseName } from '@/utils/exerciseName';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { openExerciseHistory } from './openExerciseHistory';
import { TrendChart } from './TrendChart';
import { createMetricScale, selectRange } from './trends';
import { useTrendRange } from './useTrendRange';

export function StrengthCard({ progress }: { progress: ProgressResponse }) {
  const catalogue = useCatalogue();
  const today = useToday();
  const scale = createMetricScale('e1rm', useWeightUnit());
  const { range, trends, control } = useTrendRange(progress, 'Strength range');
  const [selectedId, setSelectedId] = useState<string>();

  const lifts = trends.lifts
    .map((lift) => ({ id: lift.exercise_id, points: selectRange(lift.points, range, today) }))
    .filter(({ points }) => points.length > 0);
  const lift = lifts.find(({ id }) => id === selectedId) ?? lifts[0];

  return (
    <Card className="gap-3">
      <CardHeader title="Strength">
        {lift && <CardLink label="All sets" onPress={() => openExerciseHistory(lift.id)} />}
      </CardHeader>
      {lift ? (
        <>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Main lift"
            showsHorizontalScrollIndicator={false}
            className="-mx-4 -my-1"
            contentContainerClassName="gap-2 px-4"
          >
            {lifts.map(({ id }) => (
              <Chip
                key={id}
                role="radio"
                label={getExerciseName(catalogue, id)}
                selected={id === lift.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ScrollView>
          <TrendChart label="Estimated max" points={lift.points} scale={scale} />
        </>
      ) : (
        <EmptyChart
          icon="barbell-outline"
          message="Log a weighted squat, press or row of up to 12 reps to see your estimated max here."
        />
      )}
      {control}
    </Card>
  );
}
