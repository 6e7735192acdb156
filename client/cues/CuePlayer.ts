import type { Adapters } from '@/adapters/types';
import type { ProfileResponse } from '@/api/generated';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { reportError } from '@/crashReports/reportError';
import { getLoggedSets } from '@/session/sessionSets';
import { findExercise } from '@/session/setPosition';
import type { ActiveSession, SessionSet } from '@/session/types';
import { getWorkingSets } from '@/utils/totals';

import { buildLoggedSetCue, buildNewTargetCue } from './loggedSetCue';
import { getPhrase, PHRASES } from './phrases';

const POLL_INTERVAL_MS = 250;
const WARNING_LEAD_MS = 10_000;
/** In a shorter rest, the warning would interrupt the announcement of the next set. */
const MIN_REST_FOR_WARNING_MS = 20_000;
/** A cue that is later than this fell due while JavaScript was suspended, and is dropped. */
const MAX_TIMED_CUE_DELAY_MS = 3000;
/** Allows for a cold start between a press on the lock screen and its log. */
const MAX_LOGGED_SET_CUE_DELAY_MS = 15_000;
/** How long the announcement of the next set waits for the server's calibration. */
const CALIBRATION_TIMEOUT_MS = 3000;

interface TimedCue {
  kind: 'tenSeconds' | 'go';
  timeMs: number;
}

type Dependencies = Pick<Adapters, 'clock' | 'speech'> &
  Pick<Account, 'queryClient' | 'sessionStore' | 'voiceSetting'>;

function listLoggedSetIds(session: ActiveSession | null): string[] {
  return session?.exercises.flatMap(({ sets }) => getLoggedSets(sets).map(({ id }) => id)) ?? [];
}

/** Whether the current set follows a calibration set, and still has the estimated target. */
function isAwaitingCalibration(session: ActiveSession | null): boolean {
  if (!session?.currentSet) return false;
  const { planned, sets } = findExercise(session, session.currentSet);
  return Boolean(planned?.is_calibration) && getLoggedSets(getWorkingSets(sets)).length === 1;
}

/** The server's answer to a miss arrives after the next set has been announced. */
function hasNewTarget(previousSet: SessionSet | null | undefined, currentSet: SessionSet): boolean {
  if (previousSet?.key !== currentSet.key) return false;
  return (
    previousSet.target.target_kg !== currentSet.target.target_kg ||
    previousSet.target.target_reps !== currentSet.target.target_reps
  );
}

/** Speaks the coach's cues for one account's session. It needs no React tree. */
export class CuePlayer {
  private session: ActiveSession | null = null;
  private timedCues: TimedCue[] = [];
  private intervalId?: ReturnType<typeof setInterval>;
  /** Set while the announcement of the next set waits for a calibration. */
  private calibrationTimeoutId?: ReturnType<typeof setTimeout>;
  private lastSpeech: Promise<void> = Promise.resolve();
  private unsubscribe?: () => void;

  constructor(private readonly dependencies: Dependencies) {}

  /** Requires the session store to be open. */
  open(): void {
    const { sessionStore } = this.dependencies;
    this.session = sessionStore.getState().session;
    this.scheduleRestCues();
    this.unsubscribe = sessionStore.subscribe(() => this.followSession());
  }

  close(): void {
    this.unsubscribe?.();
    clearTimeout(this.calibrationTimeoutId);
    clearInterval(this.intervalId);
  }

  /** Resolves when the latest cue has been spoken or has failed. */
  waitForSpeech(): Promise<void> {
    return this.lastSpeech;
  }

  private followSession(): void {
    const { clock, sessionStore } = this.dependencies;
    // The store removes a rest at its deadline, which can precede the poll that would say "go".
    this.speakDueCues();
    const previousSession = this.session;
    const { session } = sessionStore.getState();
    this.session = session;
    if (session?.rest !== previousSession?.rest) this.scheduleRestCues();

    if (this.calibrationTimeoutId !== undefined) {
      if (!isAwaitingCalibration(session)) this.announceNextSet();
      return;
    }

    const currentSet = session?.currentSet;
    if (session?.rest && currentSet && hasNewTarget(previousSession?.currentSet, currentSet)) {
      this.speak((profile) => buildNewTargetCue(session, currentSet, profile.weight_unit));
    }

    const lastSet = session?.lastLoggedSet;
    if (!session || !lastSet || listLoggedSetIds(previousSession).includes(lastSet.id)) return;
    const delayMs = clock.now().getTime() - Date.parse(lastSet.logged_at);
    if (delayMs > MAX_LOGGED_SET_CUE_DELAY_MS) return;
    if (isAwaitingCalibration(session)) {
      this.calibrationTimeoutId = setTimeout(() => this.announceNextSet(), CALIBRATION_TIMEOUT_MS);
    } else {
      this.announceNextSet();
    }
  }

  private announceNextSet(): void {
    clearTimeout(this.calibrationTimeoutId);
    this.calibrationTimeoutId = undefined;
    const { session } = this;
    if (!session) return;
    this.speak((profile) => buildLoggedSetCue(session, profile.coach_persona, profile.weight_unit));
  }

  private scheduleRestCues(): void {
    clearInterval(this.intervalId);
    this.timedCues = [];
    const rest = this.session?.rest;
    if (!rest) return;

    const warningTimeMs = rest.deadlineMs - WARNING_LEAD_MS;
    const isWarningAhead = warningTimeMs > this.dependencies.clock.now().getTime();
    if (isWarningAhead && rest.durationMs >= MIN_REST_FOR_WARNING_MS) {
      this.timedCues.push({ kind: 'tenSeconds', timeMs: warningTimeMs });
    }
    this.timedCues.push({ kind: 'go', timeMs: rest.deadlineMs });
    this.intervalId = setInterval(() => this.speakDueCues(), POLL_INTERVAL_MS);
  }

  private speakDueCues(): void {
    const nowMs = this.dependencies.clock.now().getTime();
    const dueCue = this.timedCues.findLast(({ timeMs }) => timeMs <= nowMs);
    this.timedCues = this.timedCues.filter(({ timeMs }) => timeMs > nowMs);
    if (this.timedCues.length === 0) clearInterval(this.intervalId);
    if (!dueCue || nowMs - dueCue.timeMs > MAX_TIMED_CUE_DELAY_MS) return;

    const setCount = this.session?.loggedSetCount ?? 0;
    this.speak((profile) => getPhrase(profile.coach_persona, dueCue.kind, setCount));
  }

  private speak(buildText: (profile: ProfileResponse) => string): void {
    const { queryClient, speech, voiceSetting } = this.dependencies;
    const profile = queryClient.getQueryData<ProfileResponse | null>(queryKeys.profile);
    if (!profile || !(voiceSetting.getState() ?? profile.has_voice_cues)) return;
    this.lastSpeech = speech
      .speak(buildText(profile), PHRASES[profile.coach_persona].voice)
      .catch((error) => reportError('Speaking a cue failed', error));
  }
}
