import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useQueuedMessages } from '@/coach/hooks';
import { ListGroup, ListRow } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useActiveSession } from '@/session/hooks';
import { useOutboxState } from '@/sync/useOutboxState';

import { describeSignOut, describeSyncStatus } from './accountMessages';
import { SignOutDialog } from './SignOutDialog';

export function AccountGroup() {
  const router = useRouter();
  const { user } = useAccount();
  const { items } = useOutboxState();
  const queuedMessages = useQueuedMessages();
  const isOnline = useIsOnline();
  const activeSession = useActiveSession();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <>
      <ListGroup title="Account">
        <ListRow icon="mail-outline" title="Email" subtitle={user.email} />
        <ListRow
          icon="sync-outline"
          title="Sync"
          value={describeSyncStatus(items, isOnline)}
          onPress={() => router.push('/sync')}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          destructive
          onPress={() => setIsSignOutVisible(true)}
        />
      </ListGroup>
      <SignOutDialog
        visible={isSignOutVisible}
        message={describeSignOut(items.length, activeSession?.name ?? null, queuedMessages.length)}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </>
  );
}
