import type { SessionResponse } from '@/api/generated';

export type TodayState =
  | { kind: 'in_progress'; session: SessionResponse }
  | { kind: 'training'; session: SessionResponse }
  | { kind: 'done'; finishedSessions: SessionResponse[]; nextSession: SessionResponse | undefined }
  | { kind: 'rest'; nextSession: SessionResponse }
  | { kind: 'no_sessions'; nextSession?: undefined };

/** Selects what Today shows. `sessions` must come from `scheduleSessions`. */
export function getTodayState(sessions: readonly SessionResponse[], today: string): TodayState {
  const activeSession = sessions.find((session) => session.status === 'in_progress');
  if (activeSession) return { kind: 'in_progress', session: activeSession };

  const nextSession = sessions.find((session) => session.status === 'planned');
  const finishedSessions = sessions.filter(
    (session) => session.status === 'done' && session.date === today,
  );
  if (finishedSessions.length > 0) return { kind: 'done', finishedSessions, nextSession };
  if (!nextSession) return { kind: 'no_sessions' };
  if (nextSession.date === today) return { kind: 'training', session: nextSession };
  return { kind: 'rest', nextSession };
}
