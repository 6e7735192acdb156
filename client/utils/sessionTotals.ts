import type { ExerciseResponse, SessionResponse, WeightUnit } from '@/api/generated';

import { formatMinutes, getDurationMinutes } from './dates';
import { formatCount } from './formatCount';
import { calculateTotalKg, getWorkingSets } from './totals';
import { formatTotalWeight } from './weight';

export type SessionLog = Pick<SessionResponse, 'started_at' | 'finished_at' | 'logged_sets'>;

export interface SessionTotals {
  /** Finished sessions only. */
  minutes: number;
  workingSetCount: number;
  totalKg: number;
}

function getSessionMinutes({ started_at, finished_at, logged_sets }: SessionLog): number {
  // An imported workout of unknown length finishes when it starts.
  if (logged_sets[0]?.source === 'import' && started_at === finished_at) return 0;
  return started_at && finished_at ? getDurationMinutes(started_at, finished_at) : 0;
}

export function calculateSessionTotals(
  sessions: readonly SessionLog[],
  catalogue: ReadonlyMap<string, ExerciseResponse>,
): SessionTotals {
  const sets = sessions.flatMap((session) => session.logged_sets);
  return {
    minutes: sessions.reduce((minutes, session) => minutes + getSessionMinutes(session), 0),
    workingSetCount: getWorkingSets(sets).length,
    totalKg: calculateTotalKg(sets, catalogue),
  };
}

/** "13 sets · 44 min · 5,240 kg". A time or weight of 0 is omitted. */
export function formatSessionTotals(totals: SessionTotals, unit: WeightUnit): string {
  const parts = [formatCount(totals.workingSetCount, 'set')];
  if (totals.minutes > 0) parts.push(formatMinutes(totals.minutes));
  if (totals.totalKg > 0) parts.push(formatTotalWeight(totals.totalKg, unit));
  return parts.join(' · ');
}
