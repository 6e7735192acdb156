import { format } from 'date-fns';

import type { Health, HealthAvailability } from '@/adapters/health';
import type { Tone } from '@/components/ui';
import type { HealthSyncState } from '@/health/HealthSync';
import { formatRelativeDate, getLocalDate } from '@/utils/dates';

export interface HealthStatus {
  tone: Tone;
  title: string;
  message: string;
  action?: { type: 'sync' | 'openSettings'; label: string };
}

interface StatusInputs {
  health: Pick<Health, 'name' | 'settingsHint'>;
  availability: HealthAvailability;
  state: HealthSyncState;
  today: string;
}

const MANUAL_NOTE = 'You can still add weigh-ins yourself.';

function describeLastSync(syncedAtMs: number | null, today: string): string {
  if (syncedAtMs === null) return 'Waiting for the first sync.';
  const time = new Date(syncedAtMs);
  return `Last sync: ${formatRelativeDate(getLocalDate(time), today)}, ${format(time, 'H:mm')}`;
}

function describeConnection({ health, state, today }: StatusInputs): HealthStatus {
  const action = { type: 'sync', label: state.failure ? 'Try again' : 'Sync now' } as const;
  if (state.failure === 'offline') {
    const message =
      'Your latest readings are on this phone, and go to Loadstar when you reconnect.';
    return { tone: 'warning', title: 'Waiting for a connection', message, action };
  }
  if (state.failure === 'error') {
    const message = 'Nothing is lost. Loadstar tries again each time you open it.';
    return { tone: 'danger', title: 'The last sync didn’t finish', message, action };
  }
  const message = describeLastSync(state.stored.syncedAtMs, today);
  return { tone: 'accent', title: `Connected to ${health.name}`, message, action };
}

export function describeHealthStatus(inputs: StatusInputs): HealthStatus {
  const { name, settingsHint } = inputs.health;
  if (inputs.availability === 'unavailable') {
    const message = `${name} doesn’t run on this phone. ${MANUAL_NOTE}`;
    return { tone: 'neutral', title: 'Not available here', message };
  }
  if (inputs.availability === 'updateRequired') {
    return {
      tone: 'warning',
      title: `Get the latest ${name}`,
      message: `Install or update it, then come back to turn on sync. ${MANUAL_NOTE}`,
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
        title: `Connect ${name}`,
        message: 'Your scale fills in your weigh-ins, and your sleep sharpens your recovery score.',
      };
    case 'denied':
    case 'revoked':
      return {
        tone: 'warning',
        title: status === 'denied' ? 'Access isn’t allowed' : 'Access was turned off',
        message: `${settingsHint} Allow access, then turn on sync here. ${MANUAL_NOTE}`,
        action: { type: 'openSettings', label: `Open ${name}` },
      };
  }
}
