import type { Adapters } from '@/adapters/types';
import { connectDeviceEvents } from '@/api/queryClient';
import { AuthStore } from '@/auth/AuthStore';
import { setCrashReporter } from '@/crashReports/reportError';
import { runLockScreenTask } from '@/lockScreen/runLockScreenTask';
import { runBackgroundSync } from '@/sync/backgroundSync';
import { connectWatch } from '@/watch/connectWatch';

/**
 * The adapters, and the long-lived objects built on them. None of them needs a React tree.
 * Objects that belong to one user are on `auth.getAccount()`.
 */
export interface Services extends Adapters {
  auth: AuthStore;
}

export function createServices(adapters: Adapters): Services {
  setCrashReporter(adapters.crashReporter);
  connectDeviceEvents(adapters.connectivity);
  const auth = new AuthStore(adapters);
  void auth.restore().then(() => auth.eraseDeletedAccounts());
  adapters.backgroundTask.register(() => runBackgroundSync(auth));
  adapters.lockScreen.register(() => runLockScreenTask(auth));
  connectWatch(auth, adapters);
  return { ...adapters, auth };
}
