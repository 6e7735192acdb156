import { z } from 'zod';

import type { WeightUnit } from '@/api/generated';
import { getRemainingSeconds, restSchema } from '@/session/rest';
import {
  findExercise,
  findFollowingSet,
  formatSetNumber,
  formatSetPosition,
} from '@/session/setPosition';
import { INACTIVITY_TIMEOUT_MS } from '@/session/state';
import type { ActiveSession, SessionSet } from '@/session/types';
import { formatCount } from '@/utils/formatCount';
import { formatSet } from '@/utils/prescription';
import { isUnusualWeight, parseSetInput } from '@/utils/setInput';

import { buttonSchema, createButton, type LockScreenButton, type Scope } from './buttons';

/** Android shows no more on a notification. */
const MAX_BUTTON_COUNT = 3;

export const contentSchema = z.object({
  /** "Next · set 2 of 3" */
  heading: z.string(),
  /** "Back squat" */
  title: z.string(),
  /** "102.5 kg × 5" */
  detail: z.string(),
  /** "Then set 3" or "Then Bench press" */
  followingSet: z.string().nullable(),
  rest: restSchema.nullable(),
  /** The fraction of the working sets that are logged. */
  progress: z.number(),
  /** When the session counts as abandoned. */
  expiresAtMs: z.number(),
  /** "Log set" is first, so that it keeps its position when a rest starts or ends. */
  buttons: z.array(buttonSchema),
  /** "Back squat, set 2 of 3 · 102.5 kg × 5". Null when no set is pending. */
  setSummary: z.string().nullable(),
});

export type LockScreenContent = z.infer<typeof contentSchema>;

interface ContentContext {
  accountId: string;
  unit: WeightUnit;
  now: Date;
}

function describeFollowingSet(session: ActiveSession, set: SessionSet): string {
  const followingSet = findFollowingSet(session, set);
  if (!followingSet) return 'Last set';
  if (followingSet.exerciseId === set.exerciseId) return `Then ${formatSetNumber(followingSet)}`;
  return `Then ${findExercise(session, followingSet).details.name}`;
}

/** Without reps to spare, a calibration set that meets its target lowers the weight. */
function createCalibrationButtons(scope: Scope, { input }: SessionSet): LockScreenButton[] {
  const command = { ...scope, type: 'logSet' } as const;
  return [
    createButton({ ...command, input: { ...input, rir: 1 } }, 'logWithRepsToSpare'),
    createButton({ ...command, input: { ...input, rir: 0 } }, 'logWithNoRepsToSpare'),
  ];
}

/** Returns null when the lock screen must be empty: without a session, or with an abandoned one. */
export function buildContent(
  session: ActiveSession | null,
  { accountId, unit, now }: ContentContext,
): LockScreenContent | null {
  if (!session) return null;
  const lastActivityAt = session.lastLoggedSet?.logged_at ?? session.startedAt;
  const expiresAtMs = Date.parse(lastActivityAt) + INACTIVITY_TIMEOUT_MS;
  if (now.getTime() >= expiresAtMs) return null;

  const progress = session.loggedSetCount / Math.max(1, session.totalSetCount);
  const set = session.currentSet;
  if (!set) {
    return {
      heading: `${session.name} · ${formatCount(session.loggedSetCount, 'set')}`,
      title: 'No sets to go',
      detail: 'Tap to finish your session',
      followingSet: null,
      rest: null,
      progress,
      expiresAtMs,
      buttons: [],
      setSummary: null,
    };
  }

  const exercise = findExercise(session, set);
  const rest = session.rest && getRemainingSeconds(session.rest, now) > 0 ? session.rest : null;
  const result = parseSetInput(set.input, exercise.details);
  // An invalid value needs the app's fields, and an unusual weight needs its confirmation.
  const canLog =
    result !== null && !isUnusualWeight(result.kg, exercise.bestKg, set.target.target_kg);

  const scope = {
    accountId,
    sessionId: session.id,
    sessionStartMs: Date.parse(session.startedAt),
    setKey: set.key,
  };
  const buttons: LockScreenButton[] = [];
  const needsRir = set.kind === 'working' && exercise.needsCalibration && set.input.rir === null;
  if (canLog && needsRir) buttons.push(...createCalibrationButtons(scope, set));
  else if (canLog) buttons.push(createButton({ ...scope, type: 'logSet', input: set.input }));
  if (rest) {
    buttons.push(createButton({ ...scope, type: 'extendRest', rest }));
    buttons.push(createButton({ ...scope, type: 'skipRest', rest }));
  }

  const position = formatSetPosition(set, exercise);
  const hint = needsRir ? ' · tap if you do more' : '';
  const detail = canLog
    ? formatSet(result, exercise.details, unit) + hint
    : 'Tap to check this set';
  return {
    heading: `${rest ? 'Next' : 'Now'} · ${position}`,
    title: exercise.details.name,
    detail,
    followingSet: describeFollowingSet(session, set),
    rest,
    progress,
    expiresAtMs,
    buttons: buttons.slice(0, MAX_BUTTON_COUNT),
    setSummary: `${exercise.details.name}, ${position} · ${detail}`,
  };
}
