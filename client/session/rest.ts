import { z } from 'zod';

import type { LoggedSetResponse, PlannedExercise } from '@/api/generated';

export const restSchema = z.object({
  /** The set that started the rest. */
  loggedSetId: z.string(),
  deadlineMs: z.number(),
  durationMs: z.number(),
});

export type Rest = z.infer<typeof restSchema>;

// Another device's clock can be a little ahead of this one.
const CLOCK_TOLERANCE_MS = 60_000;

export function createRest(
  loggedSet: LoggedSetResponse,
  exercise: PlannedExercise,
  workingRestSeconds = exercise.rest_seconds,
): Rest {
  const isWarmup = loggedSet.kind === 'warmup';
  const durationMs = (isWarmup ? exercise.warmup_rest_seconds : workingRestSeconds) * 1000;
  const deadlineMs = Date.parse(loggedSet.logged_at) + durationMs;
  return { loggedSetId: loggedSet.id, deadlineMs, durationMs };
}

export function getRemainingSeconds(rest: Rest, now: Date): number {
  return Math.max(0, Math.ceil((rest.deadlineMs - now.getTime()) / 1000));
}

/** Whether `rest` starts in the future, as it does once the clock has been set back. */
export function isRestInFuture(rest: Rest, now: Date): boolean {
  return rest.deadlineMs - rest.durationMs > now.getTime() + CLOCK_TOLERANCE_MS;
}

/** From 1 at the start of the rest to 0 at its deadline. */
export function getRemainingFraction(rest: Rest, now: Date): number {
  return Math.min(1, Math.max(0, (rest.deadlineMs - now.getTime()) / rest.durationMs));
}

/** Moves the deadline. Returns null if the rest has ended, or ends as a result. */
export function adjustRest(rest: Rest, deltaSeconds: number, now: Date): Rest | null {
  const adjustedRest = {
    ...rest,
    deadlineMs: rest.deadlineMs + deltaSeconds * 1000,
    durationMs: rest.durationMs + deltaSeconds * 1000,
  };
  const hasEnded = [rest, adjustedRest].some((each) => getRemainingSeconds(each, now) === 0);
  return hasEnded ? null : adjustedRest;
}
