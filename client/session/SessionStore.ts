import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

import type { Clock } from '@/adapters/clock';
import type { KeyValueStorage } from '@/adapters/storage';
import type { ApiClient } from '@/api/apiClient';
import type { ExerciseResponse, PlanResponse, SessionLogData } from '@/api/generated';
import { getMergedPlan, getPlanQueryOptions } from '@/api/plan';
import { queryKeys } from '@/api/queryKeys';
import { reportError } from '@/crashReports/reportError';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import type { Outbox } from '@/sync/Outbox';
import { createId } from '@/utils/createId';
import { getLocalDate } from '@/utils/dates';
import { getSetInput, isUnusualWeight, parseSetInput, type SetInput } from '@/utils/setInput';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

import { applyAction, type SessionAction } from './actions';
import { buildActiveSession } from './activeSession';
import { findRunningSession, reconcileState, type RunningSession } from './reconciliation';
import type { RestPreferences } from './RestPreferences';
import { buildLoggedSet } from './sessionSets';
import {
  adoptExercises,
  isAbandoned,
  SESSION_STATE_VERSION,
  sessionStateSchema,
  type SessionState,
} from './state';
import { summarizeSession, type SessionSummary } from './summary';
import type { ActiveSession } from './types';

export interface SessionSnapshot {
  session: ActiveSession | null;
  /** Set when the user finishes a session, until the next one starts. */
  summary: SessionSummary | null;
}

export interface LogOptions {
  /** Defaults to the current time. */
  loggedAt?: Date;
  /** Defaults to the set's prefilled or edited values. */
  input?: SetInput;
  isFailedAttempt?: boolean;
  isWeightConfirmed?: boolean;
}

/** `stale`: the set is not pending, or its session is over. Only `logged` writes anything. */
export type LogOutcome = 'logged' | 'stale' | 'invalid' | 'needsConfirmation';

interface Dependencies {
  apiClient: ApiClient;
  clock: Clock;
  outbox: Outbox;
  queryClient: QueryClient;
  restPreferences: RestPreferences;
  storage: KeyValueStorage;
}

/**
 * One account's running session; it needs no React tree. The merged plan supplies the session's
 * status and logged sets, and the stored `SessionState` supplies the rest. Methods that write to
 * the outbox run one at a time and reject if storage fails.
 */
