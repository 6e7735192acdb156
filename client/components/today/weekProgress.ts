import type { ExerciseResponse, SessionResponse } from '@/api/generated';
import { calculateSessionTotals, type SessionTotals } from '@/utils/sessionTotals';
import { countPlannedWorkingSets, getWorkingSets } from '@/utils/totals';

export interface WeekProgress extends SessionTotals {
  doneSessionCount: number;
  expectedSessionCount: number;
  expectedSetCount: number;
}

/** Added sets raise the goal, and finishing early leaves it as it was. */
function countExpectedSets(session: SessionResponse): number {
  const loggedCount = getWorkingSets(session.logged_sets).length;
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
