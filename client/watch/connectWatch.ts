import type { Adapters } from '@/adapters/types';
import type { AuthStore } from '@/auth/AuthStore';
import { reportError } from '@/crashReports/reportError';
import { syncTraining } from '@/sync/syncTraining';

import { removeDeletedEvents } from './deletedAccount';
import { SIGNED_OUT_SNAPSHOT } from './protocol';

async function answerSignedOut(auth: AuthStore, adapters: Adapters): Promise<void> {
  const deletedAccountId = await removeDeletedEvents(adapters, null);
  if (!deletedAccountId || auth.getState().status !== 'signedOut') return;
  await adapters.watch.sendSnapshot({ ...SIGNED_OUT_SNAPSHOT, deletedAccountId });
}

/** Android keeps JavaScript running until this resolves. */
async function answerWatch(auth: AuthStore, adapters: Adapters): Promise<void> {
  // Restoring again would replace the reason for the sign-out, which the sign-in screen shows.
  if (auth.getState().status !== 'signedOut') await auth.restore();
  const account = auth.getAccount();
  if (!account) return answerSignedOut(auth, adapters);

  await account.watchController.receiveMessages();
  await account.lockScreenController.refresh();
  await syncTraining(account);
  await account.watchController.refresh();
}

/** Answers a watch with no React tree, and tells it when no account is signed in. */
export function connectWatch(auth: AuthStore, adapters: Adapters): void {
  const { watch } = adapters;
  watch.register(() => answerWatch(auth, adapters));
  auth.subscribe(() => {
    if (auth.getState().status !== 'signedOut') return;
    watch
      .sendSnapshot(SIGNED_OUT_SNAPSHOT)
      .catch((error) => reportError('Clearing the watch failed', error));
  });
}
