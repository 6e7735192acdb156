import { useRouter } from 'expo-router';

import { Banner, OfflineBanner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxState } from '@/sync/useOutboxState';
import { formatCount } from '@/utils/formatCount';

/** Says why changes are not synced. Renders nothing while syncing works. */
export function SyncBanner() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { items, hasSendFailed } = useOutboxState();
  const problemCount = items.filter((item) => item.problem).length;
  const openSyncScreen = () => router.push('/sync');

  if (problemCount > 0) {
    const verb = problemCount === 1 ? 'needs' : 'need';
    return (
      <Banner
        tone="warning"
        message={`${formatCount(problemCount, 'change')} ${verb} attention`}
        action={{ label: 'Review', onPress: openSyncScreen }}
      />
    );
  }

  if (items.length > 0 && (!isOnline || hasSendFailed)) {
    const status = isOnline ? 'Waiting to sync' : 'Offline';
    return (
      <Banner
        tone="neutral"
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        message={`${status} · ${formatCount(items.length, 'change')} saved on this phone`}
        action={{ label: 'View', onPress: openSyncScreen }}
      />
    );
  }

  if (isOnline) return null;
  return <OfflineBanner message="Offline · whatever you log syncs later" />;
}
