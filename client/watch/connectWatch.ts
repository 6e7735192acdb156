import type { Watch } from '@/adapters/watch';
import type { AuthStore } from '@/auth/AuthStore';
import { reportError } from '@/crashReports/reportError';

import { SIGNED_OUT_SNAPSHOT } from './protocol';

/** Android keeps JavaScript running until this resolves. */
async function answerWatch(auth: AuthStore): Promise<void> {
  await auth.restore();
  const account = auth.getAccount();
  if (!account) return;

  await account.watchController.receiveMessages();
  await account.lockScreenController.refresh();
  await account.outbox.flush();
}

/** Answers a watch with no React tree, and tells it when no account is signed in. */
export function connectWatch(auth: AuthStore, watch: Watch): void {
  watch.register(() => answerWatch(auth));
  auth.subscribe(() => {
    if (auth.getState().status !== 'signedOut') return;
    watch
      .sendSnapshot(SIGNED_OUT_SNAPSHOT)
      .catch((error) => reportError('Clearing the watch failed', error));
  });
}
