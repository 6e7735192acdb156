import type { LockScreenAction } from '@/adapters/lockScreen';
import { adjustRest, getRemainingSeconds, type Rest } from '@/session/rest';
import type { SessionStore } from '@/session/SessionStore';
import type { ActiveSession } from '@/session/types';
import { parseJson } from '@/utils/parseJson';

import { commandSchema, REST_EXTENSION_SECONDS, type LockScreenCommand } from './buttons';

/** The second tap of a double tap can land on the button that was redrawn for the next set. */
const MIN_LOG_INTERVAL_MS = 1500;

interface ActionContext {
  accountId: string;
  sessionStore: SessionStore;
  now: Date;
}

function isCurrent(command: LockScreenCommand, accountId: string, session: ActiveSession): boolean {
  return (
    command.accountId === accountId &&
    command.sessionId === session.id &&
    command.sessionStartMs === Date.parse(session.startedAt) &&
    command.setKey === session.currentSet?.key
  );
}

function isDoubleTap({ lastLoggedSet }: ActiveSession, pressedAt: Date): boolean {
  if (!lastLoggedSet) return false;
  return Math.abs(pressedAt.getTime() - Date.parse(lastLoggedSet.logged_at)) < MIN_LOG_INTERVAL_MS;
}

/** Moves the deadline that the button showed. After that deadline, it starts a new short rest. */
function extendRest(rest: Rest, pressedAt: Date): Rest {
  const durationMs = REST_EXTENSION_SECONDS * 1000;
  const newRest = { ...rest, deadlineMs: pressedAt.getTime() + durationMs, durationMs };
  return adjustRest(rest, REST_EXTENSION_SECONDS, pressedAt) ?? newRest;
}

/**
 * Applies a press as of its own time, and ignores one that is malformed or out of date. The result
 * depends on the action alone, so applying it twice equals applying it once.
 */
export async function applyAction(
  action: LockScreenAction,
  { accountId, sessionStore, now }: ActionContext,
): Promise<void> {
  const command = commandSchema.safeParse(parseJson(action.payload)).data;
  const { session } = sessionStore.getState();
  if (!command || !session || !isCurrent(command, accountId, session)) return;
  const pressedAt = new Date(action.timeMs);

  if (command.type === 'logSet') {
    if (isDoubleTap(session, pressedAt)) return;
    await sessionStore.logSet(command.setKey, { loggedAt: pressedAt, input: command.input });
    return;
  }

  const { loggedSetId } = command.rest;
  if (loggedSetId !== session.lastLoggedSet?.id) return;
  if (command.type === 'skipRest') {
    sessionStore.dispatch({ type: 'skipRest', loggedSetId });
    return;
  }
  const rest = extendRest(command.rest, pressedAt);
  if (getRemainingSeconds(rest, now) > 0) sessionStore.dispatch({ type: 'replaceRest', rest });
}
