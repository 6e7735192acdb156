import type { ProgressResponse, WeeklyPointResponse } from '@/api/generated';
import { addDaysToDate, DAYS_PER_WEEK } from '@/utils/dates';

import { createExercise } from './factories';

const WEEK_START = '2027-01-11';

/** One point a week, ending in the week of the fake clock. */
export function createWeeklyPoints(...values: number[]): WeeklyPointResponse[] {
  return values.map((value, index) => ({
    week_start: addDaysToDate(WEEK_START, (index + 1 - values.length) * DAYS_PER_WEEK),
    value,
  }));
}

/** Three sets of back squats this week, and no trends. */
export function createProgress(overrides: Partial<ProgressResponse> = {}): ProgressResponse {
  const exercises = [{ exercise_id: createExercise().id, set_count: 3, counted_set_count: 3 }];
  return {
    min_weekly_sets: 10,
    max_weekly_sets: 20,
    volume_weeks: [
      {
        week_start: WEEK_START,
        muscles: [{ muscle: 'quads', set_count: 3, exercises }],
        is_scaled_down: false,
      },
    ],
    trends: { bodyweight: [], lifts: [], recovery: [] },
    has_earlier_data: false,
    recovery: null,
    lift_bests: [],
    ...overrides,
  };
}
