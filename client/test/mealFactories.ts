import type { MealEntry, MealResponse, RecentMealsResponse } from '@/api/generated';
import { createMeal } from '@/api/meals';

/** On the default day of `FakeClock`. */
export const MEAL_TIME = new Date('2027-01-13T08:00:00');

/** 200 kcal and 20 g protein. */
export function createMealEntry(overrides: Partial<MealEntry> = {}): MealEntry {
  return {
    name: 'Greek yogurt',
    food_id: 'greek-yogurt',
    barcode: null,
    grams: 200,
    quantity: 1,
    portion_label: null,
    nutrients_per_100g: { kcal: 100, protein_g: 10, carbs_g: 8, fat_g: 3 },
    fixed_nutrients: null,
    source_text: null,
    is_corrected: false,
    ...overrides,
  };
}

export function createTestMeal(overrides: Partial<MealResponse> = {}): MealResponse {
  return createMeal({ method: 'search', entries: [createMealEntry()], ...overrides }, MEAL_TIME);
}

export function createRecentMeals(meals: MealResponse[] = []): RecentMealsResponse {
  return { start_date: '2026-12-31', meals, repeatable_meals: [] };
}
