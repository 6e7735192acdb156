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

/**
 * Everything that belongs to one signed-in user. Each sign-in opens a new Account that shares
 * nothing with the last, so a late response can never reach another user's data.
 */
export interface Account {
  user: Pick<UserResponse, 'id' | 'email'>;
  /** For a download that bypasses `apiClient`. */
  token: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  cache: PersistedCache;
  outbox: Outbox;
  sessionStore: SessionStore;
  restPreferences: RestPreferences;
  voiceSetting: VoiceSetting;
  cuePlayer: CuePlayer;
  lockScreenController: LockScreenController;
  watchController: WatchController;
  cardioStore: CardioStore;
  messageOutbox: MessageOutbox;
  messageDraft: MessageDraft;
  photoOutbox: PhotoOutbox;
  healthSync: HealthSync;
  liveUpdates: LiveUpdates;
  notifier: Notifier;
  /** Holds only this user's keys. */
  storage: KeyValueStorage;
  close(): Promise<void>;
}

/** Loads the account from storage. It never waits for the network. */
export async function openAccount(
  adapters: Adapters,
  { token, user }: TokenResponse,
  onUnauthorized: UnauthorizedHandler,
): Promise<Account> {
  const storage = createAccountStorage(adapters.storage, user.id);
  const apiClient = createApiClient(adapters, { token, onUnauthorized });
  const queryClient = createQueryClient();
  const cache = new PersistedCache(queryClient, createScopedStorage(storage, 'cache'));

  const queue = new OutboxQueue(new OutboxStorage(storage, adapters.secureStore, user.id));
  const sender = new OutboxSender(queue, apiClient, async (appliedItems) => {
    await updateCache(queryClient, appliedItems);
    await cache.save();
  });
  const outbox = new Outbox(queue, sender);
  const { clock } = adapters;
  const restPreferences = new RestPreferences(storage);
  const sessionStore = new SessionStore({
    apiClient,
    clock,
    outbox,
    queryClient,
    restPreferences,
    storage,
  });
  const voiceSetting = new VoiceSetting({ apiClient, cache, queryClient, storage });
  const cuePlayer = new CuePlayer({ ...adapters, queryClient, sessionStore, voiceSetting });
  const lockScreenController = new LockScreenController({
    ...adapters,
    accountId: user.id,
    queryClient,
    sessionStore,
    storage,
  });
  const watchController = new WatchController({
    ...adapters,
    accountId: user.id,
    outbox,
    queryClient,
    restPreferences,
    sessionStore,
    storage,
  });
  const cardioStore = new CardioStore({ clock, outbox, storage });
  const messageOutbox = new MessageOutbox({
    apiClient,
    cache,
    clock,
    outbox,
    queryClient,
    storage,
  });
  const messageDraft = new MessageDraft(storage);
  const photoOutbox = new PhotoOutbox({
    ...adapters,
    apiClient,
    cache,
    queryClient,
    storage,
  });
  const healthSync = new HealthSync({ ...adapters, apiClient, outbox, queryClient, storage });
  const liveUpdates = new LiveUpdates({ ...adapters, outbox, queryClient, token, onUnauthorized });
  const notifier = new Notifier({ ...adapters, outbox, queryClient, storage });

  await cache.open();
  await outbox.open();
  await restPreferences.open();
  await sessionStore.open();
  await voiceSetting.open();
  cuePlayer.open();
  // Stored presses are applied before any screen can close the session as abandoned.
  await lockScreenController.open();
  await watchController.open();
  await cardioStore.open();
  await messageOutbox.open();
  await messageDraft.open();
  await photoOutbox.open();
  await healthSync.open();
  notifier.open();

  return {
    user,
    token,
    apiClient,
    queryClient,
    cache,
    outbox,
    sessionStore,
    restPreferences,
    voiceSetting,
    cuePlayer,
    lockScreenController,
    watchController,
    cardioStore,
    messageOutbox,
    messageDraft,
    photoOutbox,
    healthSync,
    liveUpdates,
    notifier,
    storage,
    async close() {
      liveUpdates.stop();
      cuePlayer.close();
      voiceSetting.close();
      await lockScreenController.close();
      await watchController.close();
      await messageOutbox.close();
      await photoOutbox.close();
      await healthSync.close();
      await notifier.close();
      await sessionStore.close();
      await outbox.close();
      await cache.close();
      await adapters.fileSharing.deleteDownload();
      await adapters.documentPicker.deleteCopies();
    },
  };
}
