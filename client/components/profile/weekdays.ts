/** Training days spaced for recovery, by day count. 0 is Monday. */
const DEFAULT_WEEKDAYS: Record<number, number[]> = {
  2: [0, 3],
  3: [0, 2, 4],
  4: [0, 1, 3, 4],
  5: [0, 1, 3, 4, 5],
  6: [0, 1, 2, 3, 4, 5],
};

export const DAY_COUNTS = Object.keys(DEFAULT_WEEKDAYS).map(Number);

export function getDefaultWeekdays(dayCount: number): number[] {
  const weekdays = DEFAULT_WEEKDAYS[dayCount];
  if (!weekdays) throw new RangeError(`dayCount must be one of ${DAY_COUNTS}, got ${dayCount}`);
  return [...weekdays];
}
