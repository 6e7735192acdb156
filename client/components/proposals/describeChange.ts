import type {
  ExerciseChange,
  ExerciseResponse,
  PlannedExercise,
  WeightUnit,
} from '@/api/generated';
import { formatCount } from '@/utils/formatCount';
import { formatLoad, formatPrescription, formatSet, getTargetValues } from '@/utils/prescription';
import { getWarmupSets, getWorkingSets } from '@/utils/totals';

export interface DisplayContext {
  catalogue: ReadonlyMap<string, ExerciseResponse>;
  /** The two differ only when the proposal changes the weight unit. */
  units: { before: WeightUnit; after: WeightUnit };
}

export interface ChangeDescription {
  type: 'replaced' | 'added' | 'removed' | 'reduced' | 'increased' | 'adjusted';
  title: string;
  detail: string;
}

export interface ComparisonRow {
  label: string;
  before: string | null;
  after: string | null;
}

/** Formats an exercise that is newer than the cached catalogue. */
const FALLBACK_EXERCISE = {
  name: 'Another exercise',
  load_type: 'machine',
  implement_count: 1,
  is_unilateral: false,
} as const;

function describeExercise(
  planned: PlannedExercise,
  catalogue: DisplayContext['catalogue'],
  unit: WeightUnit,
) {
  const exercise = catalogue.get(planned.exercise_id) ?? FALLBACK_EXERCISE;
  const workingSets = getWorkingSets(planned.sets);
  return {
    name: exercise.name,
    prescription: formatPrescription(planned, exercise, unit),
    load: formatLoad(workingSets.at(-1)?.target_kg ?? 0, exercise, unit),
    workingSets: workingSets.map((set) => formatSet(getTargetValues(set), exercise, unit)),
    warmups: getWarmupSets(planned.sets).map((set) =>
      formatSet(getTargetValues(set), exercise, unit),
    ),
  };
}

type ExerciseDescription = ReturnType<typeof describeExercise>;

function describeBothSides(change: ExerciseChange, { catalogue, units }: DisplayContext) {
  return {
    before: change.before && describeExercise(change.before, catalogue, units.before),
    after: change.after && describeExercise(change.after, catalogue, units.after),
  };
}

function describeModification(
  before: ExerciseDescription,
  after: ExerciseDescription,
): ChangeDescription {
  const title = after.name;
  const countBefore = before.workingSets.length;
  const countAfter = after.workingSets.length;
  const prescriptionChange = `${before.prescription} → ${after.prescription}`;

  if (countBefore !== countAfter) {
    const isSameTarget = before.workingSets.at(-1) === after.workingSets.at(-1);
    const countChange = `${formatCount(countBefore, 'set')} → ${formatCount(countAfter, 'set')}`;
    return {
      type: countAfter < countBefore ? 'reduced' : 'increased',
      title,
      detail: isSameTarget
        ? [countChange, after.load].filter(Boolean).join(' · ')
        : prescriptionChange,
    };
  }
  if (before.prescription === after.prescription) {
    return { type: 'adjusted', title, detail: `${after.prescription} · different warm-ups` };
  }
  return { type: 'adjusted', title, detail: prescriptionChange };
}

export function describeChange(change: ExerciseChange, context: DisplayContext): ChangeDescription {
  const { before, after } = describeBothSides(change, context);

  if (before && after) {
    if (change.kind === 'modified') return describeModification(before, after);
    return {
      type: 'replaced',
      title: `${before.name} → ${after.name}`,
      detail: after.prescription,
    };
  }
  if (after) return { type: 'added', title: after.name, detail: `Added · ${after.prescription}` };
  if (before) {
    return { type: 'removed', title: before.name, detail: `Removed · was ${before.prescription}` };
  }
  throw new Error(`A "${change.kind}" change must have "before" or "after".`);
}

/** The exercise that the change leaves in the plan, or else the one that it removes. */
export function getChangedExercise(
  change: ExerciseChange,
  { catalogue }: DisplayContext,
): ExerciseResponse | undefined {
  const planned = change.after ?? change.before;
  return planned ? catalogue.get(planned.exercise_id) : undefined;
}

function pairSets(label: string, before: string[] = [], after: string[] = []): ComparisonRow[] {
  return Array.from({ length: Math.max(before.length, after.length) }, (_, index) => ({
    label: `${label} ${index + 1}`,
    before: before[index] ?? null,
    after: after[index] ?? null,
  }));
}

/** One row per set, warm-ups first. A side that lacks the set is null. */
export function compareSets(change: ExerciseChange, context: DisplayContext): ComparisonRow[] {
  const { before, after } = describeBothSides(change, context);
  return [
    ...pairSets('Warm-up', before?.warmups, after?.warmups),
    ...pairSets('Set', before?.workingSets, after?.workingSets),
  ];
}
