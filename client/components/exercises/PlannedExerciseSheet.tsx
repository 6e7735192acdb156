import type { ReactNode } from 'react';
import { View } from 'react-native';

import type {
  ExerciseResponse,
  ExerciseResults,
  PlannedExercise,
  WeightUnit,
} from '@/api/generated';
import { Banner, Text } from '@/components/ui';
import { formatPrescription, hasWeight } from '@/utils/prescription';
import { preventFigureWrapping } from '@/utils/preventFigureWrapping';

import { ExerciseSheet } from './ExerciseSheet';
import { describePause } from './pausedExercises';
import { TargetTable } from './TargetTable';

interface PlannedExerciseSheetProps {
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

/** The exercise sheet with the targets of one session. */
export function PlannedExerciseSheet({
  visible,
  onClose,
  plannedExercise,
  exercise,
  results,
  unit,
  actions,
  settings,
}: PlannedExerciseSheetProps) {
  return (
    <ExerciseSheet exercise={exercise} visible={visible} onClose={onClose}>
      <View className="gap-0.5">
        <Text variant="heading">{formatPrescription(plannedExercise, exercise, unit)}</Text>
        <Text color="muted">{preventFigureWrapping(plannedExercise.reason.text)}</Text>
      </View>
      {plannedExercise.paused_region && (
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
    </ExerciseSheet>
  );
}
