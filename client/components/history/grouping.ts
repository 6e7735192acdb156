import { compareAsc, parseISO } from 'date-fns';

import type {
  CardioSessionResponse,
  FinishedSessionResponse,
  LoggedSetResponse,
} from '@/api/generated';
import { compareNewestFirst, formatDate } from '@/utils/dates';
import { getWarmupSets, getWorkingSets } from '@/utils/totals';

export type HistoryEntry = FinishedSessionResponse | CardioSessionResponse;

export interface MonthSection {
  /** "January 2027" */
  key: string;
  data: HistoryEntry[];
}

export interface ExerciseGroup {
  exerciseId: string;
  sets: LoggedSetResponse[];
}

function groupByKey<T>(items: readonly T[], getKey: (item: T) => string): [string, T[]][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

export function isLiftingSession(entry: HistoryEntry): entry is FinishedSessionResponse {
  return 'logged_sets' in entry;
}

/** Newest first, without the lifting sessions that have no sets. */
export function groupSessionsByMonth(entries: readonly HistoryEntry[]): MonthSection[] {
  const listedEntries = entries
    .filter((entry) => !isLiftingSession(entry) || entry.logged_sets.length > 0)
    .sort(compareNewestFirst);
  return groupByKey(listedEntries, (entry) => formatDate(entry.date, 'MMMM yyyy')).map(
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
