import type { CardioSessionResponse, CardioType } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { formatMinutes } from '@/utils/dates';

export const CARDIO_ICONS: Record<CardioType, IconName> = { walk: 'walk', run: 'footsteps' };

/** "30 min · 144 kcal", or "30 min" before the server has calculated the energy. */
export function formatCardioTotals({ minutes, kcal }: CardioSessionResponse): string {
  const duration = formatMinutes(minutes);
  return kcal > 0 ? `${duration} · ${Math.round(kcal)} kcal` : duration;
}
