import type { CreateProgressPhotoRequest, SendMessageRequest, SyncRequest } from '@/api/generated';
import { createId } from '@/utils/createId';

import { createExchange } from '../coachFactories';
import type { FakeRequest, FakeServer } from '../FakeServer';
import { createProgressPhoto } from '../photoFactories';
import { createSyncResult } from '../syncResponses';
import { describeRecord } from './records';

type SyncItem = SyncRequest['items'][number];

interface StoredRecord {
  token: string | undefined;
  /** Null for a deleted record. */
  description: string | null;
  sequence: number;
}

const ROUTES = ['POST /sync', 'POST /coach/messages', 'POST /media', 'POST /progress-photos'];

/** Stores writes as the server does for one device: by id, ignoring a repeated sequence. */
export class FakeBackend {
  onChange: (description: string) => void = () => {};

  constructor(private readonly records = new Map<string, StoredRecord>()) {}

  copy(): FakeBackend {
    return new FakeBackend(new Map(this.records));
  }

  /** Returns the records that arrived with `token`, in the form of `listVisibleRecords`. */
  listRecords(token: string): string[] {
    return [...this.records.values()]
      .flatMap((record) => (record.token === token && record.description) || [])
      .sort();
  }

  connect(server: FakeServer): void {
    server.on<SyncRequest>('POST /sync', ({ items }, request) => {
      items.forEach((item) => this.applyItem(item, request));
      this.onChange('applying a batch');
      return { results: items.map(() => createSyncResult()) };
    });
    server.on<SendMessageRequest>('POST /coach/messages', (message, { token }) => {
      this.records.set(message.id, { token, description: `message ${message.body}`, sequence: 0 });
      this.onChange('answering a message');
      return createExchange(message);
    });
    server.on('POST /media', () => ({ storage_key: createId() }));
    server.on<CreateProgressPhotoRequest>(
      'POST /progress-photos',
      ({ storage_key: id, date }, { token }) => {
        this.records.set(id, { token, description: `photo ${date}`, sequence: 0 });
        this.onChange('registering a photo');
        return createProgressPhoto({ id, date });
      },
    );
  }

  disconnect(server: FakeServer): void {
    ROUTES.forEach((route) => server.disconnect(route));
  }

  private applyItem(item: SyncItem, { token }: FakeRequest): void {
    const { id, sequence, data } = item;
    if (sequence <= (this.records.get(id)?.sequence ?? 0)) return;
    const isDeleted = 'is_deleted' in data && data.is_deleted;
    this.records.set(id, { token, sequence, description: isDeleted ? null : describeRecord(item) });

    const discardedIds = (item.entity === 'session' && item.data.discarded_set_ids) || [];
    for (const setId of discardedIds) {
      const set = this.records.get(setId);
      if (set) this.records.set(setId, { ...set, description: null });
    }
  }
}
