import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import type { HealthAvailability } from '@/adapters/health';
import { getErrorMessage } from '@/api/errors';
import { SwitchRow } from '@/components/settings/SwitchRow';
import {
  ErrorState,
  ListGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useToday } from '@/hooks/useToday';

import { HealthDataGroups } from './HealthDataGroups';
import { describeHealthStatus } from './healthStatus';
import { HealthStatusCard } from './HealthStatusCard';
import { useHealthAvailabilityQuery, useHealthSyncState } from './useHealthSync';

function HealthControls({ availability }: { availability: HealthAvailability }) {
  const { health } = useServices();
  const { healthSync } = useAccount();
  const showToast = useToast();
  const showError = useErrorToast();
  const state = useHealthSyncState();
  const status = describeHealthStatus({ health, availability, state, today: useToday() });
  const isOn = state.stored.status === 'on';

  const toggle = useMutation({
    mutationFn: (isEnabled: boolean) => (isEnabled ? healthSync.enable() : healthSync.disable()),
    onSuccess: () => {
      // The system shows its prompt only once, so a repeated denial would otherwise be silent.
      if (healthSync.getState().stored.status !== 'denied') return;
      showToast({ type: 'error', message: `Allow access in ${health.name} first.` });
    },
    onError: showError,
  });

  function setSyncEnabled(isEnabled: boolean) {
    if (!toggle.isPending) toggle.mutate(isEnabled);
  }

  function runAction() {
    if (status.action?.type === 'enable') setSyncEnabled(true);
    else if (status.action?.type === 'sync') void healthSync.sync();
    else health.openSettings().catch(showError);
  }

  return (
    <>
      <HealthStatusCard status={status} isSyncing={state.isSyncing} onAction={runAction} />
      {(availability === 'available' || isOn) && (
        <ListGroup>
          <SwitchRow title="Sync" icon="heart-outline" isEnabled={isOn} onChange={setSyncEnabled} />
        </ListGroup>
      )}
    </>
  );
}

export function HealthScreen() {
  const router = useRouter();
  const { data: availability, error, refetch } = useHealthAvailabilityQuery();

  function renderControls() {
    if (availability) return <HealthControls availability={availability} />;
    if (error)
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    return (
      <SkeletonGroup label="Loading health sync">
        <Skeleton className="h-48" radius={RADIUS.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Health sync"
          navigation={{ type: 'back', onPress: () => router.dismissTo('/settings') }}
        />
      }
    >
      {renderControls()}
      {availability !== 'unavailable' && <HealthDataGroups />}
    </Screen>
  );
}
