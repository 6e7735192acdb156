import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useCatalogue } from '@/api/exercises';
import type { LoggedSetResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useWeightUnit } from '@/api/profile';
import { Banner, Button, Chip, FieldError, IconButton, Sheet } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useToast } from '@/context/ToastContext';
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
  const showToast = useToast();
  // A failed attempt has no reps, so its fields start from the target.
  const [input, setInput] = useState<SetInput>({
    ...getSetInput(set),
    ...(set.is_failed_attempt && { ...getTargetValues(set), kg: set.kg }),
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isWriting, setIsWriting] = useState(false);
  const [writeError, setWriteError] = useState<string>();

  const plannedExercise = plan?.sessions
    .flatMap((session) => session.exercises)
    .find((planned) => planned.exercise_id === exercise.id);
  const bestKg = hasExternalLoad(exercise)
    ? (plan?.results_by_exercise[exercise.id]?.best_kg ?? null)
    : null;

  async function submitWrite(write: () => Promise<void>) {
    setIsWriting(true);
    try {
      await write();
      onDone();
    } catch (error) {
      setWriteError(getErrorMessage(error));
    } finally {
      setIsWriting(false);
    }
  }

  function saveSet({ isWeightConfirmed }: { isWeightConfirmed: boolean }) {
    setIsSubmitted(true);
    const result = parseSetInput(input, exercise);
    if (!result) return;
    const needsConfirmation =
      !isWeightConfirmed && isUnusualWeight(result.kg, bestKg, Math.max(set.kg, set.target_kg));
    setIsConfirming(needsConfirmation);
    if (!needsConfirmation) void submitWrite(() => outbox.saveSet({ ...set, ...result }));
  }

  function restoreSet() {
    outbox.saveSet(set).catch((error) => {
      showToast({ type: 'error', message: getErrorMessage(error) });
    });
  }

  async function deleteSet() {
    await outbox.deleteSet(set);
    showToast({ message: 'Set deleted', action: { label: 'Undo', onPress: restoreSet } });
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
      <FieldError message={writeError} />
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="trash-outline"
          label="Delete set"
          shape="square"
          color="danger"
          disabled={isWriting}
          className="min-h-[52px] min-w-[52px]"
          onPress={() => void submitWrite(deleteSet)}
        />
        <Button
          label="Save set"
          className="flex-1"
          loading={isWriting}
          onPress={() => saveSet({ isWeightConfirmed: false })}
        />
      </View>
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
