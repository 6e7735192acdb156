import type { LifeModeKind, LifeModeResponse, PlanResponse } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { formatShortDate } from '@/utils/dates';

interface LifeModeText {
  label: string;
  planName: string;
  icon: IconName;
  description: string;
}

export const LIFE_MODES: Record<LifeModeKind, LifeModeText> = {
  travel: {
    label: 'Travelling',
    planName: 'Travel plan',
    icon: 'airplane-outline',
    description: 'Shorter sessions, built from the equipment you’ll have there.',
  },
  illness: {
    label: 'Unwell',
    planName: 'Recovery plan',
    icon: 'medkit-outline',
    description: 'Getting well comes first. Your first session back is 10% lighter.',
  },
  busy: {
    label: 'Busy',
    planName: 'Busy plan',
    icon: 'briefcase-outline',
    description: 'The same weights with 40% fewer sets, so you’re in and out sooner.',
  },
};

function getLifeModeName(lifeMode: LifeModeResponse): string {
  return lifeMode.is_full_rest ? 'Full rest' : LIFE_MODES[lifeMode.mode].planName;
}

/** Those that are running or yet to start, by date. A cached plan can hold one that has ended. */
export function listUnfinishedLifeModes(
  plan: PlanResponse | undefined,
  today: string,
): LifeModeResponse[] {
  return plan?.life_modes.filter((lifeMode) => today < lifeMode.end_date) ?? [];
}

/** The life mode that is running, or else the next to start. */
export function getUnfinishedLifeMode(
  plan: PlanResponse | undefined,
  today: string,
): LifeModeResponse | null {
  return listUnfinishedLifeModes(plan, today)[0] ?? null;
}

/** `end_date` is the first normal day. */
export function isLifeModeDate(lifeMode: LifeModeResponse | null, date: string): boolean {
  return lifeMode !== null && lifeMode.start_date <= date && date < lifeMode.end_date;
}

export function isFullRestDate(lifeMode: LifeModeResponse | null, date: string): boolean {
  return lifeMode?.is_full_rest === true && isLifeModeDate(lifeMode, date);
}

/** Whether one of `lifeModes` ends on `date`, and no other follows at once. */
export function isReturnDate(lifeModes: readonly LifeModeResponse[], date: string): boolean {
  return (
    lifeModes.some((lifeMode) => lifeMode.end_date === date) &&
    !lifeModes.some((lifeMode) => isLifeModeDate(lifeMode, date))
  );
}

/** "Travel plan", or "Travel plan from Mon 18 Jan" before it starts. */
export function formatLifeModeTitle(lifeMode: LifeModeResponse, today: string): string {
  const name = getLifeModeName(lifeMode);
  return today < lifeMode.start_date
    ? `${name} from ${formatShortDate(lifeMode.start_date)}`
    : name;
}

/** "Usual plan returns Mon 18 Jan", or what follows `lifeMode` if that is another of `lifeModes`. */
export function describeLifeModeEnd(
  lifeMode: LifeModeResponse,
  lifeModes: readonly LifeModeResponse[],
): string {
  const endDate = formatShortDate(lifeMode.end_date);
  const next = lifeModes.find((other) => isLifeModeDate(other, lifeMode.end_date));
  if (!next) return `Usual plan returns ${endDate}`;
  return `Then ${getLifeModeName(next).toLowerCase()} from ${endDate}`;
}
