import { compareAsc, parseISO } from 'date-fns';

import type { FinishedSessionResponse, LoggedSetResponse } from '@/api/generated';
import { formatDate } from '@/utils/dates';
import { getWarmupSets, getWorkingSets } from '@/utils/totals';

export interface MonthSection {
  /** "January 2027" */
  key: string;
  data: FinishedSessionResponse[];
}

export interface ExerciseGroup {
  exerciseId: string;
  sets: LoggedSetResponse[];
}

function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): [string, T[]][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}

/** Keeps the order of `sessions` and omits those without sets. */
export function groupSessionsByMonth(sessions: readonly FinishedSessionResponse[]): MonthSection[] {
  const sessionsWithSets = sessions.filter((session) => session.logged_sets.length > 0);
  return groupByKey(sessionsWithSets, (session) => formatDate(session.date, 'MMMM yyyy')).map(
    ([key, data]) => ({ key, data }),
  );
}

/** Exercises in the order performed, each with its warm-ups before its working sets. */
export function groupSetsByExercise(sets: readonly LoggedSetResponse[]): ExerciseGroup[] {
  const setsByTime = [...sets].sort((left, right) =>
    compareAsc(parseISO(left.logged_at), parseISO(right.logged_at)),
  );
  return groupByKey(setsByTime, (set) => set.exercise_id).map(([exerciseId, exerciseSets]) => {
    const setsByOrder = exerciseSets.sort((left, right) => left.order - right.order);
    return { exerciseId, sets: [...getWarmupSets(setsByOrder), ...getWorkingSets(setsByOrder)] };
  });
}
