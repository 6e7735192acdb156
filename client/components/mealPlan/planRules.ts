import type {
  MealPlanResponse,
  MealResponse,
  Nutrients,
  PlannedMealResponse,
  ProfileResponse,
} from '@/api/generated';
import { zMealSlot } from '@/api/generated/zod.gen';
import type { StoredMealPlan } from '@/api/storedMealPlan';
import { sumEntryNutrients } from '@/utils/nutrients';

const MAX_DRIFT_KCAL = 100;

/** What a plan is made for. */
export interface PlanDay {
  date: string;
  loggedMeals: MealResponse[];
  targets: Nutrients;
  profile: ProfileResponse;
}

/** False if the user changed their diet or allergies after `plan` was made. */
export function isPlanPermitted(plan: MealPlanResponse, profile: ProfileResponse): boolean {
  return (
    plan.diet_type === profile.diet_type &&
    plan.allergies.length === profile.allergies.length &&
    profile.allergies.every((allergen) => plan.allergies.includes(allergen))
  );
}

export function isMealLogged(meal: PlannedMealResponse, day: PlanDay): boolean {
  return day.loggedMeals.some(({ recipe_name }) => recipe_name === meal.name);
}

/** Returns the total of the logged meals and of those `plannedMeals` that are still to eat. */
export function sumDay(plannedMeals: PlannedMealResponse[], day: PlanDay): Nutrients {
  const remainingMeals = plannedMeals.filter((meal) => !isMealLogged(meal, day));
  return sumEntryNutrients(
    [...day.loggedMeals, ...remainingMeals].flatMap(({ entries }) => entries),
  );
}

export function computeGapKcal(plannedMeals: PlannedMealResponse[], day: PlanDay): number {
  return day.targets.kcal - sumDay(plannedMeals, day).kcal;
}

/** True if other meals or a new target have moved the day since `plan` was made. */
export function isPlanOutdated(plan: StoredMealPlan, day: PlanDay): boolean {
  return Math.abs(computeGapKcal(plan.meals, day) - plan.gapKcal) > MAX_DRIFT_KCAL;
}

export function sortBySlot(meals: PlannedMealResponse[]): PlannedMealResponse[] {
  const slots = zMealSlot.options;
  return [...meals].sort((first, second) => slots.indexOf(first.slot) - slots.indexOf(second.slot));
}
