import { useRouter } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';

import { useHealthSyncState } from './useHealthSync';

/** The row in Settings that opens the Health sync screen. */
export function HealthRow() {
  const router = useRouter();
  const { health } = useServices();
  const { status } = useHealthSyncState().stored;

  return (
    <ListRow
      icon="heart-outline"
      title="Health sync"
      subtitle={status === 'revoked' ? 'Access was turned off' : health.name}
      value={status === 'on' ? 'On' : 'Off'}
      onPress={() => router.push('/settings/health')}
    />
  );
}
