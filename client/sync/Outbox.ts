import { onlineManager } from '@tanstack/react-query';

import type {
  CardioSessionResponse,
  LoggedSetResponse,
  MealResponse,
  SessionLogData,
  SessionResponse,
  WeighInResponse,
} from '@/api/generated';
import { Store } from '@/utils/Store';

import {
  getDiscardedSetIds,
  getEditRevision,
  type OutboxItem,
  type OutboxWrite,
} from './outboxItem';
import type { OutboxQueue } from './OutboxQueue';
import type { OutboxSender } from './OutboxSender';
import type { SenderState } from './RetryingSender';

export interface OutboxState extends SenderState {
  items: readonly OutboxItem[];
}

function createSetWrite(set: LoggedSetResponse, isDeleted: boolean): OutboxWrite {
  const { id, revision, ...data } = set;
  return {
    entity: 'logged_set',
    id,
    base_revision: revision,
    data: { ...data, is_deleted: isDeleted },
  };
}

type CardioLog = Omit<CardioSessionResponse, 'kcal'> & { measured_kcal?: number };

function createCardioWrite(session: CardioLog, isDeleted: boolean): OutboxWrite {
  const { type, date, started_at, minutes, average_heart_rate_bpm, measured_kcal } = session;
  const data = { type, date, started_at, minutes, average_heart_rate_bpm, measured_kcal };
  return {
    entity: 'cardio_session',
    id: session.id,
    base_revision: session.revision,
    data: { ...data, is_deleted: isDeleted },
  };
}

function createMealWrite(meal: MealResponse, isDeleted: boolean): OutboxWrite {
  const { id, revision, ...data } = meal;
  return { entity: 'meal', id, base_revision: revision, data: { ...data, is_deleted: isDeleted } };
}

function createWeighInWrite(weighIn: WeighInResponse, isDeleted: boolean): OutboxWrite {
  const { id, revision, ...data } = weighIn;
  return {
    entity: 'weigh_in',
    id,
    base_revision: revision,
    data: { ...data, is_deleted: isDeleted },
  };
}

/**
 * One account's offline writes; see docs/sync.md. Each write resolves once it is in storage and in
 * the state, and rejects if storage fails. None waits for the network.
 */
export class Outbox extends Store<OutboxState> {
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly queue: OutboxQueue,
    private readonly sender: OutboxSender,
  ) {
    super({ items: queue.getState(), ...sender.getState() });
  }

  /** Identifies this phone's writes to the server. */
  get deviceId(): string {
    return this.queue.deviceId;
  }

  async open(): Promise<void> {
    const updateState = () =>
      this.setState({ items: this.queue.getState(), ...this.sender.getState() });

    await this.queue.open();
    updateState();
    this.unsubscribers = [this.queue.subscribe(updateState), this.sender.subscribe(updateState)];
    this.sender.start();
  }

  /** Stops sending. The items stay in storage until the same user signs in again. */
  async close(): Promise<void> {
    this.sender.stop();
    await this.queue.close();
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Tries to send the waiting items now. Never rejects. */
  flush(): Promise<void> {
    return this.sender.flush();
  }

  /** Saves a new set (`revision` 0) or an edited one. */
  saveSet(set: LoggedSetResponse): Promise<void> {
    return this.write(createSetWrite(set, false));
  }

  deleteSet(set: LoggedSetResponse): Promise<void> {
    return this.writeTombstone(createSetWrite(set, true));
  }

  saveCardioSession(session: CardioLog): Promise<void> {
    return this.write(createCardioWrite(session, false));
  }

  deleteCardioSession(session: CardioLog): Promise<void> {
    return this.writeTombstone(createCardioWrite(session, true));
  }

  /** Saves a new, edited or confirmed meal. Saving a deleted meal restores it. */
  saveMeal(meal: MealResponse): Promise<void> {
    return this.write(createMealWrite(meal, false));
  }

  deleteMeal(meal: MealResponse): Promise<void> {
    // Without its contents, which may be what the server has refused.
    const emptyMeal = { ...meal, text: null, entries: [] };
    return this.writeTombstone(createMealWrite(emptyMeal, true));
  }

  saveWeighIn(weighIn: WeighInResponse): Promise<void> {
    return this.write(createWeighInWrite(weighIn, false));
  }

  deleteWeighIn(weighIn: WeighInResponse): Promise<void> {
    return this.writeTombstone(createWeighInWrite(weighIn, true));
  }

  /** Starts, finishes or, with the status `planned`, discards `session`. */
  async saveSession(
    session: Pick<SessionResponse, 'id' | 'revision' | 'logged_sets'>,
    data: SessionLogData,
  ): Promise<void> {
    const discardedSets = data.status === 'planned' ? session.logged_sets : [];
    // A restart replaces a queued discard, so each write inherits the sets that it would delete.
    const discardedSetIds = [
      ...getDiscardedSetIds(this.queue.findItem(session.id)),
      ...discardedSets.map(({ id }) => id),
    ];
    await this.write({
      entity: 'session',
      id: session.id,
      base_revision: session.revision,
      data: discardedSetIds.length > 0 ? { ...data, discarded_set_ids: discardedSetIds } : data,
    });
    await this.cancelSetWrites(discardedSets);
  }

  /** Sends an item that needs attention again. After a conflict it overwrites the server's value. */
  resendItem(item: OutboxItem): Promise<void> {
    return this.write({ ...item, base_revision: getEditRevision(item) });
  }

  /** Drops an item that needs attention, so that screens show the server's value again. */
  discardItem(item: OutboxItem): Promise<void> {
    return this.queue.remove(item.id);
  }

  /** Synced sets get no tombstone: they must survive if the server refuses the discard. */
  private async cancelSetWrites(sets: readonly LoggedSetResponse[]): Promise<void> {
    for (const set of sets) {
      const item = this.queue.findItem(set.id);
      if (!item) continue;
      // A new set needs a tombstone, because a request without a response may have stored it.
      await (item.base_revision === 0 ? this.deleteSet(set) : this.queue.remove(set.id));
    }
  }

  private writeTombstone(tombstone: OutboxWrite): Promise<void> {
    // The server never stored a new record that it rejected, and would reject its tombstone too.
    const item = this.queue.findItem(tombstone.id);
    const isUnknownToServer = item?.problem?.status === 'rejected' && item.base_revision === 0;
    return isUnknownToServer ? this.queue.remove(tombstone.id) : this.write(tombstone);
  }

  private async write(write: OutboxWrite): Promise<void> {
    await this.queue.enqueue(write);
    // Offline, an attempt would serialise the whole queue for nothing. Reconnecting sends it.
    if (onlineManager.isOnline()) void this.flush();
  }
}
