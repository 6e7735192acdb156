import type { CoachPersona, ExerciseResponse, WeightUnit } from '@/api/generated';
import { getLoggedSets } from '@/session/sessionSets';
import { findExercise, formatSetPosition } from '@/session/setPosition';
import { findRecord } from '@/session/summary';
import type { ActiveSession, SessionSet } from '@/session/types';
import { formatCount } from '@/utils/formatCount';
import { hasWeight } from '@/utils/prescription';
import { parseSetInput, type SetResult } from '@/utils/setInput';
import { getDisplayWeight } from '@/utils/weight';

import { getPhrase } from './phrases';

const UNIT_NAMES: Record<WeightUnit, string> = { kg: 'kilo', lb: 'pound' };

/** "102.5 kilos for 5 reps". Speech engines misread "kg" and "×". */
function describeValues(set: SetResult, exercise: ExerciseResponse, unit: WeightUnit): string {
  const count =
    set.duration_seconds === null
      ? formatCount(set.reps, 'rep')
      : formatCount(set.duration_seconds, 'second');
  const amount = exercise.is_unilateral ? `${count} a side` : count;
  if (!hasWeight(exercise)) return amount;

  const weight = formatCount(getDisplayWeight(set.kg, unit), UNIT_NAMES[unit]);
  if (exercise.load_type === 'assisted') return `${amount} with ${weight} of assistance`;
  return `${exercise.implement_count > 1 ? `${weight} each` : weight} for ${amount}`;
}

function describeSet(session: ActiveSession, set: SessionSet, unit: WeightUnit): string {
  const exercise = findExercise(session, set);
  const name = `${exercise.details.name}, ${formatSetPosition(set, exercise)}.`;
  const result = parseSetInput(set.input, exercise.details);
  return result ? `${name} ${describeValues(result, exercise.details, unit)}.` : name;
}

/** An exercise's first session has nothing to beat, so its sets are not announced as records. */
function isLastSetRecord({ exercises, lastLoggedSet }: ActiveSession): boolean {
  const exercise = exercises.find(({ id }) => id === lastLoggedSet?.exercise_id);
  const previousE1rmKg = exercise?.results?.best_e1rm_kg;
  if (!exercise || !previousE1rmKg) return false;
  const record = findRecord(exercise.details, getLoggedSets(exercise.sets), previousE1rmKg);
  return record?.set.id === lastLoggedSet?.id;
}

/** What the coach says after a set is logged: a record if it is one, then what comes next. */
export function buildLoggedSetCue(
  session: ActiveSession,
  persona: CoachPersona,
  unit: WeightUnit,
): string {
  const { currentSet, loggedSetCount } = session;
  const nextText = currentSet
    ? `${getPhrase(persona, 'nextSet', loggedSetCount)} ${describeSet(session, currentSet, unit)}`
    : getPhrase(persona, 'lastSet', loggedSetCount);
  if (!isLastSetRecord(session)) return nextText;
  return `${getPhrase(persona, 'record', loggedSetCount)} ${nextText}`;
}

/** Corrects the announcement of the current set, after the server has changed its target. */
export function buildNewTargetCue(
  session: ActiveSession,
  set: SessionSet,
  unit: WeightUnit,
): string {
  return `New target: ${describeSet(session, set, unit)}`;
}
