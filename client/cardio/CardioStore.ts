import type { Clock } from '@/adapters/clock';
import type { KeyValueStorage } from '@/adapters/storage';
import type { CardioType } from '@/api/generated';
import { createStoredValue, type StoredValue } from '@/storage/storedValue';
import type { Outbox } from '@/sync/Outbox';
import { createId } from '@/utils/createId';
import { getLocalDate } from '@/utils/dates';
import { Store } from '@/utils/Store';
import { TaskQueue } from '@/utils/TaskQueue';

import { cardioTimerSchema, pauseTimer, resumeTimer, type CardioTimer } from './timer';

interface Dependencies {
  clock: Clock;
  outbox: Outbox;
  storage: KeyValueStorage;
}

/** The walk or run being timed, if any. Each change is stored first, and rejects if that fails. */
export class CardioStore extends Store<CardioTimer | null> {
  private readonly tasks = new TaskQueue();
  private readonly storedTimer: StoredValue<CardioTimer>;

  constructor(private readonly dependencies: Dependencies) {
    super(null);
    this.storedTimer = createStoredValue(dependencies.storage, {
      key: 'cardio-timer',
      version: 1,
      schema: cardioTimerSchema,
    });
  }

  async open(): Promise<void> {
    this.setState(await this.storedTimer.read());
  }

  /** Keeps a timer that already exists. */
  startTimer(type: CardioType): Promise<void> {
    return this.updateTimer(
      (timer, now) =>
        timer ?? {
          id: createId(),
          type,
          startedAtMs: now.getTime(),
          pausedDurationMs: 0,
          pausedAtMs: null,
        },
    );
  }

  pauseTimer(): Promise<void> {
    return this.updateTimer((timer, now) => timer && pauseTimer(timer, now));
  }

  resumeTimer(): Promise<void> {
    return this.updateTimer((timer, now) => timer && resumeTimer(timer, now));
  }

  discardTimer(): Promise<void> {
    return this.updateTimer(() => null);
  }

  finishTimer(minutes: number): Promise<void> {
    return this.updateTimer(async (timer) => {
      if (timer) await this.saveSession(timer.id, timer.type, new Date(timer.startedAtMs), minutes);
      return null;
    });
  }

  /** Logs a session that was not timed. */
  logSession(type: CardioType, startedAt: Date, minutes: number): Promise<void> {
    return this.saveSession(createId(), type, startedAt, minutes);
  }

  private saveSession(id: string, type: CardioType, startedAt: Date, minutes: number) {
    return this.dependencies.outbox.saveCardioSession({
      id,
      revision: 0,
      type,
      date: getLocalDate(startedAt),
      started_at: startedAt.toISOString(),
      minutes,
      average_heart_rate_bpm: null,
    });
  }

  private updateTimer(
    update: (timer: CardioTimer | null, now: Date) => CardioTimer | null | Promise<null>,
  ): Promise<void> {
    return this.tasks.run(async () => {
      const timer = await update(this.getState(), this.dependencies.clock.now());
      await (timer ? this.storedTimer.write(timer) : this.storedTimer.remove());
      this.setState(timer);
    });
  }
}
