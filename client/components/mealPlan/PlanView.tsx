import { router } from 'expo-router';

import type { PlannedMealResponse } from '@/api/generated';
import type { StoredMealPlan } from '@/api/storedMealPlan';
import { describeDiet } from '@/components/profile/DietFields';
import { Banner, Button, ListGroup, ListRow, OfflineBanner } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PlannedMealCard } from './PlannedMealCard';
import { isMealLogged, isPlanOutdated, sumDay, type PlanDay } from './planRules';
import { describeShortfall } from './planText';
import { PlanTotalsCard } from './PlanTotalsCard';
import { usePlanMutations } from './usePlanMutations';

interface PlanViewProps {
  plan: StoredMealPlan;
  day: PlanDay;
  isToday: boolean;
}

export function PlanView({ plan, day, isToday }: PlanViewProps) {
  const { create, swap } = usePlanMutations(day, plan);
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const total = sumDay(plan.meals, day);
  const isOutdated = isPlanOutdated(plan, day);
  const nextMeal = plan.meals.find((meal) => !isMealLogged(meal, day));
  const isBusy = create.isPending || swap.isPending;
  const { diet_type: dietType, allergies } = day.profile;

  function replacePlan() {
    if (!isBusy) create.mutate(undefined, { onError: showError });
  }

  function getStatus(meal: PlannedMealResponse) {
    if (!isToday) return 'future';
    if (isMealLogged(meal, day)) return 'logged';
    return meal === nextMeal ? 'next' : 'later';
  }

  return (
    <>
      <PlanTotalsCard
        total={total}
        targets={day.targets}
        eatenKcal={sumDay([], day).kcal}
        isOnTarget={!plan.shortfall && !isOutdated}
      />
      {!isOnline && (
        <OfflineBanner message="You’re offline. You can still read recipes and log meals. Swaps need a connection." />
      )}
      {isOutdated && nextMeal && (
        <Banner
          tone="warning"
          icon="refresh"
          title="Your day has changed"
          message="These meals no longer match what’s left."
          action={{ label: 'Update', onPress: replacePlan }}
        />
      )}
      {plan.shortfall && !isOutdated && (
        <Banner tone="warning" {...describeShortfall(plan.shortfall, total, day.targets)} />
      )}
      {plan.meals.map((meal) => (
        <PlannedMealCard
          key={meal.slot}
          meal={meal}
          status={getStatus(meal)}
          isSwapping={swap.isPending && swap.variables.slot === meal.slot}
          isDisabled={isBusy}
          onSwap={() => swap.mutate(meal, { onError: showError })}
        />
      ))}
      <Button
        label="New plan"
        icon="shuffle"
        variant="ghost"
        size="medium"
        loading={create.isPending}
        onPress={replacePlan}
      />
      <ListGroup
        footnote={allergies.length > 0 ? 'Brands differ, so check each label.' : undefined}
      >
        <ListRow
          icon="shield-checkmark-outline"
          title="Diet and allergies"
          subtitle={describeDiet(dietType, allergies)}
          onPress={() => router.push('/settings/diet')}
        />
      </ListGroup>
    </>
  );
}
