import type { MuscleVolume, ProgressResponse, VolumeWeek } from '@/api/generated';
import type { Tone } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { MUSCLE_LABELS } from '@/constants/labels';
import { formatCount } from '@/utils/formatCount';

export type VolumeTarget = Pick<ProgressResponse, 'min_weekly_sets' | 'max_weekly_sets'>;

export const VOLUME_STATUSES = {
  untrained: { label: 'No sets', color: 'track', tone: 'neutral', rank: 3 },
  under: { label: 'Under target', color: 'warning', tone: 'warning', rank: 0 },
  onTarget: { label: 'On target', color: 'accent', tone: 'accent', rank: 2 },
  over: { label: 'Over target', color: 'info', tone: 'info', rank: 1 },
} as const satisfies Record<string, { label: string; color: ColorToken; tone: Tone; rank: number }>;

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

/** Muscles that are off target come first, and untrained ones last. */
export function sortByStatus(muscles: MuscleVolume[], target: VolumeTarget): MuscleVolume[] {
  const getRank = ({ set_count }: MuscleVolume) => getVolumeStatus(set_count, target).rank;
  return [...muscles].sort((first, second) => getRank(first) - getRank(second));
}

export function hasSets(week: VolumeWeek): boolean {
  return week.muscles.some(({ set_count }) => set_count > 0);
}

/** `advice` is null unless a muscle is under target in a week that was not scaled down. */
export function describeWeek(week: VolumeWeek, target: VolumeTarget) {
  const goal = `aim for ${formatTarget(target)}`;
  if (!hasSets(week))
    return { summary: `Muscles light up as you log sets · ${goal}`, advice: null };
  if (week.is_scaled_down) return { summary: 'A lighter week, on purpose', advice: null };

  const statuses = week.muscles.map(({ set_count }) => getVolumeStatus(set_count, target));
  const onTargetCount = statuses.filter((status) => status === VOLUME_STATUSES.onTarget).length;
  return {
    summary: `${onTargetCount} of ${statuses.length} muscles on target · ${goal} sets`,
    advice: statuses.includes(VOLUME_STATUSES.under)
      ? 'Fewer sets still build muscle. Each Sunday your plan adds what your sessions have time for.'
      : null,
  };
}
