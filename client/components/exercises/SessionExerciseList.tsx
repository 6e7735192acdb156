import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalogue } from '@/api/exercises';
import type { BodyRegion, PlannedExercise, SessionResponse } from '@/api/generated';
import { usePlanQuery } from '@/api/plan';
import { useWeightUnit } from '@/api/profile';
import { LoadStepSheet } from '@/components/proposals/LoadStepSheet';
import { ReplacementsSheet } from '@/components/proposals/ReplacementsSheet';
import { SwapSheet } from '@/components/proposals/SwapSheet';
import { Button, Text } from '@/components/ui';
import { hasWeight } from '@/utils/prescription';

import { isEveryExercisePaused, listPausedRegions } from './pausedExercises';
import { PlannedExerciseRow } from './PlannedExerciseRow';
import { PlannedExerciseSheet } from './PlannedExerciseSheet';

type SheetName = 'details' | 'swap' | 'load_step' | 'replacements';

interface SessionExerciseListProps {
  session: SessionResponse;
  /** Replaces each row's trend badge. */
  renderTrailing?: (plannedExercise: PlannedExercise) => ReactNode;
}

/** A session's exercises. Each opens its details, from which it can be swapped or adjusted. */
export function SessionExerciseList({ session, renderTrailing }: SessionExerciseListProps) {
  const catalogue = useCatalogue();
  const unit = useWeightUnit();
  const { data: plan } = usePlanQuery();
  // Outlives the open sheet, which needs its content while it animates out.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [selectedRegions, setSelectedRegions] = useState<BodyRegion[]>([]);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const exercise = selectedId === null ? undefined : catalogue.get(selectedId);
  const selectedPlannedExercise = session.exercises.find((item) => item.exercise_id === selectedId);
  const pausedRegions = listPausedRegions(session.exercises);
  const isAllPaused = isEveryExercisePaused(session.exercises);
  const replacementsButton = (
    <Button
      label="Get replacements"
      icon="swap-horizontal"
      variant={isAllPaused ? 'primary' : 'secondary'}
      size="medium"
      className="grow"
      onPress={openReplacements}
    />
  );

  function openDetails(exerciseId: string) {
    setSelectedId(exerciseId);
    setOpenSheet('details');
  }

  function openReplacements() {
    setSelectedRegions(pausedRegions);
    setOpenSheet('replacements');
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <View>
      {isAllPaused && (
        <View className="gap-2 pb-2">
          <Text variant="caption" color="muted">
            Every lift here is paused. Get replacements to train around it, or take the day to rest.
          </Text>
          {replacementsButton}
        </View>
      )}
      {session.exercises.map((plannedExercise) => {
        const rowExercise = catalogue.get(plannedExercise.exercise_id);
        if (!rowExercise) return null;
        return (
          <PlannedExerciseRow
            key={rowExercise.id}
            plannedExercise={plannedExercise}
            exercise={rowExercise}
            unit={unit}
            trailing={renderTrailing?.(plannedExercise)}
            onPress={() => openDetails(rowExercise.id)}
          />
        );
      })}
      {pausedRegions.length > 0 && !isAllPaused && (
        <View className="pt-2">{replacementsButton}</View>
      )}
      {exercise && selectedPlannedExercise && (
        <PlannedExerciseSheet
          visible={openSheet === 'details'}
          onClose={closeSheet}
          plannedExercise={selectedPlannedExercise}
          exercise={exercise}
          results={plan?.results_by_exercise[exercise.id]}
          unit={unit}
          actions={
            selectedPlannedExercise.paused_region ? (
              replacementsButton
            ) : (
              <>
                <Button
                  label="Swap"
                  icon="swap-horizontal"
                  variant="secondary"
                  size="medium"
                  className="grow"
                  onPress={() => setOpenSheet('swap')}
                />
                {hasWeight(exercise) && (
                  <Button
                    label="Weight step"
                    icon="options-outline"
                    variant="secondary"
                    size="medium"
                    className="grow"
                    onPress={() => setOpenSheet('load_step')}
                  />
                )}
              </>
            )
          }
        />
      )}
      <ReplacementsSheet
        sessionId={session.id}
        bodyRegions={selectedRegions}
        visible={openSheet === 'replacements'}
        onClose={closeSheet}
      />
      {exercise && (
        <SwapSheet
          sessionId={session.id}
          exerciseId={exercise.id}
          visible={openSheet === 'swap'}
          onClose={closeSheet}
        />
      )}
      {exercise && hasWeight(exercise) && (
        <LoadStepSheet
          exerciseId={exercise.id}
          visible={openSheet === 'load_step'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
