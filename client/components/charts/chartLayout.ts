import { addDaysToDate, countDaysBetween, formatDate } from '@/utils/dates';

export interface ChartPoint {
  date: string;
  value: number;
}

export interface ChartLayout {
  /** One for each point, in the same order. */
  positions: { x: number; y: number }[];
  /** Ascending round values that enclose every point. */
  ticks: { value: number; y: number }[];
}

/** Room for a marker on the outermost points. */
export const PLOT_INSET = 9;
const TARGET_INTERVAL_COUNT = 3;
const MAX_DAYS_LABELLED_BY_DAY = 300;

/** `minSpan` keeps a negligible change from filling the chart's height. */
export function calculateTicks(values: number[], minSpan: number): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const roughStep = (max - min + 2 * padding) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = Math.max(1, magnitude * ([1, 2, 5].find((n) => n * magnitude >= roughStep) ?? 10));
  const firstIndex = Math.max(0, Math.floor((min - padding) / step));
  const lastIndex = Math.ceil((max + padding) / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => (firstIndex + i) * step);
}

/** `points` is oldest first and not empty. The x axis is time, so a gap keeps its width. */
export function calculateChartLayout(
  points: ChartPoint[],
  size: { width: number; height: number },
  minSpan: number,
): ChartLayout {
  const tickValues = calculateTicks(
    points.map(({ value }) => value),
    minSpan,
  );
  const [bottomValue, topValue] = [Math.min(...tickValues), Math.max(...tickValues)];
  const startDate = points[0]?.date ?? '';
  const dayCount = countSpannedDays(points);

  function getX(date: string): number {
    const fraction = dayCount === 0 ? 0.5 : countDaysBetween(startDate, date) / dayCount;
    return PLOT_INSET + fraction * (size.width - 2 * PLOT_INSET);
  }

  function getY(value: number): number {
    const fraction = (topValue - value) / (topValue - bottomValue);
    return PLOT_INSET + fraction * (size.height - 2 * PLOT_INSET);
  }

  return {
    positions: points.map(({ date, value }) => ({ x: getX(date), y: getY(value) })),
    ticks: tickValues.map((value) => ({ value, y: getY(value) })),
  };
}

export function findNearestIndex(positions: ChartLayout['positions'], x: number): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** The first and last dates, and the one halfway between them if there are more points. */
export function listDateLabels(points: ChartPoint[]): string[] {
  const dayCount = countSpannedDays(points);
  const pattern = dayCount > MAX_DAYS_LABELLED_BY_DAY ? 'MMM yyyy' : 'd MMM';
  const dates = points.map(({ date }) => date);
  const [startDate] = dates;
  const labelledDates =
    startDate && dates.length > 2
      ? [0, Math.round(dayCount / 2), dayCount].map((offset) => addDaysToDate(startDate, offset))
      : dates;
  return labelledDates.map((date) => formatDate(date, pattern));
}

function countSpannedDays(points: ChartPoint[]): number {
  const [first, last] = [points[0], points.at(-1)];
  return first && last ? countDaysBetween(first.date, last.date) : 0;
}
