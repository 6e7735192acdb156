import { useSyncExternalStore } from 'react';

import { useProfileQuery } from '@/api/profile';
import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import { SwitchRow } from './SwitchRow';

export function VoiceCuesRow() {
  const { voiceSetting } = useAccount();
  const showError = useErrorToast();
  const pendingValue = useSyncExternalStore(voiceSetting.subscribe, voiceSetting.getState);
  const savedValue = useProfileQuery().data?.has_voice_cues;

  function changeSetting(isEnabled: boolean) {
    voiceSetting.setEnabled(isEnabled).catch(showError);
  }

  return (
    <SwitchRow
      title="Voice cues"
      icon="volume-high-outline"
      isEnabled={pendingValue ?? savedValue ?? false}
      onChange={changeSetting}
    />
  );
}
