import { useMutation } from '@tanstack/react-query';

import {
  createMealPlan,
  swapPlannedMeal,
  type MealPlanResponse,
  type PlannedMealResponse,
} from '@/api/generated';
import { storeMealPlan } from '@/api/mealPlans';
import { queryKeys } from '@/api/queryKeys';
import type { StoredMealPlan } from '@/api/storedMealPlan';
import { useAccount } from '@/context/AccountContext';

import {
  computeGapKcal,
  isMealLogged,
  isPlanPermitted,
  sortBySlot,
  sumDay,
  type PlanDay,
} from './planRules';

const SEED_COUNT = 2 ** 31;
const MAX_REJECTED_NAME_COUNT = 100;

function createSeed(): number {
  return Math.floor(Math.random() * SEED_COUNT);
}

/** `plan` is the permitted plan of `day`, if there is one. */
export function usePlanMutations(day: PlanDay, plan?: StoredMealPlan) {
  const { apiClient: client, queryClient } = useAccount();
  const { meals = [], rejectedNames = [] } = plan ?? {};

  function storePlan(
    response: MealPlanResponse,
    keptMeals: PlannedMealResponse[],
    names: string[],
  ) {
    if (!isPlanPermitted(response, day.profile)) {
      // The profile changed on another device. The refetched profile starts a new plan.
      void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
      return;
    }
    const allMeals = sortBySlot([...keptMeals, ...response.meals]);
    storeMealPlan(queryClient, {
      ...response,
      meals: allMeals,
      gapKcal: computeGapKcal(allMeals, day),
      rejectedNames: names.slice(-MAX_REJECTED_NAME_COUNT),
    });
  }

  const create = useMutation({
    async mutationFn() {
      const loggedMeals = meals.filter((meal) => isMealLogged(meal, day));
      const body = {
        date: day.date,
        seed: createSeed(),
        eaten: sumDay([], day),
        kept_names: loggedMeals.map(({ name }) => name),
        logged_slots: loggedMeals.map(({ slot }) => slot),
      };
      storePlan((await createMealPlan({ client, body })).data, loggedMeals, []);
    },
  });

  const swap = useMutation({
    async mutationFn(meal: PlannedMealResponse) {
      const otherMeals = meals.filter(({ slot }) => slot !== meal.slot);
      const body = {
        date: day.date,
        seed: createSeed(),
        slot: meal.slot,
        eaten: sumDay(otherMeals, day),
        kept_names: meals.map(({ name }) => name),
        rejected_names: rejectedNames,
      };
      const { data } = await swapPlannedMeal({ client, body });
      storePlan(data, otherMeals, [...rejectedNames, meal.name]);
    },
  });

  return { create, swap };
}
