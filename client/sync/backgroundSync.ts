import { getCoachMessagesQueryOptions } from '@/api/coach';
import { getRecentMealsQueryOptions } from '@/api/meals';
import { getPlanQueryOptions } from '@/api/plan';
import { getProfileQueryOptions } from '@/api/profile';
import { getStreakQueryOptions } from '@/api/streak';
import type { AuthStore } from '@/auth/AuthStore';

// TanStack Query pauses a retry until the app is in the foreground.
const FETCH_OPTIONS = { staleTime: 0, retry: false };

/** Sends what is queued, refreshes the cache and raises notifications, with no React tree. */
export async function runBackgroundSync(auth: AuthStore): Promise<void> {
  await auth.restore();
  const account = auth.getAccount();
  if (!account) return;
  const { cache, messageOutbox, notifier, outbox, queryClient } = account;
  const isOnboarded = Boolean(queryClient.getQueryData(getProfileQueryOptions(account).queryKey));
  if (!isOnboarded) return;

  await account.watchController.receiveMessages();
  await outbox.flush();
  await messageOutbox.flush();

  const threadOptions = getCoachMessagesQueryOptions(account);
  // These never reject, so one failure does not block the rest.
  await Promise.all([
    queryClient.prefetchInfiniteQuery({ ...threadOptions, ...FETCH_OPTIONS }),
    queryClient.prefetchQuery({ ...getPlanQueryOptions(account), ...FETCH_OPTIONS }),
    queryClient.prefetchQuery({ ...getStreakQueryOptions(account), ...FETCH_OPTIONS }),
    queryClient.prefetchQuery({ ...getRecentMealsQueryOptions(account), ...FETCH_OPTIONS }),
  ]);

  const firstPage = queryClient.getQueryData(threadOptions.queryKey)?.pages[0];
  if (firstPage) await notifier.notifyNewMessages(firstPage);
  await notifier.updateStreakReminder();
  // Clears the lock screen if its session has been abandoned.
  await account.lockScreenController.refresh();
  await account.watchController.refresh();
  await account.healthSync.sync();
  // Sends the weigh-ins that the health sync has queued.
  await outbox.flush();
  await cache.save();
  // Last, because an upload can use all of the time that the system grants.
  await account.photoOutbox.flush();
}
