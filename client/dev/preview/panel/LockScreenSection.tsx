import { format } from 'date-fns';

import { formatCount } from '@/utils/formatCount';

import { useDeviceSettings } from './useDeviceSettings';

interface LockScreenSectionProps {
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  onKillApp: () => void;
}

export function LockScreenSection({ isLocked, onLockChange, onKillApp }: LockScreenSectionProps) {
  const { lockScreenAlert, lockScreenActions, spokenCues } = useDeviceSettings();

  return (
    <section>
      <h2>Lock screen</h2>
      <div className="row">
        <button onClick={() => onLockChange(!isLocked)}>{isLocked ? 'Unlock' : 'Lock'}</button>
        <button onClick={onKillApp}>Kill app</button>
      </div>
      <small>
        {lockScreenAlert?.timeMs
          ? `Rest alert at ${format(lockScreenAlert.timeMs, 'HH:mm:ss')}`
          : 'No rest alert'}
        {` · ${formatCount(lockScreenActions.length, 'stored action')}`}
      </small>
      <div role="log" aria-label="Spoken cues">
        {spokenCues.map((cue, index) => (
          <small key={index}>“{cue}”</small>
        ))}
      </div>
    </section>
  );
}
