import { useSyncExternalStore } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useProfileQuery } from '@/api/profile';
import { useAccount } from '@/context/AccountContext';
import { useToast } from '@/context/ToastContext';

import { ChoiceRow } from './ChoiceRow';

const OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
] as const;

export function VoiceCuesRow() {
  const { voiceSetting } = useAccount();
  const showToast = useToast();
  const pendingValue = useSyncExternalStore(voiceSetting.subscribe, voiceSetting.getState);
  const savedValue = useProfileQuery().data?.has_voice_cues;

  function changeSetting(value: 'on' | 'off') {
    voiceSetting
      .setEnabled(value === 'on')
      .catch((error) => showToast({ type: 'error', message: getErrorMessage(error) }));
  }

  return (
    <ChoiceRow
      title="Voice cues"
      icon="volume-high-outline"
      options={OPTIONS}
      value={(pendingValue ?? savedValue) ? 'on' : 'off'}
      onChange={changeSetting}
    />
  );
}
