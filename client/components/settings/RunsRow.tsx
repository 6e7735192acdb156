import { getErrorMessage } from '@/api/errors';
import type { ProfileResponse } from '@/api/generated';
import { useUpdateProfileMutation } from '@/api/profile';
import { useToast } from '@/context/ToastContext';

import { ChoiceRow } from './ChoiceRow';

const OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
] as const;

export function RunsRow({ profile }: { profile: ProfileResponse }) {
  const showToast = useToast();
  const update = useUpdateProfileMutation();
  const isEnabled = (update.isPending ? update.variables : profile).is_running_enabled;

  function saveSetting(value: 'on' | 'off') {
    const message =
      value === 'on' ? 'Runs are planned where they suit you' : 'Walks replace your runs';
    update.mutate(
      { is_running_enabled: value === 'on' },
      {
        onSuccess: () => showToast({ type: 'success', message }),
        onError: (error) => showToast({ type: 'error', message: getErrorMessage(error) }),
      },
    );
  }

  return (
    <ChoiceRow
      title="Plan runs"
      icon="walk-outline"
      options={OPTIONS}
      value={isEnabled ? 'on' : 'off'}
      onChange={saveSetting}
    />
  );
}
