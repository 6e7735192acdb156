import type { ProfileResponse } from '@/api/generated';
import { useUpdateProfileMutation } from '@/api/profile';
import { useToast } from '@/context/ToastContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import { SwitchRow } from './SwitchRow';

export function RunsRow({ profile }: { profile: ProfileResponse }) {
  const showToast = useToast();
  const showError = useErrorToast();
  const update = useUpdateProfileMutation();
  const isEnabled = (update.isPending ? update.variables : profile).is_running_enabled;

  function saveSetting(shouldEnable: boolean) {
    const message = shouldEnable
      ? 'Runs are planned where they suit you'
      : 'Walks replace your runs';
    update.mutate(
      { is_running_enabled: shouldEnable },
      {
        onSuccess: () => showToast({ type: 'success', message }),
        onError: showError,
      },
    );
  }

  return (
    <SwitchRow
      title="Plan runs"
      icon="walk-outline"
      isEnabled={Boolean(isEnabled)}
      onChange={saveSetting}
    />
  );
}
