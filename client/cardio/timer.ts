import { z } from 'zod';

import { zCardioSessionData, zCardioType } from '@/api/generated/zod.gen';

export const cardioTimerSchema = z.object({
  /** The id of the session to be logged, so that finishing twice logs one session. */
  id: z.uuid(),
  type: zCardioType,
  startedAtMs: z.number(),
  /** The total of the pauses that have ended. */
  pausedDurationMs: z.number(),
  pausedAtMs: z.number().nullable(),
});

export type CardioTimer = z.infer<typeof cardioTimerSchema>;

export const cardioMinutesSchema = zCardioSessionData.shape.minutes;

export function getElapsedSeconds(timer: CardioTimer, now: Date): number {
  const endMs = timer.pausedAtMs ?? now.getTime();
  return Math.max(0, Math.floor((endMs - timer.startedAtMs - timer.pausedDurationMs) / 1000));
}

/** To the nearest minute, and at least 1. */
export function getElapsedMinutes(timer: CardioTimer, now: Date): number {
  return Math.max(1, Math.round(getElapsedSeconds(timer, now) / 60));
}

export function pauseTimer(timer: CardioTimer, now: Date): CardioTimer {
  return { ...timer, pausedAtMs: timer.pausedAtMs ?? now.getTime() };
}

export function resumeTimer(timer: CardioTimer, now: Date): CardioTimer {
  if (timer.pausedAtMs === null) return timer;
  const pauseMs = Math.max(0, now.getTime() - timer.pausedAtMs);
  return { ...timer, pausedDurationMs: timer.pausedDurationMs + pauseMs, pausedAtMs: null };
}
