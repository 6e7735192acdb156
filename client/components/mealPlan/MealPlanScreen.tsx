import { useState } from 'react';

import { useStoredMealPlan } from '@/api/mealPlans';
import { useProfileQuery } from '@/api/profile';
import { useIsLocked } from '@/api/subscription';
import { useDayNutrition } from '@/components/food/useDayNutrition';
import { SubscriptionLock } from '@/components/subscription/SubscriptionLock';
import { Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { addDaysToDate, formatLongDate } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { isPlanOutdated, isPlanPermitted } from './planRules';
import { EmptyPlan, PlanError, PlanLoader, PlanSkeleton } from './PlanStates';
import { PlanView } from './PlanView';

const DAY_OPTIONS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];

export function MealPlanScreen() {
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDaysToDate(useToday(), dayOffset);
  const isLocked = useIsLocked();
  const header = (
    <ScreenHeader
      title="Meal plan"
      subtitle={formatLongDate(date)}
      navigation={{ type: 'back', onPress: goBack }}
    />
  );

  if (isLocked) {
    return (
      <Screen header={header}>
        <SubscriptionLock feature="mealPlans" />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <SegmentedControl
        label="Day"
        options={DAY_OPTIONS}
        value={dayOffset}
        onChange={setDayOffset}
      />
      <DayPlan
        key={date}
        date={date}
        isToday={dayOffset === 0}
        onShowTomorrow={() => setDayOffset(1)}
      />
    </Screen>
  );
}

interface DayPlanProps {
  date: string;
  isToday: boolean;
  onShowTomorrow: () => void;
}

function DayPlan({ date, isToday, onShowTomorrow }: DayPlanProps) {
  const { meals: loggedMeals, targets, error, refetch } = useDayNutrition(date);
  const profile = useProfileQuery().data;
  const plan = useStoredMealPlan(date);

  if (!targets || !profile) {
    return error ? <PlanError error={error} onRetry={() => void refetch()} /> : <PlanSkeleton />;
  }
  const day = { date, loggedMeals, targets, profile };
  if (!plan || !isPlanPermitted(plan, profile)) return <PlanLoader day={day} />;
  if (plan.meals.length > 0) return <PlanView plan={plan} day={day} isToday={isToday} />;
  if (isPlanOutdated(plan, day)) return <PlanLoader day={day} />;
  return <EmptyPlan plan={plan} day={day} onShowTomorrow={onShowTomorrow} />;
}
