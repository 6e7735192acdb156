import type { ExerciseResponse, LoggedSetResponse } from '@/api/generated';
import { calculateTotalKg, getWorkingSets } from '@/utils/totals';

import type { PersonalRecord } from './records';
import { getLoggedSets } from './sessionSets';
import type { ActiveSession, SessionExercise } from './types';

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

function summarizeExercise({ details, sets, record }: SessionExercise): ExerciseSummary {
  return { details, workingSets: getWorkingSets(getLoggedSets(sets)), record };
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
