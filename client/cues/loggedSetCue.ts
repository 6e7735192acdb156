import type { CoachPersona, ExerciseResponse, WeightUnit } from '@/api/generated';
import { isImprovement } from '@/session/records';
import { findExercise, formatSetPosition } from '@/session/setPosition';
import type { ActiveSession, SessionSet } from '@/session/types';
import { formatCount } from '@/utils/formatCount';
import { hasWeight } from '@/utils/prescription';
import { parseSetInput, type SetResult } from '@/utils/setInput';
import { getDisplayWeight } from '@/utils/weight';

import { getPhrase } from './phrases';

const UNIT_NAMES: Record<WeightUnit, string> = { kg: 'kilo', lb: 'pound' };

const CALIBRATION_AMOUNT = 'as many good reps as feel comfortable';

/** "5 reps" or "30 seconds a side" */
function describeAmount(set: SetResult, exercise: ExerciseResponse): string {
  const count =
    set.duration_seconds === null
      ? formatCount(set.reps, 'rep')
      : formatCount(set.duration_seconds, 'second');
  return exercise.is_unilateral ? `${count} a side` : count;
}

/** "102.5 kilos for 5 reps". Speech engines misread "kg" and "×". */
function describeValues(
  kg: number,
  amount: string,
  exercise: ExerciseResponse,
  unit: WeightUnit,
): string {
  if (!hasWeight(exercise)) return amount;

  const weight = formatCount(getDisplayWeight(kg, unit), UNIT_NAMES[unit]);
  if (exercise.load_type === 'assisted') return `${amount} with ${weight} of assistance`;
  return `${exercise.implement_count > 1 ? `${weight} each` : weight} for ${amount}`;
}

function describeSet(session: ActiveSession, set: SessionSet, unit: WeightUnit): string {
  const exercise = findExercise(session, set);
  const name = `${exercise.details.name}, ${formatSetPosition(set, exercise)}.`;
  const result = parseSetInput(set.input, exercise.details);
  if (!result) return name;
  const isCalibration = set.kind === 'working' && exercise.needsCalibration;
  const amount = isCalibration ? CALIBRATION_AMOUNT : describeAmount(result, exercise.details);
  return `${name} ${describeValues(result.kg, amount, exercise.details, unit)}.`;
}

/** An exercise's first session has nothing to beat, so its sets are not announced as records. */
function isLastSetRecord({ exercises, lastLoggedSet }: ActiveSession): boolean {
  return exercises.some(
    ({ record }) => isImprovement(record) && record?.set.id === lastLoggedSet?.id,
  );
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
