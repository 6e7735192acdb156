import type { Pace, PhaseGoal, PhaseSummary, WeightUnit } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';
import { DAYS_PER_WEEK, countDaysBetween } from '@/utils/dates';
import { convertFromKg } from '@/utils/weight';

export const GOALS: Record<PhaseGoal, { label: string; icon: IconName }> = {
  cut: { label: 'Cut', icon: 'trending-down' },
  maintain: { label: 'Maintain', icon: 'swap-horizontal' },
  bulk: { label: 'Bulk', icon: 'trending-up' },
};

export const PACES: Record<Pace, { label: string; tone: Tone }> = {
  ahead: { label: 'Ahead of pace', tone: 'info' },
  on_pace: { label: 'On pace', tone: 'accent' },
  behind: { label: 'Behind pace', tone: 'warning' },
  drifting: { label: 'Drifting', tone: 'warning' },
  too_early: { label: 'Just started', tone: 'neutral' },
  no_weigh_ins: { label: 'Needs weigh-ins', tone: 'neutral' },
  paused: { label: 'Pace paused', tone: 'neutral' },
};

function formatSigned(value: number): string {
  const sign = value === 0 ? '' : value < 0 ? '−' : '+';
  return `${sign}${Math.abs(value)}`;
}

/** "−0.55%" */
export function formatRate(percent: number): string {
  return `${formatSigned(percent)}%`;
}

/** "−2.4 kg" */
export function formatWeightChange(kg: number, unit: WeightUnit): string {
  return `${formatSigned(Number(convertFromKg(kg, unit).toFixed(1)))} ${unit}`;
}

/** Counts from 1. */
export function getWeekNumber(startDate: string, date: string): number {
  return Math.floor(Math.max(0, countDaysBetween(startDate, date)) / DAYS_PER_WEEK) + 1;
}

export function formatWeek(
  { start_date, planned_week_count }: PhaseSummary,
  today: string,
): string {
  const weekNumber = getWeekNumber(start_date, today);
  const isWithinPlan = planned_week_count !== null && weekNumber <= planned_week_count;
  return isWithinPlan ? `Week ${weekNumber} of ${planned_week_count}` : `Week ${weekNumber}`;
}
