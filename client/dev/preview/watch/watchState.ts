// The logic of the panel's watch. WatchState.kt and WatchState.swift implement the same.
import { z } from 'zod';

import { zCardioType } from '@/api/generated/zod.gen';
import { parseJson } from '@/utils/parseJson';
import {
  eventSchema,
  snapshotSchema,
  type Dial,
  type WatchRest,
  type WatchSession,
} from '@/watch/protocol';

// A weight that was rounded for display still counts as the step that it stands for.
const STEP_TOLERANCE = 0.05;

/** What a watch keeps on disk. */
export const watchStateSchema = z.object({
  snapshot: snapshotSchema.nullable().default(null),
  /** Whether the phone's latest snapshot was in a format that this version cannot read. */
  needsUpdate: z.boolean().default(false),
  /** The events that the phone has not acknowledged, oldest first, of any account. */
  events: z.array(eventSchema).default([]),
  rejectedCount: z.int().default(0),
  cardio: z
    .object({ id: z.string(), accountId: z.string(), type: zCardioType, startedAtMs: z.int() })
    .nullable()
    .default(null),
  /** The walk or run whose summary is on screen. */
  cardioSummary: z
    .object({
      type: zCardioType,
      durationMs: z.int(),
      averageHeartRateBpm: z.int().optional(),
      kcal: z.int().optional(),
    })
    .nullable()
    .default(null),
});

export type WatchState = z.infer<typeof watchStateSchema>;

/** The snapshot's session with the unacknowledged events applied. */
export type Workout = WatchSession & { isFinished: boolean };

export function receiveSnapshot(state: WatchState, json: string): WatchState {
  const snapshot = snapshotSchema.safeParse(parseJson(json)).data;
  if (!snapshot) return { ...state, needsUpdate: true };
  const unstoredEvents = state.events
    .filter(({ accountId }) => accountId !== snapshot.deletedAccountId)
    .filter(({ id }) => !snapshot.storedEventIds.includes(id));
  const events = unstoredEvents.filter(({ id }) => !snapshot.rejectedEventIds.includes(id));
  const rejectedCount = state.rejectedCount + unstoredEvents.length - events.length;
  return { ...state, snapshot, needsUpdate: false, events, rejectedCount };
}

export function listAccountEvents({ events, snapshot }: WatchState): WatchState['events'] {
  return events.filter(({ accountId }) => accountId === snapshot?.accountId);
}

function applyEvent(workout: Workout, event: WatchState['events'][number]): Workout {
  if (!('sessionId' in event) || event.sessionId !== workout.id) return workout;
  switch (event.type) {
    case 'startSession':
      return { ...workout, startedAtMs: workout.startedAtMs ?? event.startedAtMs };
    case 'finishSession':
      return { ...workout, isFinished: true };
    case 'discardSession':
      return { ...workout, startedAtMs: null };
    case 'changeRest':
      return { ...workout, rest: event.rest };
    case 'skipSet':
      return { ...workout, sets: workout.sets.filter(({ key }) => key !== event.setKey) };
    case 'logSet': {
      const loggedSet = workout.sets.find(({ key }) => key === event.setKey);
      if (!loggedSet) return workout;
      const durationMs = loggedSet.restSeconds * 1000;
      const sets = workout.sets
        .filter((set) => set !== loggedSet)
        .map((set) =>
          set.weight && set.weightGroup && set.weightGroup === loggedSet.weightGroup
            ? {
                ...set,
                weight: { ...set.weight, value: event.weight ?? set.weight.value },
                isCalibration: false,
              }
            : set,
        );
      const rest = { deadlineMs: event.timeMs + durationMs, durationMs };
      return { ...workout, sets, rest, loggedSetCount: workout.loggedSetCount + 1 };
    }
  }
}

export function getWorkout(state: WatchState): Workout | null {
  const session = state.snapshot?.today?.session;
  if (!session) return null;
  return listAccountEvents(state).reduce(applyEvent, { ...session, isFinished: false });
}

export function getRunningWorkout(state: WatchState): (Workout & { startedAtMs: number }) | null {
  const workout = getWorkout(state);
  if (!workout?.startedAtMs || workout.isFinished) return null;
  return { ...workout, startedAtMs: workout.startedAtMs };
}

export function getActiveRest({ rest, sets }: Workout, nowMs: number): WatchRest | null {
  return rest && rest.deadlineMs > nowMs && sets.length > 0 ? rest : null;
}

export function stepDial(dial: Dial, direction: 1 | -1): Dial {
  const position = (dial.value - dial.min) / dial.step;
  const stepCount =
    direction === 1
      ? Math.floor(position + STEP_TOLERANCE) + 1
      : Math.ceil(position - STEP_TOLERANCE) - 1;
  const value = Math.round((dial.min + Math.max(0, stepCount) * dial.step) * 100) / 100;
  return value > dial.max ? dial : { ...dial, value };
}
