import type { Watch } from '@/adapters/watch';
import type { AuthStore } from '@/auth/AuthStore';

import { SIGNED_OUT_SNAPSHOT } from './protocol';

/** Answers a watch with no React tree. Android keeps JavaScript running until this resolves. */
export async function runWatchTask(auth: AuthStore, watch: Watch): Promise<void> {
  await auth.restore();
  const state = auth.getState();
  if (state.status === 'signedOut') await watch.sendSnapshot(SIGNED_OUT_SNAPSHOT);
  if (state.status !== 'signedIn') return;

  await state.account.watchController.receiveMessages();
  await state.account.lockScreenController.refresh();
  await state.account.outbox.flush();
}
