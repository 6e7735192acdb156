import type { ExerciseResponse, SessionResponse } from '@/api/generated';
import { calculateSessionTotals, type SessionTotals } from '@/utils/sessionTotals';
import { countPlannedWorkingSets, getWorkingSets } from '@/utils/totals';

export interface WeekProgress extends SessionTotals {
  doneSessionCount: number;
  expectedSessionCount: number;
  expectedSetCount: number;
}

/** A finished session counts as performed, so skipped sets never show as a shortfall. */
function countExpectedSets(session: SessionResponse): number {
  const loggedCount = getWorkingSets(session.logged_sets).length;
  if (session.status === 'done') return loggedCount;
  return Math.max(loggedCount, countPlannedWorkingSets(session.exercises));
}

export function calculateWeekProgress(
  weekSessions: readonly SessionResponse[],
  catalogue: ReadonlyMap<string, ExerciseResponse>,
): WeekProgress {
  return {
    ...calculateSessionTotals(weekSessions, catalogue),
    doneSessionCount: weekSessions.filter((session) => session.status === 'done').length,
    expectedSessionCount: weekSessions.length,
    expectedSetCount: weekSessions.reduce(
      (count, session) => count + countExpectedSets(session),
      0,
    ),
  };
}
