import { useEffect } from 'react';
import { View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { useWeightUnit } from '@/api/profile';
import { ExerciseButton } from '@/components/exercises/ExerciseButton';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { StatTile } from '@/components/exercises/StatTile';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, Card, Screen, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isImprovement } from '@/session/records';
import type { ExerciseSummary, SessionSummary } from '@/session/summary';
import { formatLongDate, formatMinutes, getDurationMinutes } from '@/utils/dates';
import { formatSetList } from '@/utils/prescription';
import { formatTotalWeight } from '@/utils/weight';

import { RecordsCard } from './RecordsCard';
import { SummaryEmblem } from './SummaryEmblem';

interface SummaryScreenProps {
  summary: SessionSummary;
  onDone: () => void;
}

function getTitle(beatenRecordCount: number): string {
  if (beatenRecordCount === 0) return 'Session complete';
  return beatenRecordCount === 1 ? 'New record!' : `${beatenRecordCount} new records!`;
}

export function SummaryScreen({ summary, onDone }: SummaryScreenProps) {
  const { haptics } = useServices();
  const unit = useWeightUnit();
  const isOnline = useIsOnline();
  const beatenRecordCount = summary.exercises.filter(({ record }) => isImprovement(record)).length;
  const recordsCard = <RecordsCard exercises={summary.exercises} unit={unit} />;

  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <View className="pb-2 pt-3">
        <SummaryEmblem hasRecord={beatenRecordCount > 0} />
        <Text role="heading" variant="display" className="text-center">
          {getTitle(beatenRecordCount)}
        </Text>
        <Text color="muted" className="text-center">
          {summary.name} · {formatLongDate(summary.startedAt)}
        </Text>
      </View>
      {beatenRecordCount > 0 && recordsCard}
      <Totals summary={summary} unit={unit} />
      {!isOnline && <SyncBanner />}
      {beatenRecordCount === 0 && recordsCard}
      {summary.exercises.length > 0 && (
        <Card className="gap-3">
          <Text role="heading" variant="heading">
            What you did
          </Text>
          {summary.exercises.map((exercise) => (
            <ExerciseResult key={exercise.details.id} exercise={exercise} unit={unit} />
          ))}
        </Card>
      )}
    </Screen>
  );
}

function Totals({ summary, unit }: { summary: SessionSummary; unit: WeightUnit }) {
  const { startedAt, finishedAt, totalKg, setCount, exercises } = summary;
  const repCount = exercises
    .flatMap((exercise) => exercise.workingSets)
    .reduce((count, set) => count + set.reps, 0);

  return (
    <Card className="gap-3">
      {totalKg > 0 && (
        <View accessible className="items-center">
          <Text variant="caption" color="muted">
            Total weight moved
          </Text>
          <Text variant="hero" color="accent" numberOfLines={1} adjustsFontSizeToFit>
            {formatTotalWeight(totalKg, unit)}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label="Duration"
          value={formatMinutes(getDurationMinutes(startedAt, finishedAt))}
        />
        <StatTile label="Sets" value={String(setCount)} />
        {repCount > 0 && <StatTile label="Reps" value={String(repCount)} />}
      </View>
    </Card>
  );
}

function ExerciseResult({ exercise, unit }: { exercise: ExerciseSummary; unit: WeightUnit }) {
  const { details, workingSets } = exercise;
  return (
    <ExerciseButton exercise={details} className="flex-row items-center gap-3">
      <ExerciseThumbnail exercise={details} />
      <View className="flex-1">
        <Text variant="bodyStrong">{details.name}</Text>
        <Text variant="caption" color="muted">
          {formatSetList(workingSets, details, unit)}
        </Text>
      </View>
    </ExerciseButton>
  );
}
