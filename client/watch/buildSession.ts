import type { WeightUnit } from '@/api/generated';
import { getCountUnitLabel, getWeightUnitLabel } from '@/components/sets/setLabels';
import type { RestSecondsByExercise } from '@/session/RestPreferences';
import { getLoggedSets } from '@/session/sessionSets';
import { findExercise, formatSetPosition, listFollowingSets } from '@/session/setPosition';
import type { ActiveSession, SessionExercise, SessionSet } from '@/session/types';
import { formatCount } from '@/utils/formatCount';
import { getDefaultLoadScale } from '@/utils/loadScale';
import { formatPrescription, getTargetValues, hasWeight } from '@/utils/prescription';
import {
  getMaxUsualKg,
  MAX_DURATION_SECONDS,
  MAX_KG,
  MAX_REPS,
  parseSetInput,
} from '@/utils/setInput';
import { convertFromKg, getDisplayWeight } from '@/utils/weight';

import type { Dial, SetReference, WatchSession, WatchSet } from './protocol';

const HOLD_STEP_SECONDS = 5;

export interface SessionContext {
  unit: WeightUnit;
  restSeconds: RestSecondsByExercise;
}

function buildWeightDial(kg: number, exercise: SessionExercise, unit: WeightUnit): Dial {
  const scale = exercise.planned ?? getDefaultLoadScale(unit);
  return {
    value: getDisplayWeight(kg, unit),
    min: getDisplayWeight(scale.min_kg, unit),
    max: Math.floor(convertFromKg(MAX_KG, unit)),
    step: getDisplayWeight(scale.step_kg, unit),
    label: getWeightUnitLabel(exercise.details, unit),
  };
}

function buildSet(
  set: SessionSet,
  exercise: SessionExercise,
  { unit, restSeconds }: SessionContext,
): WatchSet {
  const { details, planned } = exercise;
  const { key, exerciseId, plannedSetId, kind, order, target } = set;
  // The phone's fields can be empty or out of range while the user types.
  const values = parseSetInput(set.input, details) ?? getTargetValues(target);
  const isHold = details.load_type === 'hold';
  const isWarmup = kind === 'warmup';
  const { kg } = values;
  const reference: SetReference = {
    exerciseId,
    plannedSetId,
    kind,
    order,
    target,
    isHold,
    unit,
    kg,
  };
  const position = formatSetPosition(set, exercise);
  const maxUsualKg = getMaxUsualKg(exercise.bestKg, target.target_kg);
  const countRange = isHold
    ? { min: HOLD_STEP_SECONDS, max: MAX_DURATION_SECONDS, step: HOLD_STEP_SECONDS }
    : { min: 1, max: MAX_REPS, step: 1 };
  const plannedRestSeconds = isWarmup
    ? planned?.warmup_rest_seconds
    : (restSeconds[exerciseId] ?? planned?.rest_seconds);

  return {
    key,
    reference: JSON.stringify(reference),
    exerciseName: details.name,
    position: position.charAt(0).toUpperCase() + position.slice(1),
    weight: hasWeight(details) ? buildWeightDial(kg, exercise, unit) : null,
    count: {
      value: values.duration_seconds ?? values.reps,
      ...countRange,
      label: getCountUnitLabel(details),
    },
    weightGroup: isWarmup ? null : exerciseId,
    isCalibration: !isWarmup && exercise.needsCalibration,
    confirmAboveWeight: maxUsualKg === null ? null : getDisplayWeight(maxUsualKg, unit),
    restSeconds: plannedRestSeconds ?? 0,
  };
}

/** Works out every pending set in advance, so that the watch needs no training rules. */
export function buildSession(
  session: ActiveSession,
  estimatedMinutes: number,
  context: SessionContext,
): WatchSession {
  const { currentSet, rest } = session;
  const pendingSets = currentSet ? [currentSet, ...listFollowingSets(session, currentSet)] : [];
  const exercises = session.exercises.flatMap(({ details, planned, isPaused }) => {
    if (!planned || isPaused) return [];
    const detail = formatPrescription(planned, details, context.unit);
    return [{ name: details.name, detail }];
  });

  return {
    id: session.id,
    name: session.name,
    detail: `${formatCount(exercises.length, 'exercise')} · ${estimatedMinutes} min`,
    exercises,
    startedAtMs: Date.parse(session.startedAt),
    loggedSetCount: getLoggedSets(session.exercises.flatMap(({ sets }) => sets)).length,
    sets: pendingSets.map((set) => buildSet(set, findExercise(session, set), context)),
    rest: rest && { deadlineMs: rest.deadlineMs, durationMs: rest.durationMs },
  };
}
