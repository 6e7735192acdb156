import { format } from 'date-fns';

import type { Health, HealthAvailability } from '@/adapters/health';
import type { IconName, Tone } from '@/components/ui';
import type { HealthSyncState } from '@/health/HealthSync';
import { formatRelativeDate, getLocalDate } from '@/utils/dates';

export interface HealthStatus {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  action?: { type: 'enable' | 'sync' | 'openSettings'; label: string };
}

interface StatusInputs {
  health: Pick<Health, 'name' | 'settingsHint'>;
  availability: HealthAvailability;
  state: HealthSyncState;
  today: string;
}

function describeLastSync(syncedAtMs: number | null, today: string): string {
  if (syncedAtMs === null) return 'Waiting for the first sync.';
  const time = new Date(syncedAtMs);
  return `Last sync: ${formatRelativeDate(getLocalDate(time), today)}, ${format(time, 'H:mm')}`;
}

function describeConnection({ state, today }: StatusInputs): HealthStatus {
  const action = { type: 'sync', label: state.failure ? 'Try again' : 'Sync now' } as const;
  if (state.failure === 'offline') {
    const message =
      'Your latest readings are on this phone, and go to Loadstar when you reconnect.';
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      title: 'Waiting for a connection',
      message,
      action,
    };
  }
  if (state.failure === 'error') {
    const message = 'Nothing is lost. Loadstar tries again each time you open it.';
    return { tone: 'danger', icon: 'alert', title: 'The last sync didn’t finish', message, action };
  }
  const message = describeLastSync(state.stored.syncedAtMs, today);
  return { tone: 'accent', icon: 'checkmark', title: 'Sync is on', message, action };
}

export function describeHealthStatus(inputs: StatusInputs): HealthStatus {
  const { name, settingsHint } = inputs.health;
  if (inputs.availability === 'unavailable') {
    const message = `${name} doesn’t run on this phone. You can still add weigh-ins yourself.`;
    return { tone: 'neutral', icon: 'close', title: 'Not available here', message };
  }
  if (inputs.availability === 'updateRequired') {
    return {
      tone: 'warning',
      icon: 'download-outline',
      title: `Get the latest ${name}`,
      message: 'Install or update it, then come back. Until then, weigh-ins are manual.',
      action: { type: 'openSettings', label: 'Install or update' },
    };
  }

  const { status } = inputs.state.stored;
  switch (status) {
    case 'on':
      return describeConnection(inputs);
    case 'off':
      return {
        tone: 'neutral',
        icon: 'swap-horizontal',
        title: `Sync with ${name}`,
        message: 'Your scale fills in your weigh-ins, and your sleep sharpens your recovery score.',
        action: { type: 'enable', label: 'Turn on sync' },
      };
    case 'denied':
    case 'revoked':
      return {
        tone: 'warning',
        icon: 'lock-closed-outline',
        title: status === 'denied' ? 'Access isn’t allowed' : 'Access was turned off',
        message: `Weigh-ins are manual until you allow it and turn sync on. ${settingsHint}`,
        action: { type: 'openSettings', label: `Open ${name}` },
      };
  }
}
