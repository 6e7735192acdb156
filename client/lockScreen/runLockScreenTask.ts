import type { AuthStore } from '@/auth/AuthStore';
import { syncTraining } from '@/sync/syncTraining';

/**
 * Applies the stored presses with no React tree. Android keeps JavaScript running until this
 * resolves, so it lasts until the rest is over and its last cue has been spoken.
 */
export async function runLockScreenTask(auth: AuthStore): Promise<void> {
  await auth.restore();
  const account = auth.getAccount();
  if (!account) return;

  await account.lockScreenController.applyActions();
  await Promise.all([syncTraining(account), account.lockScreenController.waitForRestEnd()]);
  await account.cuePlayer.waitForSpeech();
  await account.outbox.flush();
}
