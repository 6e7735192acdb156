import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { BestSet, ImportResultResponse, WeightUnit } from '@/api/generated';
import { ExerciseButton } from '@/components/exercises/ExerciseButton';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { SummaryEmblem } from '@/components/session/SummaryEmblem';
import { Button, ListGroup, Screen, Text } from '@/components/ui';
import { formatFullDate } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { goBack } from '@/utils/goBack';
import { formatWeight } from '@/utils/weight';

import { ImportTotals } from './ImportTotals';
import { UndoImportDialog } from './UndoImportDialog';

interface SummaryStepProps {
  result: ImportResultResponse;
  unit: WeightUnit;
  onUndone: () => void;
}

function describeRemainder(result: ImportResultResponse): string {
  return [
    result.own_exercise_count > 0 &&
      `${formatCount(result.own_exercise_count, 'exercise')} kept as your own`,
    result.duplicate_count > 0 && `${formatCount(result.duplicate_count, 'duplicate')} skipped`,
    result.rejected_count > 0 && `${formatCount(result.rejected_count, 'row')} rejected`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SummaryStep({ result, unit, onUndone }: SummaryStepProps) {
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const remainder = describeRemainder(result);

  return (
    <Screen
      footer={
        <View className="flex-row gap-2">
          <Button label="Undo" variant="secondary" onPress={() => setIsConfirmingUndo(true)} />
          <Button label="Done" className="flex-1" onPress={goBack} />
        </View>
      }
    >
      <View className="items-center px-2 pb-1 pt-2">
        <SummaryEmblem hasRecord={false} />
        <Text role="heading" variant="display" className="text-center">
          History imported
        </Text>
        <Text color="muted" className="text-center">
          Your weights and records now build on it.
        </Text>
      </View>
      <ImportTotals totals={result.workout_import} />
      {remainder ? (
        <Text variant="caption" color="muted" className="px-4 text-center">
          {remainder}
        </Text>
      ) : null}
      {result.best_sets.length > 0 && (
        <ListGroup title="Best sets">
          {result.best_sets.map((bestSet) => (
            <BestSetRow key={bestSet.exercise_id} bestSet={bestSet} unit={unit} />
          ))}
        </ListGroup>
      )}
      {isConfirmingUndo && (
        <UndoImportDialog
          workoutImport={result.workout_import}
          onUndone={onUndone}
          onCancel={() => setIsConfirmingUndo(false)}
        />
      )}
    </Screen>
  );
}

function BestSetRow({ bestSet, unit }: { bestSet: BestSet; unit: WeightUnit }) {
  const exercise = useCatalogue().get(bestSet.exercise_id);
  if (!exercise) return null;

  return (
    <ExerciseButton exercise={exercise} className="flex-row items-center gap-3 px-4 py-3">
      <ExerciseThumbnail exercise={exercise} />
      <View className="flex-1">
        <Text variant="bodyStrong">{exercise.name}</Text>
        <Text variant="caption" color="muted">
          {formatFullDate(bestSet.date)}
        </Text>
      </View>
      <Text variant="heading" color="accent">
        {formatWeight(bestSet.kg, unit)} × {bestSet.reps}
      </Text>
    </ExerciseButton>
  );
}
