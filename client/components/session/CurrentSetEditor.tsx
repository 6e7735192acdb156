import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { PlateList } from '@/components/sets/PlateList';
import { SetFields } from '@/components/sets/SetFields';
import { getFailedAttemptLabel, getSetName } from '@/components/sets/setLabels';
import { WeightConfirmDialog } from '@/components/sets/WeightConfirmDialog';
import { Button, IconButton, Text } from '@/components/ui';
import { useSessionStore } from '@/session/hooks';
import type { LogOptions } from '@/session/SessionStore';
import type { SessionExercise, SessionSet } from '@/session/types';
import { getDefaultLoadScale } from '@/utils/loadScale';
import { formatCompactSet } from '@/utils/prescription';
import { listInvalidFields } from '@/utils/setInput';

import { selectHint, SetHint } from './SetHint';
import { useSetWrites } from './useSetWrites';

interface CurrentSetEditorProps {
  exercise: SessionExercise;
  set: SessionSet;
  unit: WeightUnit;
  /** Called when the editor appears or grows, so that it can be scrolled into view. */
  onReveal: (editor: View | null) => void;
}

export function CurrentSetEditor({ exercise, set, unit, onReveal }: CurrentSetEditorProps) {
  const store = useSessionStore();
  const { logSet } = useSetWrites();
  const editorRef = useRef<View>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const [unconfirmedLog, setUnconfirmedLog] = useState<LogOptions | null>(null);
  const { details } = exercise;
  const { kg } = set.input;
  const hint = set.kind === 'working' ? selectHint(exercise) : null;
  const scale = exercise.planned ?? getDefaultLoadScale(unit);
  const isWeightValid = kg !== null && !listInvalidFields(set.input, details).includes('kg');

  useEffect(() => onReveal(editorRef.current), [onReveal, areOptionsVisible, isSubmitted, hint]);

  async function submitSet(options: LogOptions) {
    setUnconfirmedLog(null);
    const outcome = await logSet(set.key, options);
    if (outcome === 'invalid') setIsSubmitted(true);
    if (outcome === 'needsConfirmation') setUnconfirmedLog(options);
  }

  return (
    <View
      ref={editorRef}
      role="group"
      aria-label="Current set"
      className="my-0.5 gap-2 rounded-card border-[1.5px] border-accent p-2.5"
    >
      <View className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-0.5">
        <View>
          <Text role="heading" variant="bodyStrong">
            {getSetName(set)}
          </Text>
          {set.previousSet && (
            <Text variant="label" color="muted">
              Last time {formatCompactSet(set.previousSet, details, unit)}
            </Text>
          )}
        </View>
        {details.load_type === 'barbell' && isWeightValid && (
          <PlateList kg={kg} scale={scale} unit={unit} />
        )}
      </View>
      {hint && <SetHint hint={hint} exerciseId={exercise.id} />}
      <SetFields
        exercise={details}
        kind={set.kind}
        scale={scale}
        unit={unit}
        input={set.input}
        isSubmitted={isSubmitted}
        onChange={(changes) => store.dispatch({ type: 'editSet', setKey: set.key, changes })}
      />
      <View className="flex-row gap-2">
        <Button
          label="Log set"
          icon="checkmark"
          className="flex-1"
          onPress={() => void submitSet({})}
        />
        <IconButton
          shape="square"
          icon={areOptionsVisible ? 'chevron-up' : 'ellipsis-horizontal'}
          label="More options"
          aria-expanded={areOptionsVisible}
          className="min-h-[52px] min-w-[52px]"
          onPress={() => setAreOptionsVisible(!areOptionsVisible)}
        />
      </View>
      {areOptionsVisible && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={getFailedAttemptLabel(details)}
            variant="secondary"
            size="medium"
            className="grow"
            onPress={() => void submitSet({ isFailedAttempt: true })}
          />
          <Button
            label={set.plannedSetId ? 'Skip set' : 'Remove set'}
            variant="secondary"
            size="medium"
            className="grow"
            onPress={() => store.dispatch({ type: 'skipSets', sets: [set] })}
          />
        </View>
      )}
      {unconfirmedLog && (
        <WeightConfirmDialog
          kg={kg ?? 0}
          bestKg={exercise.bestKg}
          unit={unit}
          onConfirm={() => void submitSet({ ...unconfirmedLog, isWeightConfirmed: true })}
          onCancel={() => setUnconfirmedLog(null)}
        />
      )}
    </View>
  );
}
