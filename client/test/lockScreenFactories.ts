import type { SetAlert } from '@/lockScreen/alert';
import type { LockScreenContent } from '@/lockScreen/content';

export const DEADLINE_MS = Date.parse('2027-01-13T10:02:00Z');

export function createRestingContent(
  overrides: Partial<LockScreenContent> = {},
): LockScreenContent {
  return {
    heading: 'Next · set 2 of 3',
    title: 'Back squat',
    detail: '100 kg × 5',
    followingSet: 'Then set 3',
    rest: { loggedSetId: 'set-1', deadlineMs: DEADLINE_MS, durationMs: 120_000 },
    progress: 0.25,
    expiresAtMs: DEADLINE_MS + 3_600_000,
    buttons: [
      { type: 'logSet', payload: 'log' },
      { type: 'extendRest', payload: 'extend' },
      { type: 'skipRest', payload: 'skip' },
    ],
    setSummary: 'Back squat, set 2 of 3 · 100 kg × 5',
    ...overrides,
  };
}

export function createAlert(overrides: Partial<SetAlert> = {}): SetAlert {
  return {
    title: 'Rest is over',
    body: 'Back squat, set 2 of 3 · 100 kg × 5',
    timeMs: DEADLINE_MS,
    buttons: createRestingContent().buttons.slice(0, 2),
    ...overrides,
  };
}
