import { useCallback, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';

import type { WeightUnit } from '@/api/generated';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { describePause } from '@/components/exercises/pausedExercises';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { canAddSet } from '@/session/actions';
import { useSessionStore, useSessionValue } from '@/session/hooks';
import { isImprovement } from '@/session/records';
import { getPendingSets } from '@/session/sessionSets';
import type { SessionExercise, SessionSet } from '@/session/types';
import { getWarmupSets, getWorkingSets } from '@/utils/totals';
import { preventFigureWrapping } from '@/utils/preventFigureWrapping';

import { CurrentSetEditor } from './CurrentSetEditor';
import { useRevealExercise } from './SessionScrollView';
import { useOpenSheet } from './SessionSheets';
import { SetRow, SetTableHeader } from './SetRow';
import { useSetWrites } from './useSetWrites';
import { WarmupSection } from './WarmupSection';

interface ExpandedExerciseCardProps {
  exercise: SessionExercise;
  unit: WeightUnit;
}

export function ExpandedExerciseCard({ exercise, unit }: ExpandedExerciseCardProps) {
  const store = useSessionStore();
  const openSheet = useOpenSheet();
  const revealExercise = useRevealExercise();
  const { logSet, undoSet } = useSetWrites();
  const currentSetKey = useSessionValue((session) => session.currentSet?.key);
  const cardRef = useRef<View>(null);
  const { record } = exercise;
  const hasPendingSets = getPendingSets(exercise.sets).length > 0;
  const revealEditor = useCallback(
    (editor: View | null) => revealExercise(cardRef.current, editor),
    [revealExercise],
  );

  useEffect(() => {
    if (!hasPendingSets) revealEditor(null);
  }, [hasPendingSets, revealEditor]);

  function selectSet(set: SessionSet) {
    store.dispatch({ type: 'selectSet', set });
  }

  /** A set whose values need correcting or confirming opens in the editor instead. */
  async function logRow(set: SessionSet): Promise<boolean> {
    const outcome = await logSet(set.key);
    if (outcome === 'invalid' || outcome === 'needsConfirmation') selectSet(set);
    return outcome === 'logged';
  }

  function toggleRow(set: SessionSet) {
    if (set.loggedSet) void undoSet(set.loggedSet.id);
    else if (set.status === 'skipped') selectSet(set);
    else void logRow(set);
  }

  function openRow(set: SessionSet) {
    if (set.loggedSet) openSheet({ type: 'set', loggedSet: set.loggedSet });
    else selectSet(set);
  }

  function renderSet(set: SessionSet) {
    return set.key === currentSetKey ? (
      <CurrentSetEditor
        key={set.key}
        exercise={exercise}
        set={set}
        unit={unit}
        onReveal={revealEditor}
      />
    ) : (
      <SetRow
        key={set.key}
        set={set}
        exercise={exercise.details}
        unit={unit}
        isRecord={isImprovement(record) && record?.set.id === set.loggedSet?.id}
        onPress={() => openRow(set)}
        onToggle={() => toggleRow(set)}
      />
    );
  }

  return (
    <View ref={cardRef} role="group" aria-label={exercise.details.name}>
      <Card padded={false} className="gap-1 px-2.5 pb-2">
        <ExerciseHeading exercise={exercise} canSwap={hasPendingSets} />
        <SetTableHeader exercise={exercise.details} unit={unit} />
        <WarmupSection exercise={exercise} unit={unit} onLogSet={logRow}>
          {getWarmupSets(exercise.sets).map(renderSet)}
        </WarmupSection>
        {getWorkingSets(exercise.sets).map(renderSet)}
        <ExerciseActions exercise={exercise} hasPendingSets={hasPendingSets} />
      </Card>
    </View>
  );
}

function describeTarget({ planned }: SessionExercise): string {
  if (!planned) return 'Swapped out. These sets still count.';
  return planned.paused_region
    ? `${describePause(planned)}. These sets still count.`
    : preventFigureWrapping(planned.reason.text);
}

function ExerciseHeading({ exercise, canSwap }: { exercise: SessionExercise; canSwap: boolean }) {
  const openSheet = useOpenSheet();
  const { details, planned } = exercise;
  const isRetargeted = exercise.isRecalibrated || planned?.reason.rule === 'back_off';

  return (
    <View className="flex-row items-center gap-2 px-1.5 pb-1 pt-3.5">
      <Pressable
        role="button"
        accessibilityHint="Shows how to do it"
        disabled={!planned}
        onPress={() => openSheet({ type: 'exercise', exerciseId: exercise.id })}
        className="flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <ExerciseThumbnail exercise={details} />
        <View className="flex-1">
          <Text variant="heading">{details.name}</Text>
          <Text variant="caption" color={isRetargeted ? 'accent' : 'muted'} aria-live="polite">
            {describeTarget(exercise)}
          </Text>
        </View>
      </Pressable>
      {canSwap && (
        <IconButton
          icon="swap-horizontal"
          label={`Swap ${details.name}`}
          onPress={() => openSheet({ type: 'swap', exerciseId: exercise.id })}
        />
      )}
    </View>
  );
}

interface ExerciseActionsProps {
  exercise: SessionExercise;
  hasPendingSets: boolean;
}

function ExerciseActions({ exercise, hasPendingSets }: ExerciseActionsProps) {
  const store = useSessionStore();
  const hasSkippedSets = getWorkingSets(exercise.sets).some((set) => set.status === 'skipped');
  const hasLoggedSets = getWorkingSets(exercise.sets).some((set) => set.status === 'logged');

  return (
    <View className="-mx-2 flex-row flex-wrap justify-between">
      {canAddSet(exercise) && (
        <Button
          label="Add set"
          icon="add"
          variant="ghost"
          size="small"
          onPress={() => store.dispatch({ type: 'addSet', exercise })}
        />
      )}
      {hasPendingSets && (
        <Button
          label={hasLoggedSets ? 'Skip remaining sets' : 'Skip exercise'}
          variant="ghost"
          size="small"
          onPress={() => store.dispatch({ type: 'skipSets', sets: exercise.sets })}
        />
      )}
      {!hasPendingSets && hasSkippedSets && (
        <Button
          label="Restore skipped sets"
          variant="ghost"
          size="small"
          onPress={() => store.dispatch({ type: 'restoreExercise', exercise })}
        />
      )}
    </View>
  );
}
