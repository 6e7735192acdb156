import { useSyncExternalStore } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useProfileQuery } from '@/api/profile';
import { useAccount } from '@/context/AccountContext';
import { useToast } from '@/context/ToastContext';

import { OnOffRow } from './OnOffRow';

export function VoiceCuesRow() {
  const { voiceSetting } = useAccount();
  const showToast = useToast();
  const pendingValue = useSyncExternalStore(voiceSetting.subscribe, voiceSetting.getState);
  const savedValue = useProfileQuery().data?.has_voice_cues;

  function changeSetting(isEnabled: boolean) {
    voiceSetting
      .setEnabled(isEnabled)
      .catch((error) => showToast({ type: 'error', message: getErrorMessage(error) }));
  }

  return (
    <OnOffRow
      title="Voice cues"
      icon="volume-high-outline"
      isEnabled={pendingValue ?? savedValue ?? false}
      onChange={changeSetting}
    />
  );
}
