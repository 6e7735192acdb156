import type { FoodResponse, MealResponse, RecentMealsResponse } from '@/api/generated';
import { createMeal } from '@/api/meals';
import { queryKeys } from '@/api/queryKeys';
import type { Account } from '@/auth/account';
import { createFoodItem } from '@/components/food/editor/mealInput';

import { FakeClock } from './fakeAdapters';
import { createRecentMeals } from './mealFactories';
import { createNutritionTargets } from './phaseFactories';

export function createFood(overrides: Partial<FoodResponse> = {}): FoodResponse {
  return {
    id: 'egg',
    kind: 'food',
    name: 'Egg',
    brand: null,
    barcode: null,
    kcal: 140,
    protein_g: 12,
    carbs_g: 2,
    fat_g: 10,
    portions: [{ label: 'large', grams: 50 }],
    usda_id: null,
    ...overrides,
  };
}

/** One serving has 150 kcal. */
export const OAT_BAR = createFood({
  id: 'gtin-00042563008123',
  kind: 'product',
  name: 'Oat bar',
  barcode: '00042563008123',
  kcal: 500,
  portions: [{ label: 'serving', grams: 30 }],
});

/** Returns a synced meal of the usual portion of `food`, eaten at the time of `FakeClock`. */
export function createFoodMeal(
  food: FoodResponse,
  overrides: Partial<MealResponse> = {},
): MealResponse {
  const entries = [createFoodItem(food).entry];
  return createMeal({ method: 'text', entries, revision: 1, ...overrides }, new FakeClock().now());
}

/** Caches `meals`, each also as a repeatable one, and a daily target of 2,600 kcal. */
export function cacheNutrition({ queryClient }: Account, meals: MealResponse[] = []): void {
  queryClient.setQueryData(queryKeys.nutritionTargets, createNutritionTargets());
  queryClient.setQueryData<RecentMealsResponse>(queryKeys.recentMeals, {
    ...createRecentMeals(meals),
    repeatable_meals: meals.map((meal) => ({ meal, log_count: 1 })),
  });
}
