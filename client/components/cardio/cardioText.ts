import type { CardioSessionResponse, CardioType } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { formatMinutes } from '@/utils/dates';

export const CARDIO_ICONS: Record<CardioType, IconName> = { walk: 'walk', run: 'footsteps' };

/** "30 min · 144 kcal · 128 bpm". The energy needs a sync, and the heart rate a watch. */
export function formatCardioTotals(session: CardioSessionResponse): string {
  const parts = [formatMinutes(session.minutes)];
  if (session.kcal > 0) parts.push(`${Math.round(session.kcal)} kcal`);
  if (session.average_heart_rate_bpm) parts.push(`${session.average_heart_rate_bpm} bpm`);
  return parts.join(' · ');
}
