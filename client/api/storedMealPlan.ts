import { z } from 'zod';

import type { MealPlanResponse } from './generated';
import { zMealPlanResponse } from './generated/zod.gen';

export interface StoredMealPlan extends MealPlanResponse {
  /** The target minus the day's total at the time of planning. A later difference outdates it. */
  gapKcal: number;
  /** The recipes that the user swapped out. */
  rejectedNames: string[];
}

export const zStoredMealPlans = z.array(
  zMealPlanResponse.extend({ gapKcal: z.number(), rejectedNames: z.array(z.string()) }),
);
