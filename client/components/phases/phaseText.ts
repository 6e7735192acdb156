import type { Pace, PhaseGoal, PhaseSummary } from '@/api/generated';
import type { IconName, Tone } from '@/components/ui';
import { DAYS_PER_WEEK, countDaysBetween } from '@/utils/dates';
import { formatSignedNumber } from '@/utils/formatCount';

export const GOALS: Record<PhaseGoal, { label: string; description: string; icon: IconName }> = {
  cut: { label: 'Cut', description: 'Lose fat', icon: 'trending-down' },
  maintain: { label: 'Maintain', description: 'Hold steady', icon: 'swap-horizontal' },
  bulk: { label: 'Bulk', description: 'Build muscle', icon: 'trending-up' },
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

/** "−0.55%" */
export function formatRate(percent: number): string {
  return `${formatSignedNumber(percent)}%`;
}

/** The number of the week that a report of `date` covers, from 1. Day 7 closes week 1. */
export function getReportWeekNumber(startDate: string, date: string): number {
  return Math.ceil(countDaysBetween(startDate, date) / DAYS_PER_WEEK);
}

/** "Week 3 of 12" */
export function formatPhaseWeek(
  { start_date, planned_week_count }: PhaseSummary,
  today: string,
): string {
  const dayCount = Math.max(0, countDaysBetween(start_date, today));
  const weekNumber = Math.floor(dayCount / DAYS_PER_WEEK) + 1;
  const isWithinPlan = planned_week_count !== null && weekNumber <= planned_week_count;
  return isWithinPlan ? `Week ${weekNumber} of ${planned_week_count}` : `Week ${weekNumber}`;
}
