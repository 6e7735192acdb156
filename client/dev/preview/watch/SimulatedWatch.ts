import { z } from 'zod';

import type { CardioType } from '@/api/generated';
import { REST_EXTENSION_SECONDS } from '@/lockScreen/buttons';
import { createId } from '@/utils/createId';
import { parseJson } from '@/utils/parseJson';
import { Store } from '@/utils/Store';
import { PROTOCOL_VERSION, type WatchEvent, type WatchRest, type WatchSet } from '@/watch/protocol';

import { getDeviceTime } from '../deviceSettings';
import { deliverEvents, getLink, subscribeToLink } from './link';
import { getRunningWorkout, getWorkout, receiveSnapshot, watchStateSchema } from './watchState';

const STORAGE_KEY = 'watch-state';
const HEART_RATE_BPM = 132;
const KCAL_PER_MINUTE = 7;
const REST_EXTENSION_MS = REST_EXTENSION_SECONDS * 1000;

const stateSchema = watchStateSchema.extend({
  isInRange: z.boolean().default(true),
  isHeartRateAllowed: z.boolean().default(true),
});

type State = z.infer<typeof stateSchema>;
type Conditions = Pick<State, 'isInRange' | 'isHeartRateAllowed'>;

function readState(): State {
  const value = parseJson(localStorage.getItem(STORAGE_KEY) ?? '{}');
  return stateSchema.safeParse(value).data ?? stateSchema.parse({});
}

/** The device panel's watch. It reaches the app only through the messages of the protocol. */
export class SimulatedWatch extends Store<State> {
  constructor() {
    super(readState());
  }

  /** Starts receiving snapshots. Returns the function that stops it. */
  connect(): () => void {
    this.resendEvents();
    return subscribeToLink(() => this.receiveSnapshot());
  }

  setConditions(conditions: Partial<Conditions>): void {
    this.update(conditions);
    if (conditions.isInRange) this.resendEvents();
  }

  getHeartRate(): number | undefined {
    return this.getState().isHeartRateAllowed ? HEART_RATE_BPM : undefined;
  }

  getKcal(durationMs: number): number | undefined {
    const kcal = Math.floor((Math.max(0, durationMs) / 60_000) * KCAL_PER_MINUTE);
    return this.getState().isHeartRateAllowed ? kcal : undefined;
  }

  startSession(): void {
    this.addEvent({ ...this.createSessionHeader(), type: 'startSession' });
  }

  /** `set` holds the values that the user chose. */
  logSet({ key, reference, weight, count }: WatchSet, rir?: number): void {
    this.addEvent({
      ...this.createSessionHeader(),
      type: 'logSet',
      setKey: key,
      reference,
      weight: weight?.value,
      count: count.value,
      rir,
      heartRateBpm: this.getHeartRate(),
    });
  }

  skipSet({ key }: WatchSet): void {
    this.addEvent({ ...this.createSessionHeader(), type: 'skipSet', setKey: key });
  }

  extendRest({ deadlineMs, durationMs }: WatchRest): void {
    const rest = {
      deadlineMs: deadlineMs + REST_EXTENSION_MS,
      durationMs: durationMs + REST_EXTENSION_MS,
    };
    this.addEvent({ ...this.createSessionHeader(), type: 'changeRest', rest });
  }

  skipRest({ durationMs }: WatchRest): void {
    const header = this.createSessionHeader();
    const rest = { deadlineMs: header.timeMs, durationMs };
    this.addEvent({ ...header, type: 'changeRest', rest });
  }

  /** Discards a session that has no set, and finishes any other. */
  endSession(): void {
    const isEmpty = getRunningWorkout(this.getState())?.loggedSetCount === 0;
    const type = isEmpty ? 'discardSession' : 'finishSession';
    this.addEvent({ ...this.createSessionHeader(), type });
  }

  startCardio(type: CardioType): void {
    const { id, accountId, timeMs } = this.createHeader();
    this.update({ cardio: { id, accountId, type, startedAtMs: timeMs } });
  }

  finishCardio(): void {
    const { cardio } = this.getState();
    if (!cardio) return;
    const header = this.createHeader(cardio.accountId);
    const durationMs = header.timeMs - cardio.startedAtMs;
    const averageHeartRateBpm = this.getHeartRate();
    const kcal = this.getKcal(durationMs);
    this.addEvent({
      ...header,
      id: cardio.id,
      type: 'logCardio',
      cardioType: cardio.type,
      startedAtMs: cardio.startedAtMs,
      heartRateBpm: averageHeartRateBpm,
      kcal,
    });
    const cardioSummary = { type: cardio.type, durationMs, averageHeartRateBpm, kcal };
    this.update({ cardio: null, cardioSummary });
  }

  dismissCardioSummary(): void {
    this.update({ cardioSummary: null });
  }

  discardCardio(): void {
    this.update({ cardio: null });
  }

  logMeal(text: string): void {
    this.addEvent({ ...this.createHeader(), type: 'logMeal', text });
  }

  dismissRejections(): void {
    this.update({ rejectedCount: 0 });
  }

  private createHeader(accountId = this.getState().snapshot?.accountId) {
    if (!accountId) throw new Error('An event needs a snapshot with an accountId.');
    const timeMs = getDeviceTime().getTime();
    return { version: PROTOCOL_VERSION, id: createId(), accountId, timeMs } as const;
  }

  private createSessionHeader() {
    const workout = getWorkout(this.getState());
    if (!workout) throw new Error('A session event needs a snapshot with a session.');
    const header = this.createHeader();
    return { ...header, sessionId: workout.id, startedAtMs: workout.startedAtMs ?? header.timeMs };
  }

  private addEvent(event: WatchEvent): void {
    this.update({ events: [...this.getState().events, event] });
    if (this.getState().isInRange) deliverEvents([event]);
  }

  private resendEvents(): void {
    this.receiveSnapshot();
    if (this.getState().isInRange) deliverEvents(this.getState().events);
  }

  private receiveSnapshot(): void {
    const { snapshotJson } = getLink();
    if (!snapshotJson || !this.getState().isInRange) return;
    this.update(receiveSnapshot(this.getState(), snapshotJson));
  }

  private update(changes: Partial<State>): void {
    const state = { ...this.getState(), ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    this.setState(state);
  }
}
