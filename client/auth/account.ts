import type { QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '@/adapters/storage';
import type { Adapters } from '@/adapters/types';
import { createApiClient, type ApiClient, type UnauthorizedHandler } from '@/api/apiClient';
import type { TokenResponse, UserResponse } from '@/api/generated';
import { PersistedCache } from '@/api/PersistedCache';
import { createQueryClient } from '@/api/queryClient';
import { CardioStore } from '@/cardio/CardioStore';
import { MessageDraft } from '@/coach/MessageDraft';
import { MessageOutbox } from '@/coach/MessageOutbox';
import { reportError } from '@/crashReports/reportError';
import { CuePlayer } from '@/cues/CuePlayer';
import { VoiceSetting } from '@/cues/VoiceSetting';
import { HealthSync } from '@/health/HealthSync';
import { LockScreenController } from '@/lockScreen/LockScreenController';
import { PhotoOutbox } from '@/media/PhotoOutbox';
import { Notifier } from '@/notifications/Notifier';
import { RestPreferences } from '@/session/RestPreferences';
import { SessionStore } from '@/session/SessionStore';
import { createScopedStorage } from '@/storage/scopedStorage';
import { LiveUpdates } from '@/sync/LiveUpdates';
import { Outbox } from '@/sync/Outbox';
import { OutboxQueue } from '@/sync/OutboxQueue';
import { OutboxSender } from '@/sync/OutboxSender';
import { OutboxStorage } from '@/sync/OutboxStorage';
import { updateCache } from '@/sync/updateCache';
import { WatchController } from '@/watch/WatchController';

import { createAccountStorage } from './accountStorage';

interface AccountStores {
  cache: PersistedCache;
  outbox: Outbox;
  restPreferences: RestPreferences;
  sessionStore: SessionStore;
  voiceSetting: VoiceSetting;
  cuePlayer: CuePlayer;
  lockScreenController: LockScreenController;
  watchController: WatchController;
  cardioStore: CardioStore;
  messageOutbox: MessageOutbox;
  messageDraft: MessageDraft;
  photoOutbox: PhotoOutbox;
  healthSync: HealthSync;
  notifier: Notifier;
}

interface Lifecycle {
  open(): Promise<void> | void;
  close?(): Promise<void> | void;
}

/**
 * Everything that belongs to one signed-in user. Each sign-in opens a new Account that shares
 * nothing with the last, so a late response can never reach another user's data.
 */
export interface Account extends AccountStores {
  user: Pick<UserResponse, 'id' | 'email'>;
  /** For a download that bypasses `apiClient`. */
  token: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  liveUpdates: LiveUpdates;
  /** Holds only this user's keys. */
  storage: KeyValueStorage;
  /** Never rejects. */
  close(): Promise<void>;
}

/** The adapters, with the account's own `storage` in place of the device's. */
type StoreContext = Adapters &
  Pick<Account, 'apiClient' | 'queryClient' | 'storage'> & { accountId: string };

function createOutbox(context: StoreContext, cache: PersistedCache): Outbox {
  const { accountId, apiClient, queryClient, secureStore, storage } = context;
  const queue = new OutboxQueue(new OutboxStorage(storage, secureStore, accountId));
  const sender = new OutboxSender(queue, apiClient, async (appliedItems) => {
    await updateCache(queryClient, appliedItems);
    await cache.save();
  });
  return new Outbox(queue, sender);
}

/** The stores open in the order of the returned keys, and close in reverse. */
function createStores(context: StoreContext): AccountStores {
  const { queryClient, storage } = context;
  const cache = new PersistedCache(queryClient, createScopedStorage(storage, 'cache'));
  const outbox = createOutbox(context, cache);
  const restPreferences = new RestPreferences(storage);
  const sessionStore = new SessionStore({ ...context, outbox, restPreferences });
  const voiceSetting = new VoiceSetting({ ...context, cache });
  const sharedStores = { cache, outbox, restPreferences, sessionStore, voiceSetting };
  const dependencies = { ...context, ...sharedStores };

  return {
    ...sharedStores,
    cuePlayer: new CuePlayer(dependencies),
    lockScreenController: new LockScreenController(dependencies),
    watchController: new WatchController(dependencies),
    cardioStore: new CardioStore(dependencies),
    messageOutbox: new MessageOutbox(dependencies),
    messageDraft: new MessageDraft(storage),
    photoOutbox: new PhotoOutbox(dependencies),
    healthSync: new HealthSync(dependencies),
    notifier: new Notifier(dependencies),
  } satisfies Record<string, Lifecycle>;
}

/** Runs `cleanups` in order. A failure is reported, and does not prevent the later ones. */
async function runCleanups(cleanups: (() => Promise<void> | void)[]): Promise<void> {
  for (const cleanup of cleanups) {
    try {
      await cleanup();
    } catch (error) {
      reportError('Closing the account failed', error);
    }
  }
}

/**
 * Loads the account from storage. It never waits for the network. Stored lock-screen presses and
 * watch events are applied first, so that no screen can close their session as abandoned.
 */
export async function openAccount(
  adapters: Adapters,
  { token, user }: TokenResponse,
  onUnauthorized: UnauthorizedHandler,
): Promise<Account> {
  const storage = createAccountStorage(adapters.storage, user.id);
  const apiClient = createApiClient(adapters, { token, onUnauthorized });
  const queryClient = createQueryClient();
  const context = { ...adapters, accountId: user.id, apiClient, queryClient, storage };
  const stores = createStores(context);
  const liveUpdates = new LiveUpdates({ ...context, outbox: stores.outbox, token, onUnauthorized });

  const lifecycles: Lifecycle[] = Object.values(stores);
  const openStores: Lifecycle[] = [];

  async function close() {
    liveUpdates.stop();
    await runCleanups([
      ...openStores.map((store) => () => store.close?.()).reverse(),
      () => adapters.fileSharing.deleteDownload(),
      () => adapters.documentPicker.deleteCopies(),
    ]);
  }

  try {
    for (const store of lifecycles) {
      await store.open();
      openStores.push(store);
    }
  } catch (error) {
    // An outbox that stayed open would remove the items that the next attempt's outbox stores.
    await close();
    throw error;
  }

  return { ...stores, user, token, apiClient, queryClient, liveUpdates, storage, close };
}
