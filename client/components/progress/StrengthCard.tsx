import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { ProgressResponse } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { Card, Chip, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { getExerciseName } from '@/utils/exerciseName';

import { CardHeader } from './CardHeader';
import { CardLink } from './CardLink';
import { EmptyChart } from './EmptyChart';
import { openExerciseHistory } from './openExerciseHistory';
import { TrendChart } from './TrendChart';
import { createMetricScale, METRIC_LABELS, selectRange } from './trends';
import { useTrendRange } from './useTrendRange';

export function StrengthCard({ progress }: { progress: ProgressResponse }) {
  const catalogue = useCatalogue();
  const today = useToday();
  const unit = useWeightUnit();
  const { range, trends, control } = useTrendRange(progress, 'Strength range');
  const [selectedId, setSelectedId] = useState<string>();

  const lifts = trends.lifts
    .map((lift) => ({
      id: lift.exercise_id,
      metric: lift.metric,
      points: selectRange(lift.points, range, today),
    }))
    .filter(({ points }) => points.length > 0);
  const lift = lifts.find(({ id }) => id === selectedId) ?? lifts[0];
  const isLightWeekMissing = progress.volume_weeks.some(
    (week) =>
      week.is_scaled_down && !lift?.points.some((point) => point.week_start === week.week_start),
  );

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
          <TrendChart
            label={METRIC_LABELS[lift.metric]}
            points={lift.points}
            scale={createMetricScale(lift.metric, unit)}
          />
          {isLightWeekMissing && (
            <Text variant="caption" color="muted" className="-mt-2">
              Weeks that were lighter on purpose are left out.
            </Text>
          )}
        </>
      ) : (
        <EmptyChart
          icon="barbell-outline"
          message={
            progress.has_earlier_data && progress.lift_bests.length > 0
              ? 'Nothing in this range. Pick a longer one to see your earlier lifts.'
              : 'Log a squat, press or row to see your strength grow week by week.'
          }
        />
      )}
      {control}
    </Card>
  );
}
