import type { ExerciseResponse, LoggedSetResponse, SessionResponse } from '@/api/generated';
import { hasExternalLoad } from '@/utils/setInput';
import { getWorkingSets } from '@/utils/totals';

import { findRecord } from './records';
import { buildSessionSets, isRecalibrated, type ExerciseContext } from './sessionSets';
import { listPendingSetsFrom } from './setPosition';
import { sortByLoggedAt, type SessionState } from './state';
import type { ActiveSession, SessionExercise, SessionSet } from './types';

/** The planned exercises. One that left the plan follows the exercise logged before it. */
function listExerciseIds(state: SessionState, loggedSets: LoggedSetResponse[]): string[] {
  const exerciseIds = state.exercises.map((exercise) => exercise.exercise_id);
  let insertionIndex = 0;
  for (const { exercise_id: exerciseId } of loggedSets) {
    if (!exerciseIds.includes(exerciseId)) exerciseIds.splice(insertionIndex, 0, exerciseId);
    insertionIndex = exerciseIds.indexOf(exerciseId) + 1;
  }
  return exerciseIds;
}

function buildExercise(context: ExerciseContext, details: ExerciseResponse): SessionExercise {
  const results = context.state.results[details.id];
  const workingSets = getWorkingSets(context.loggedSets);
  const liftedKgs = workingSets.filter((set) => !set.is_failed_attempt).map((set) => set.kg);
  const bestKg = Math.max(results?.best_kg ?? 0, ...liftedKgs);
  return {
    id: details.id,
    details,
    planned: context.planned,
    results,
    sets: buildSessionSets(context),
    bestKg: hasExternalLoad(details) && bestKg > 0 ? bestKg : null,
    record: findRecord(details, workingSets, results?.best_e1rm_kg ?? null),
    needsCalibration: Boolean(context.planned?.is_calibration) && workingSets.length === 0,
    isRecalibrated: isRecalibrated(context),
    isPaused: Boolean(context.planned?.paused_region),
  };
}

/** The selected set, or else the first pending set from the current exercise on, wrapping round. */
function findCurrentSet(state: SessionState, exercises: SessionExercise[]): SessionSet | null {
  const pendingSets = listPendingSetsFrom(exercises, state.currentExerciseId);
  return pendingSets.find((set) => set.key === state.selectedSetKey) ?? pendingSets[0] ?? null;
}

/** Combines the device's state with `session`, which supplies the logged sets. */
export function buildActiveSession(
  state: SessionState,
  session: SessionResponse & { started_at: string },
  catalogue: readonly ExerciseResponse[],
): ActiveSession {
  const loggedSets = sortByLoggedAt(session.logged_sets);
  const exercises = listExerciseIds(state, loggedSets).flatMap((exerciseId) => {
    const details = catalogue.find((exercise) => exercise.id === exerciseId);
    const context = {
      state,
      exerciseId,
      planned: state.exercises.find((exercise) => exercise.exercise_id === exerciseId) ?? null,
      loggedSets: loggedSets.filter((set) => set.exercise_id === exerciseId),
    };
    return details ? [buildExercise(context, details)] : [];
  });
  const exerciseIds = exercises.map((exercise) => exercise.id);
  const currentSet = findCurrentSet(state, exercises);
  const pinnedExerciseId = exercises.find(
    ({ id, sets }) => state.isExercisePinned && id === state.currentExerciseId && sets.length > 0,
  )?.id;
  const workingSets = getWorkingSets(exercises.flatMap((exercise) => exercise.sets));

  return {
    id: session.id,
    name: session.name,
    startedAt: session.started_at,
    exercises,
    exerciseIds,
    currentSet,
    expandedExerciseId: pinnedExerciseId ?? currentSet?.exerciseId ?? null,
    lastLoggedSet: loggedSets.at(-1) ?? null,
    loggedSetCount: workingSets.filter((set) => set.status === 'logged').length,
    totalSetCount: workingSets.filter((set) => set.status !== 'skipped').length,
    rest: currentSet ? state.rest : null,
  };
}
