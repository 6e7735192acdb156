import { View } from 'react-native';

import type {
  ExerciseResponse,
  ExerciseResults,
  PlannedExercise,
  WeightUnit,
} from '@/api/generated';
import { Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { formatCompactSet, formatSet, getTargetValues } from '@/utils/prescription';

interface TargetTableProps {
  plannedExercise: PlannedExercise;
  exercise: ExerciseResponse;
  results: ExerciseResults | undefined;
  unit: WeightUnit;
}

/** Lists each set's target beside the same set of the last performance. */
export function TargetTable({ plannedExercise, exercise, results, unit }: TargetTableProps) {
  return (
    <View role="group" aria-label="Targets" className="gap-2 rounded-control bg-inset p-3">
      <View className="flex-row gap-2">
        <Text variant="label" color="muted" className="w-1/4">
          Set
        </Text>
        <Text variant="label" color="muted" className="flex-1">
          Target
        </Text>
        {results && (
          <Text variant="label" color="muted" className="max-w-[45%] text-right">
            Last time, {formatDate(results.last_date, 'd MMM')}
          </Text>
        )}
      </View>
      {plannedExercise.sets.map((set) => {
        const isWarmup = set.kind === 'warmup';
        const previousSet = isWarmup ? undefined : results?.last_sets[set.order];
        return (
          <View key={set.id} accessible className="flex-row items-center gap-2">
            <Text variant="caption" color="muted" className="w-1/4">
              {isWarmup ? 'Warm-up' : `Set ${set.order + 1}`}
            </Text>
            <Text
              tabular
              variant={isWarmup ? 'body' : 'bodyStrong'}
              color={isWarmup ? 'muted' : 'text'}
              className="flex-1"
            >
              {formatSet(getTargetValues(set), exercise, unit)}
            </Text>
            {previousSet && (
              <Text tabular variant="caption" color="muted">
                {formatCompactSet(previousSet, exercise, unit)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
