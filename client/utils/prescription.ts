import type {
  ExerciseResponse,
  LoadType,
  PlannedExercise,
  PlannedSet,
  PreviousSet,
  WeightUnit,
} from '@/api/generated';

import { formatCount } from './formatCount';
import { getWorkingSets } from './totals';
import { formatWeight, formatWeightNumber } from './weight';

export type ExerciseLoad = Pick<
  ExerciseResponse,
  'load_type' | 'implement_count' | 'is_unilateral'
>;

/** A performed set, or a target converted by `getTargetValues`. */
export type SetValues = PreviousSet & { is_failed_attempt?: boolean };

const UNWEIGHTED_LOAD_TYPES: readonly LoadType[] = ['bodyweight', 'band', 'hold'];

/** Whether the exercise's sets have a weight. Assistance counts as one. */
export function hasWeight(exercise: Pick<ExerciseResponse, 'load_type'>): boolean {
  return !UNWEIGHTED_LOAD_TYPES.includes(exercise.load_type);
}

export function getTargetValues(
  set: Pick<PlannedSet, 'target_kg' | 'target_reps' | 'target_duration_seconds'>,
): SetValues {
  return {
    kg: set.target_kg,
    reps: set.target_reps,
    duration_seconds: set.target_duration_seconds,
  };
}

/** "102.5 kg", "26 kg each" or "20 kg assistance". Null for an exercise without a weight. */
export function formatLoad(kg: number, exercise: ExerciseLoad, unit: WeightUnit): string | null {
  if (!hasWeight(exercise)) return null;
  const weight = formatWeight(kg, unit);
  if (exercise.load_type === 'assisted') return `${weight} assistance`;
  return exercise.implement_count > 1 ? `${weight} each` : weight;
}

function formatRepsOrSeconds(set: SetValues): string {
  return set.duration_seconds === null ? String(set.reps) : `${set.duration_seconds} s`;
}

function formatUnweightedSet(set: SetValues): string {
  return set.duration_seconds === null ? formatCount(set.reps, 'rep') : formatRepsOrSeconds(set);
}

function appendSide(text: string, exercise: ExerciseLoad): string {
  return exercise.is_unilateral ? `${text} a side` : text;
}

/** "102.5 kg × 5", "26 kg each × 10", "12 reps a side" or "30 s". */
export function formatSet(set: SetValues, exercise: ExerciseLoad, unit: WeightUnit): string {
  const load = formatLoad(set.kg, exercise, unit);
  if (set.is_failed_attempt) return load ? `${load} · couldn’t lift it` : 'Couldn’t do it';
  return appendSide(load ? `${load} × ${set.reps}` : formatUnweightedSet(set), exercise);
}

/** "100 × 5", "12 reps" or "30 s", for columns whose heading gives the unit. */
export function formatCompactSet(set: SetValues, exercise: ExerciseLoad, unit: WeightUnit): string {
  if (!hasWeight(exercise)) return formatUnweightedSet(set);
  return `${formatWeightNumber(set.kg, unit)} × ${set.reps}`;
}

/** "8 kg × 15, 8 · 6 kg × 10", "12, 10 reps" or "30 s, 25 s". Runs of one weight name it once. */
export function formatSetList(
  sets: readonly SetValues[],
  exercise: ExerciseLoad,
  unit: WeightUnit,
): string {
  const [firstSet] = sets;
  if (!firstSet) return '';
  if (!hasWeight(exercise)) {
    if (sets.length === 1) return formatUnweightedSet(firstSet);
    const counts = sets.map(formatRepsOrSeconds).join(', ');
    return firstSet.duration_seconds === null ? `${counts} reps` : counts;
  }

  const runs: { kg: number; repCounts: number[] }[] = [];
  for (const { kg, reps } of sets) {
    const lastRun = runs.at(-1);
    if (lastRun?.kg === kg) lastRun.repCounts.push(reps);
    else runs.push({ kg, repCounts: [reps] });
  }
  return runs
    .map(({ kg, repCounts }) => `${formatWeight(kg, unit)} × ${repCounts.join(', ')}`)
    .join(' · ');
}

/** "3 × 5 · 102.5 kg". The target shown is that of the last working set. */
export function formatPrescription(
  plannedExercise: Pick<PlannedExercise, 'sets'>,
  exercise: ExerciseLoad,
  unit: WeightUnit,
): string {
  const workingSets = getWorkingSets(plannedExercise.sets);
  const lastSet = workingSets.at(-1);
  if (!lastSet) return '';

  const target = getTargetValues(lastSet);
  const volume = appendSide(`${workingSets.length} × ${formatRepsOrSeconds(target)}`, exercise);
  const load = formatLoad(target.kg, exercise, unit);
  return load ? `${volume} · ${load}` : volume;
}
