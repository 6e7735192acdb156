import { addDaysToDate, countDaysBetween, DAYS_PER_WEEK, formatDate } from '@/utils/dates';

export interface ChartPoint {
  date: string;
  value: number;
}

export interface AxisBounds {
  /** The smallest range of values, which keeps a negligible change from filling the chart. */
  minSpan: number;
  /** The top of a bounded scale. */
  maxValue?: number;
}

export interface ChartLayout {
  /** One for each point, in the same order. */
  positions: { x: number; y: number }[];
  /** Ascending round values that enclose every point. */
  ticks: { value: number; y: number }[];
  dateTicks: { label: string; x: number }[];
}

/** Room for a marker on the outermost points. */
export const PLOT_INSET = 9;
const TARGET_INTERVAL_COUNT = 3;
const MAX_DAYS_LABELLED_BY_DAY = 300;

export function calculateTicks(values: number[], bounds: AxisBounds): number[] {
  const { minSpan, maxValue = Infinity } = bounds;
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(minSpan, max - min);
  const top = Math.min(maxValue, (min + max + span) / 2);
  const roughStep = span / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = Math.max(1, magnitude * ([1, 2, 5].find((n) => n * magnitude >= roughStep) ?? 10));
  const firstIndex = Math.max(0, Math.floor((top - span) / step));
  const lastIndex = Math.ceil(top / step);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => (firstIndex + i) * step);
}

/** `points` is oldest first and not empty. The x axis is time, so a gap keeps its width. */
export function calculateChartLayout(
  points: ChartPoint[],
  size: { width: number; height: number },
  bounds: AxisBounds,
): ChartLayout {
  const tickValues = calculateTicks(
    points.map(({ value }) => value),
    bounds,
  );
  const [bottomValue, topValue] = [Math.min(...tickValues), Math.max(...tickValues)];
  const startDate = points[0]?.date ?? '';
  const dayCount = countDaysBetween(startDate, points.at(-1)?.date ?? '');
  const datePattern = dayCount > MAX_DAYS_LABELLED_BY_DAY ? 'MMM yyyy' : 'd MMM';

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
    dateTicks: listTickDates(startDate, dayCount).map((date) => ({
      label: formatDate(date, datePattern),
      x: getX(date),
    })),
  };
}

export function findNearestIndex(positions: ChartLayout['positions'], x: number): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** The first and last dates and, if there is one between them, the week nearest the middle. */
function listTickDates(startDate: string, dayCount: number): string[] {
  const middleOffset = Math.round(dayCount / DAYS_PER_WEEK / 2) * DAYS_PER_WEEK;
  const offsets = new Set([0, middleOffset, dayCount]);
  return [...offsets].map((offset) => addDaysToDate(startDate, offset));
}
