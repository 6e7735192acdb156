import type { LoggedSetResponse, PlannedExercise, SetKind } from '@/api/generated';
import { getSetInput, type SetResult } from '@/utils/setInput';
import { getWarmupSets, getWorkingSets } from '@/utils/totals';

import { getPrefilledValues } from './prefill';
import type { SessionState } from './state';
import type { SessionSet, SetTarget } from './types';

type SetSlot = Pick<SessionSet, 'key' | 'plannedSetId' | 'kind' | 'order' | 'target' | 'loggedSet'>;

export interface ExerciseContext {
  state: SessionState;
  exerciseId: string;
  planned: PlannedExercise | null;
  /** The exercise's sets, oldest first. */
  loggedSets: LoggedSetResponse[];
}

export function getSetKey(sessionId: string, exerciseId: string, kind: SetKind, order: number) {
  return `${sessionId}/${exerciseId}/${kind}/${order}`;
}

function getTarget({ target_kg, target_reps, target_duration_seconds }: SetTarget): SetTarget {
  return { target_kg, target_reps, target_duration_seconds };
}

/** Whether the server has set the targets from the exercise's first ever working set. */
export function isRecalibrated({ state, exerciseId, planned }: ExerciseContext): boolean {
  return planned?.reason.rule === 'calibration' && state.results[exerciseId] === undefined;
}

/**
 * The planned and added sets, each with its log, and then any log that matches neither. A paused
 * exercise has only its logs.
 */
function listSlots({ state, exerciseId, planned, loggedSets }: ExerciseContext): SetSlot[] {
  const slots = new Map<string, SetSlot>();
  function addSlot(kind: SetKind, order: number, target: SetTarget, plannedSetId: string | null) {
    const key = getSetKey(state.sessionId, exerciseId, kind, order);
    if (slots.has(key)) return;
    slots.set(key, { key, plannedSetId, kind, order, target: getTarget(target), loggedSet: null });
  }

  const plannedSets = planned && !planned.paused_region ? planned.sets : [];
  plannedSets.forEach((set) => addSlot(set.kind, set.order, set, set.id));
  const lastPlannedSet = plannedSets.at(-1);
  for (const addedSet of state.addedSets) {
    if (lastPlannedSet && addedSet.exerciseId === exerciseId) {
      addSlot('working', addedSet.order, lastPlannedSet, null);
    }
  }
  for (const loggedSet of loggedSets) {
    const { kind, order, planned_set_id: plannedSetId } = loggedSet;
    const slotKey = getSetKey(state.sessionId, exerciseId, kind, order);
    const slot = slots.get(slotKey);
    // Two devices can each add a set with the same order.
    const key = slot?.loggedSet ? loggedSet.id : slotKey;
    slots.set(key, { key, plannedSetId, kind, order, target: getTarget(loggedSet), loggedSet });
  }

  const sortedSlots = [...slots.values()].sort((a, b) => a.order - b.order);
  return [...getWarmupSets(sortedSlots), ...getWorkingSets(sortedSlots)];
}

function getInput(slot: SetSlot, context: ExerciseContext): SessionSet['input'] {
  if (slot.loggedSet) return getSetInput(slot.loggedSet);
  return {
    ...getPrefilledValues(slot, context.loggedSets, isRecalibrated(context)),
    rir: null,
    is_failed_attempt: false,
    ...context.state.drafts[slot.key],
  };
}

function getStatus(slot: SetSlot, { state, loggedSets }: ExerciseContext): SessionSet['status'] {
  if (slot.loggedSet) return 'logged';
  if (slot.key === state.selectedSetKey) return 'pending';
  const isPassedWarmup = slot.kind === 'warmup' && getWorkingSets(loggedSets).length > 0;
  return isPassedWarmup || state.skippedSetKeys.includes(slot.key) ? 'skipped' : 'pending';
}

/** An exercise's sets in display order, warm-ups first. */
export function buildSessionSets(context: ExerciseContext): SessionSet[] {
  const previousSets = context.state.results[context.exerciseId]?.last_sets ?? [];
  return listSlots(context).map((slot) => ({
    ...slot,
    exerciseId: context.exerciseId,
    status: getStatus(slot, context),
    input: getInput(slot, context),
    previousSet: slot.kind === 'working' ? (previousSets[slot.order] ?? null) : null,
  }));
}

export function getPendingSets(sets: readonly SessionSet[]): SessionSet[] {
  return sets.filter((set) => set.status === 'pending');
}

export function getLoggedSets(sets: readonly SessionSet[]): LoggedSetResponse[] {
  return sets.flatMap((set) => set.loggedSet ?? []);
}

export function buildLoggedSet(
  set: SessionSet,
  result: SetResult,
  { id, sessionId, loggedAt }: { id: string; sessionId: string; loggedAt: Date },
): LoggedSetResponse {
  return {
    id,
    revision: 0,
    session_id: sessionId,
    planned_set_id: set.plannedSetId,
    exercise_id: set.exerciseId,
    kind: set.kind,
    order: set.order,
    ...result,
    ...set.target,
    logged_at: loggedAt.toISOString(),
    source: 'phone',
    heart_rate_bpm: null,
  };
}