export class SessionStore extends Store<SessionSnapshot> {
  private readonly storedState: StoredValue<SessionState | null>;
  private readonly outboxTasks = new TaskQueue();
  private readonly storageTasks = new TaskQueue();
  private sessionState: SessionState | null = null;
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly dependencies: Dependencies) {
    super({ session: null, summary: null });
    this.storedState = createStoredValue(dependencies.storage, {
      key: 'session',
      version: SESSION_STATE_VERSION,
      schema: sessionStateSchema.nullable(),
    });
  }

  /** Requires the cache and the outbox to be open. */
  async open(): Promise<void> {
    const { outbox, queryClient } = this.dependencies;
    this.sessionState = await this.storedState.read();
    this.unsubscribers = [
      outbox.subscribe(() => this.reconcile()),
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') this.reconcile();
      }),
    ];
    this.reconcile();
  }

  async close(): Promise<void> {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    await this.waitForStorage();
  }

  /** Resolves once every earlier change to the state has been written. */
  waitForStorage(): Promise<void> {
    return this.storageTasks.run(() => Promise.resolve());
  }

  /** Brings the session up to date with the plan and the clock. */
  reconcile(): void {
    this.update(this.sessionState);
  }

  dispatch(action: SessionAction): void {
    if (!this.sessionState) return;
    const now = this.dependencies.clock.now();
    const state = applyAction(this.sessionState, action, now);
    if (state !== this.sessionState) this.update({ ...state, lastActionAtMs: now.getTime() });
  }

  /** Adopts the plan's exercises after the user changed the plan, even if the start is unsynced. */
  adoptPlan(): void {
    const plan = getMergedPlan(this.dependencies);
    const session = this.getRunningSession();
    if (!this.sessionState || !plan || !session) return;
    this.update(adoptExercises(this.sessionState, session, plan.results_by_exercise));
  }

  /** Does nothing while a session is running. */
  startSession(sessionId: string, startedAt = this.dependencies.clock.now()): Promise<void> {
    return this.outboxTasks.run(async () => {
      if (this.getRunningSession()) return;
      const session = getMergedPlan(this.dependencies)?.sessions.find(({ id }) => id === sessionId);
      if (session?.status !== 'planned') throw new Error(`Session ${sessionId} is not planned.`);
      await this.dependencies.outbox.saveSession(session, {
        status: 'in_progress',
        date: getLocalDate(startedAt),
        started_at: startedAt.toISOString(),
        finished_at: null,
      });
      const lastActionAtMs = startedAt.getTime();
      this.update(this.sessionState && { ...this.sessionState, lastActionAtMs });
    });
  }

  /** Logs the pending set `setKey` with its prefilled or edited values. */
  logSet(setKey: string, options: LogOptions = {}): Promise<LogOutcome> {
    const { loggedAt = this.dependencies.clock.now(), isFailedAttempt = false } = options;
    return this.outboxTasks.run(async () => {
      const { session } = this.getState();
      const exercise = session?.exercises.find(({ sets }) =>
        sets.some(({ key }) => key === setKey),
      );
      const set = exercise?.sets.find(({ key }) => key === setKey);
      if (!session || !exercise || set?.status !== 'pending') return 'stale';
      if (this.sessionState?.lastActionAtMs && this.isSessionAbandoned(loggedAt)) return 'stale';

      const input = { ...(options.input ?? set.input), is_failed_attempt: isFailedAttempt };
      const result = parseSetInput(input, exercise.details);
      if (!result) return 'invalid';
      const isUnusual = isUnusualWeight(result.kg, exercise.bestKg, set.target.target_kg);
      if (isUnusual && !options.isWeightConfirmed) return 'needsConfirmation';

      await this.dependencies.outbox.saveSet(
        buildLoggedSet(set, result, { id: createId(), sessionId: session.id, loggedAt }),
      );
      return 'logged';
    });
  }

  /** Deletes a logged set and makes it the current set again, with the values that it had. */
  undoSet(loggedSetId: string): Promise<void> {
    return this.outboxTasks.run(async () => {
      const sets = this.getState().session?.exercises.flatMap((exercise) => exercise.sets);
      const set = sets?.find(({ loggedSet }) => loggedSet?.id === loggedSetId);
      if (!set?.loggedSet) return;
      const { loggedSet } = set;
      await this.dependencies.outbox.deleteSet(loggedSet);
      const changes = loggedSet.is_failed_attempt ? { kg: loggedSet.kg } : getSetInput(loggedSet);
      this.dispatch({ type: 'editSet', setKey: set.key, changes });
      this.dispatch({ type: 'selectSet', set });
    });
  }

  finishSession(finishedAt = this.dependencies.clock.now()): Promise<void> {
    return this.outboxTasks.run(async () => {
      const { session } = this.getState();
      if (!session) return;
      // Set first, so that no subscriber sees a finished session without its summary.
      this.setState({ session, summary: summarizeSession(session, finishedAt) });
      try {
        await this.endSession({ status: 'done', finished_at: finishedAt.toISOString() });
      } catch (error) {
        this.setState({ ...this.getState(), summary: null });
        throw error;
      }
    });
  }

  /** Deletes the session's sets and returns it to the plan. */
  discardSession(): Promise<void> {
    return this.outboxTasks.run(() => this.endSession({ status: 'planned', finished_at: null }));
  }

  /**
   * Finishes an abandoned session at the time of its last set, or discards it if it has none.
   * Resolves to the session if it was finished.
   */
  async closeAbandonedSession(): Promise<ActiveSession | null> {
    if (!this.isSessionAbandoned()) return null;
    // Another device may have continued the session since the plan was cached.
    const isPlanCurrent = await this.refetchPlan();
    return this.outboxTasks.run(async () => {
      const isUsedOnThisDevice = Boolean(this.sessionState?.lastActionAtMs);
      if (!this.isSessionAbandoned() || !(isPlanCurrent || isUsedOnThisDevice)) return null;
      const { session } = this.getState();
      const finishedAt = session?.lastLoggedSet?.logged_at ?? null;
      await this.endSession({ status: finishedAt ? 'done' : 'planned', finished_at: finishedAt });
      return finishedAt ? session : null;
    });
  }

  private isSessionAbandoned(now = this.dependencies.clock.now()): boolean {
    const session = this.getRunningSession();
    if (!session || !this.sessionState || !this.getState().session) return false;
    return isAbandoned(this.sessionState, session, now);
  }

  /** Resolves to whether the server answered. */
  private refetchPlan(): Promise<boolean> {
    const options = { ...getPlanQueryOptions(this.dependencies), staleTime: 0 };
    return this.dependencies.queryClient.fetchQuery(options).then(
      () => true,
      () => false,
    );
  }

  private async endSession(end: Pick<SessionLogData, 'status' | 'finished_at'>): Promise<void> {
    const session = this.getRunningSession();
    if (!session) return;
    const { date, started_at } = session;
    await this.dependencies.outbox.saveSession(session, { date, started_at, ...end });
  }

  private getRunningSession(): RunningSession | undefined {
    return findRunningSession(getMergedPlan(this.dependencies), this.sessionState);
  }

  /** Reconciles `proposedState`, then stores and publishes whatever changed. */
  private update(proposedState: SessionState | null): void {
    const { clock, queryClient, restPreferences } = this.dependencies;
    const plan = getMergedPlan(this.dependencies);
    const serverPlan = queryClient.getQueryData<PlanResponse>(queryKeys.plan);
    const catalogue = queryClient.getQueryData<ExerciseResponse[]>(queryKeys.exercises);
    if (!plan || !serverPlan || !catalogue) return;

    const restSeconds = restPreferences.getState();
    const state = replaceEqualDeep(
      this.sessionState,
      reconcileState(proposedState, { plan, serverPlan, restSeconds, now: clock.now() }),
    );
    if (state !== this.sessionState) this.saveState(state);

    const runningSession = findRunningSession(plan, state);
    const previous = this.getState();
    // Unchanged parts keep their identity, so that their subscribers do not render.
    const session = replaceEqualDeep(
      previous.session,
      state && runningSession ? buildActiveSession(state, runningSession, catalogue) : null,
    );
    if (session === previous.session) return;
    const isNewSession = session !== null && session.id !== previous.session?.id;
    this.setState({ session, summary: isNewSession ? null : previous.summary });
  }

  /** A failure loses no set: the state stays in memory, and the next change writes all of it. */
  private saveState(state: SessionState | null): void {
    this.sessionState = state;
    this.storageTasks
      .run(() => this.storedState.write(this.sessionState))
      .catch((error) => reportError('Storing the session state failed', error));
  }
}
