/** Converts the API's weekly series to what a chart shows, and describes them in words. */
import type { TrendMetric, WeeklyPointResponse, WeightUnit } from '@/api/generated';
import type { AxisBounds, ChartPoint } from '@/components/charts/chartLayout';
import { addDaysToDate, DAYS_PER_WEEK, formatDate, getWeekStart } from '@/utils/dates';
import { formatCount } from '@/utils/formatCount';
import { convertFromKg, roundEstimatedWeight, roundToTenth } from '@/utils/weight';

export const METRIC_LABELS: Record<TrendMetric, string> = {
  e1rm: 'Estimated max',
  weight: 'Heaviest set',
  assistance: 'Least assistance',
  reps: 'Most reps',
  seconds: 'Longest hold',
};

export const RANGES = [
  { value: '3m', label: '3M', weekCount: 13 },
  { value: '6m', label: '6M', weekCount: 26 },
  { value: '1y', label: '1Y', weekCount: 52 },
  { value: 'all', label: 'All', weekCount: null },
] as const;

export type TrendRange = (typeof RANGES)[number]['value'];

/** The range that `GET /progress` covers. */
export const RECENT_RANGE: TrendRange = '3m';

/** Its bounds are in the displayed unit. */
export interface ValueScale extends AxisBounds {
  /** From the API's unit to the displayed one, rounded as displayed. */
  convert: (value: number) => number;
  format: (value: number) => string;
}

export const SCORE_SCALE: ValueScale = {
  convert: Math.round,
  format: String,
  minSpan: 30,
  maxValue: 100,
};

export function createWeightScale(unit: WeightUnit, minSpanKg: number): ValueScale {
  return {
    convert: (kg) => roundToTenth(kg, unit),
    format: (weight) => `${weight} ${unit}`,
    minSpan: convertFromKg(minSpanKg, unit),
  };
}

export function createMetricScale(metric: TrendMetric, unit: WeightUnit): ValueScale {
  if (metric === 'reps') {
    return { convert: Math.round, format: (reps) => formatCount(reps, 'rep'), minSpan: 4 };
  }
  if (metric === 'seconds') {
    return { convert: Math.round, format: (seconds) => `${seconds} s`, minSpan: 20 };
  }
  const scale = createWeightScale(unit, 5);
  return metric === 'e1rm' ? { ...scale, convert: (kg) => roundEstimatedWeight(kg, unit) } : scale;
}

export function selectRange(
  points: WeeklyPointResponse[],
  range: TrendRange,
  today: string,
): WeeklyPointResponse[] {
  const weekCount = RANGES.find(({ value }) => value === range)?.weekCount;
  if (!weekCount) return points;
  const startDate = addDaysToDate(getWeekStart(today), -(weekCount - 1) * DAYS_PER_WEEK);
  return points.filter((point) => point.week_start >= startDate);
}

export function convertPoints(points: WeeklyPointResponse[], scale: ValueScale): ChartPoint[] {
  return points.map((point) => ({ date: point.week_start, value: scale.convert(point.value) }));
}

/** "5 Jan", with the year if it is not that of `today`. */
export function formatDay(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

/** "this week", "last week" or "week of 5 Jan". */
export function formatWeek(weekStart: string, today: string): string {
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) return 'this week';
  if (weekStart === addDaysToDate(currentWeekStart, -DAYS_PER_WEEK)) return 'last week';
  return `week of ${formatDay(weekStart, today)}`;
}

/** "Up 7.5 kg since 5 Jan." */
export function describeChange(points: ChartPoint[], scale: ValueScale, today: string): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return 'One week so far. A second one starts the line.';
  const change = Number((last.value - first.value).toFixed(1));
  const since = `since ${formatDay(first.date, today)}`;
  if (change === 0) return `No change ${since}.`;
  return `${change > 0 ? 'Up' : 'Down'} ${scale.format(Math.abs(change))} ${since}.`;
}

/** "Low 100 kg, high 110 kg." `points` is not empty. */
export function describeExtremes(points: ChartPoint[], scale: ValueScale): string {
  const values = points.map(({ value }) => value);
  return `Low ${scale.format(Math.min(...values))}, high ${scale.format(Math.max(...values))}.`;
}
