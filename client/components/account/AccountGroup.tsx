import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useActiveSession } from '@/session/hooks';

import { describeSignOut } from './accountMessages';
import { SignOutDialog } from './SignOutDialog';
import { useUnsyncedCounts } from './useUnsyncedCounts';

export function AccountGroup() {
  const router = useRouter();
  const unsyncedCounts = useUnsyncedCounts();
  const activeSession = useActiveSession();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          destructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
      <SignOutDialog
        visible={isSignOutVisible}
        message={describeSignOut(unsyncedCounts, activeSession?.name ?? null)}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </>
  );
}
