import type { ReactNode } from 'react';
import { View } from 'react-native';

import type {
  ExerciseResponse,
  ExerciseResults,
  PlannedExercise,
  WeightUnit,
} from '@/api/generated';
import { Banner, Sheet, Text } from '@/components/ui';
import { formatPrescription, hasWeight } from '@/utils/prescription';
import { formatEstimatedWeight, formatWeight } from '@/utils/weight';

import { CueList } from './CueList';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { formatMuscles } from './formatMuscles';
import { describePause } from './pausedExercises';
import { StatTile } from './StatTile';
import { TargetTable } from './TargetTable';

interface ExerciseSheetProps {
  visible: boolean;
  onClose: () => void;
  plannedExercise: PlannedExercise;
  exercise: ExerciseResponse;
  /** Undefined for an exercise that was never performed. */
  results: ExerciseResults | undefined;
  unit: WeightUnit;
  /** Buttons, laid out in a row below the reason. */
  actions?: ReactNode;
  /** Full-width controls, shown above the targets. */
  settings?: ReactNode;
}

export function ExerciseSheet({
  visible,
  onClose,
  plannedExercise,
  exercise,
  results,
  unit,
  actions,
  settings,
}: ExerciseSheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={exercise.name}
      subtitle={formatMuscles(exercise)}
    >
      <View className="flex-row items-center gap-3">
        <ExerciseThumbnail muscle={exercise.primary_muscle} size={72} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">
            {formatPrescription(plannedExercise, exercise, unit, { includeWarmups: false })}
          </Text>
          <Text color="muted">{plannedExercise.reason.text}</Text>
        </View>
      </View>
      {plannedExercise.is_paused && (
        <Banner
          tone="warning"
          icon="pause-circle"
          title={describePause(plannedExercise)}
          message="It’s left out of your sessions until you say it’s better. Your progress is kept."
        />
      )}
      {actions && <View className="flex-row flex-wrap gap-2">{actions}</View>}
      {settings}
      <TargetTable
        plannedExercise={plannedExercise}
        exercise={exercise}
        results={results}
        unit={unit}
      />
      {plannedExercise.is_calibration && hasWeight(exercise) && (
        <Text variant="caption" color="muted">
          On the first set, do as many good reps as feel comfortable. The rest adjust to match.
        </Text>
      )}
      {results && <BestResults results={results} unit={unit} />}
      <CueList cues={exercise.cues} />
    </Sheet>
  );
}

function BestResults({ results, unit }: { results: ExerciseResults; unit: WeightUnit }) {
  if (results.best_kg === null) return null;
  return (
    <View className="flex-row gap-2">
      <StatTile label="Heaviest" value={formatWeight(results.best_kg, unit)} />
      {results.best_e1rm_kg !== null && (
        <StatTile label="Estimated max" value={formatEstimatedWeight(results.best_e1rm_kg, unit)} />
      )}
    </View>
  );
}
