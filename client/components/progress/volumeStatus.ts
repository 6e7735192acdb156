import type { MuscleVolume, ProgressResponse } from '@/api/generated';
import type { Tone } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { MUSCLE_LABELS } from '@/constants/labels';
import { formatCount } from '@/utils/formatCount';

export type VolumeTarget = Pick<ProgressResponse, 'min_weekly_sets' | 'max_weekly_sets'>;

const VOLUME_STATUSES = {
  untrained: { label: 'No sets', color: 'track', tone: 'neutral' },
  under: { label: 'Under target', color: 'warning', tone: 'warning' },
  onTarget: { label: 'On target', color: 'accent', tone: 'accent' },
  over: { label: 'Over target', color: 'info', tone: 'info' },
} as const satisfies Record<string, { label: string; color: ColorToken; tone: Tone }>;

export function getVolumeStatus(setCount: number, target: VolumeTarget) {
  if (setCount === 0) return VOLUME_STATUSES.untrained;
  if (setCount < target.min_weekly_sets) return VOLUME_STATUSES.under;
  return setCount > target.max_weekly_sets ? VOLUME_STATUSES.over : VOLUME_STATUSES.onTarget;
}

/** "10–20" */
export function formatTarget(target: VolumeTarget): string {
  return `${target.min_weekly_sets}–${target.max_weekly_sets}`;
}

/** "Chest, 6 sets, under target" */
export function describeMuscle({ muscle, set_count }: MuscleVolume, target: VolumeTarget): string {
  const status = getVolumeStatus(set_count, target).label.toLowerCase();
  const sets = set_count > 0 ? `${formatCount(set_count, 'set')}, ` : '';
  return `${MUSCLE_LABELS[muscle]}, ${sets}${status}`;
}

export function countOnTarget(muscles: MuscleVolume[], target: VolumeTarget): number {
  return muscles.filter(
    ({ set_count }) => getVolumeStatus(set_count, target) === VOLUME_STATUSES.onTarget,
  ).length;
}
