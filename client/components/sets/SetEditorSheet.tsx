import { useState } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { LoggedSetResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useWeightUnit } from '@/api/profile';
import { Banner, Chip, Sheet, SheetActions } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useSheetWrite } from '@/hooks/useSheetWrite';
import { useUndoToast } from '@/hooks/useUndoToast';
import { getDefaultLoadScale } from '@/utils/loadScale';
import { getLoggedExercise, type LoggedExercise } from '@/utils/loggedExercise';
import { formatSet, getTargetValues } from '@/utils/prescription';
import {
  getSetInput,
  hasExternalLoad,
  isUnusualWeight,
  parseSetInput,
  type SetInput,
} from '@/utils/setInput';

import { SetFields } from './SetFields';
import { getFailedAttemptLabel, getSetName } from './setLabels';
import { WeightConfirmDialog } from './WeightConfirmDialog';

interface SetEditorSheetProps {
  /** The sheet is open while this is not null. */
  set: LoggedSetResponse | null;
  /** Why the server refused the set. */
  error?: string;
  onClose: () => void;
}

/** Corrects or deletes one logged set, through the outbox. */
export function SetEditorSheet({ set, error, onClose }: SetEditorSheetProps) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();
  // The last set stays on screen while the sheet animates out.
  const [shownSet, setShownSet] = useState(set);
  if (set && set !== shownSet) setShownSet(set);

  if (!shownSet) return null;
  const exercise = getLoggedExercise(catalogue, shownSet);
  const target = formatSet(getTargetValues(shownSet), exercise, unit);
  const targetLabel = shownSet.source === 'import' ? 'imported as' : 'target';

  return (
    <Sheet
      visible={set !== null}
      onClose={onClose}
      title={exercise.name}
      subtitle={`${getSetName(shownSet)} · ${targetLabel} ${target}`}
    >
      {error ? <Banner tone="danger" message={error} /> : null}
      <SetForm key={shownSet.id} set={shownSet} exercise={exercise} onDone={onClose} />
    </Sheet>
  );
}

interface SetFormProps {
  set: LoggedSetResponse;
  exercise: LoggedExercise;
  onDone: () => void;
}

function SetForm({ set, exercise, onDone }: SetFormProps) {
  const { outbox } = useAccount();
  const { data: plan } = usePlanQuery();
  const unit = useWeightUnit();
  const showUndoToast = useUndoToast();
  const { submitWrite, isWriting, error } = useSheetWrite(onDone);
  // A failed attempt has no reps, so its fields start from the target.
  const [input, setInput] = useState<SetInput>({
    ...getSetInput(set),
    ...(set.is_failed_attempt && { ...getTargetValues(set), kg: set.kg }),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const plannedExercise = plan?.sessions
    .flatMap((session) => session.exercises)
    .find((planned) => planned.exercise_id === exercise.id);
  const bestKg = hasExternalLoad(exercise)
    ? (plan?.results_by_exercise[exercise.id]?.best_kg ?? null)
    : null;

  function saveSet({ isWeightConfirmed }: { isWeightConfirmed: boolean }) {
    setIsSubmitted(true);
    const result = parseSetInput(input, exercise);
    if (!result) return;
    const needsConfirmation =
      !isWeightConfirmed && isUnusualWeight(result.kg, bestKg, Math.max(set.kg, set.target_kg));
    setIsConfirming(needsConfirmation);
    if (!needsConfirmation) void submitWrite(() => outbox.saveSet({ ...set, ...result }));
  }

  async function deleteSet() {
    await outbox.deleteSet(set);
    showUndoToast('Set deleted', () => outbox.saveSet(set));
  }

  return (
    <View className="gap-2">
      <SetFields
        exercise={exercise}
        kind={set.kind}
        scale={plannedExercise ?? getDefaultLoadScale(unit)}
        unit={unit}
        input={input}
        isSubmitted={isSubmitted}
        onChange={(changes) => setInput({ ...input, ...changes })}
      />
      <View className="flex-row">
        <Chip
          icon="close-circle-outline"
          label={getFailedAttemptLabel(exercise)}
          selected={input.is_failed_attempt}
          onPress={() => setInput({ ...input, is_failed_attempt: !input.is_failed_attempt })}
        />
      </View>
      <SheetActions
        saveLabel="Save set"
        loading={isWriting}
        error={error}
        onSave={() => saveSet({ isWeightConfirmed: false })}
        deleteAction={{ label: 'Delete set', onPress: () => void submitWrite(deleteSet) }}
      />
      {isConfirming && (
        <WeightConfirmDialog
          kg={input.kg ?? 0}
          bestKg={bestKg}
          unit={unit}
          onConfirm={() => saveSet({ isWeightConfirmed: true })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
