import type { ExerciseResponse, LoggedSetResponse } from '@/api/generated';
import { calculateE1rm } from '@/utils/e1rm';
import { hasExternalLoad, KG_TOLERANCE } from '@/utils/setInput';
import { calculateTotalKg, getWorkingSets } from '@/utils/totals';

import { getLoggedSets } from './sessionSets';
import type { ActiveSession, SessionExercise } from './types';

export interface PersonalRecord {
  set: LoggedSetResponse;
  e1rmKg: number;
  /** Null for a first record. */
  previousE1rmKg: number | null;
}

export interface ExerciseSummary {
  details: ExerciseResponse;
  workingSets: LoggedSetResponse[];
  record: PersonalRecord | null;
}

export interface SessionSummary {
  name: string;
  startedAt: string;
  finishedAt: string;
  totalKg: number;
  setCount: number;
  /** The exercises that have a logged working set. */
  exercises: ExerciseSummary[];
}

/** The working set with the highest e1RM, if that exceeds `previousE1rmKg`. */
export function findRecord(
  exercise: ExerciseResponse,
  sets: readonly LoggedSetResponse[],
  previousE1rmKg: number | null,
): PersonalRecord | null {
  if (!hasExternalLoad(exercise)) return null;
  let record: PersonalRecord | null = null;
  let bestE1rmKg = previousE1rmKg ?? 0;
  for (const set of getWorkingSets(sets)) {
    const e1rmKg = set.is_failed_attempt ? null : calculateE1rm(set.kg, set.reps);
    if (e1rmKg !== null && e1rmKg > bestE1rmKg + KG_TOLERANCE) {
      record = { set, e1rmKg, previousE1rmKg };
      bestE1rmKg = e1rmKg;
    }
  }
  return record;
}

function summarizeExercise({ details, sets, results }: SessionExercise): ExerciseSummary {
  const workingSets = getWorkingSets(getLoggedSets(sets));
  const record = findRecord(details, workingSets, results?.best_e1rm_kg ?? null);
  return { details, workingSets, record };
}

export function summarizeSession(session: ActiveSession, finishedAt: Date): SessionSummary {
  const exercises = session.exercises
    .map(summarizeExercise)
    .filter((exercise) => exercise.workingSets.length > 0);
  const workingSets = exercises.flatMap((exercise) => exercise.workingSets);
  const catalogue = new Map(exercises.map(({ details }) => [details.id, details]));
  return {
    name: session.name,
    startedAt: session.startedAt,
    finishedAt: finishedAt.toISOString(),
    totalKg: calculateTotalKg(workingSets, catalogue),
    setCount: workingSets.length,
    exercises,
  };
}
