import type { MealResponse } from '@/api/generated';

import { compareLogOrder } from './compareLogOrder';
import { getEditRevision, type OutboxItem, type OutboxMealItem } from './outboxItem';

export function getItemMeal(item: OutboxMealItem): MealResponse {
  const { is_deleted: _isDeleted, ...values } = item.data;
  return { id: item.id, revision: getEditRevision(item), ...values };
}

/** Returns `meals` with `items` of every date applied, oldest first. */
export function mergeMeals(meals: MealResponse[], items: readonly OutboxItem[]): MealResponse[] {
  const mealItems = items.filter((item) => item.entity === 'meal');
  if (mealItems.length === 0) return meals;

  const changedIds = new Set(mealItems.map(({ id }) => id));
  return [
    ...meals.filter(({ id }) => !changedIds.has(id)),
    ...mealItems.filter(({ data }) => !data.is_deleted).map(getItemMeal),
  ].sort(compareLogOrder);
}
