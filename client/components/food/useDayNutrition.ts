import { useDayMeals } from '@/api/meals';
import { getTargetsOn, useNutritionTargetsQuery } from '@/api/nutritionTargets';
import { sumMealNutrients } from '@/utils/nutrients';

/** `targets` is null until both the targets and the meals of `date` are known. */
export function useDayNutrition(date: string) {
  const { meals, isComplete, ...mealsQuery } = useDayMeals(date);
  const targetsQuery = useNutritionTargetsQuery();

  return {
    meals,
    isComplete,
    eaten: sumMealNutrients(meals),
    targets: isComplete && targetsQuery.data ? getTargetsOn(targetsQuery.data, date) : null,
    error: mealsQuery.error ?? targetsQuery.error,
    async refetch() {
      const [targetsResult] = await Promise.all([targetsQuery.refetch(), mealsQuery.refetch()]);
      return targetsResult;
    },
  };
}
