import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useDraftMeals } from '@/api/meals';
import { MealPlanRow } from '@/components/mealPlan/MealPlanRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { StatusHeading } from '@/components/today/StatusHeading';
import { Card, RetryBanner, RowSkeleton, Screen, ScreenHeader } from '@/components/ui';
import { WeighInButton } from '@/components/weighIns/WeighInButton';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';

import { DaySummaryCard, DaySummarySkeleton } from './DaySummaryCard';
import { DaySwitcher } from './DaySwitcher';
import { DraftMealCard } from './DraftMealCard';
import { EntryModeButtons } from './EntryModeButtons';
import { MealRow } from './MealRow';
import { MealShortcuts } from './MealShortcuts';
import { ProteinOffer } from './ProteinOffer';
import { useDayNutrition } from './useDayNutrition';

interface FoodScreenProps {
  /** An earlier day to show. Without it the screen shows today, also after midnight. */
  date: string | undefined;
  onDateChange: (date: string | undefined) => void;
}

export function FoodScreen({ date: earlierDate, onDateChange }: FoodScreenProps) {
  const today = useToday();
  const date = earlierDate ?? today;
  const { meals, isComplete, eaten, targets, error, refetch } = useDayNutrition(date);
  const drafts = useDraftMeals();
  const isEmpty = isComplete && meals.length === 0 && !drafts.some((draft) => draft.date === date);
  const refreshControl = usePullToRefresh(refetch);

  return (
    <Screen
      hasTabBar
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title="Food"
          actions={
            <>
              <WeighInButton isCompact />
              <DaySwitcher
                date={date}
                onChange={(newDate) => onDateChange(newDate === today ? undefined : newDate)}
              />
            </>
          }
        />
      }
    >
      <SyncBanner />
      {targets && (
        <DaySummaryCard eaten={eaten} targets={targets}>
          {date === today && <ProteinOffer targetGrams={targets.protein_g} />}
        </DaySummaryCard>
      )}
      {!targets && !error && <DaySummarySkeleton />}
      {!targets && error && (
        <RetryBanner
          title={isComplete ? 'Your targets didn’t load' : 'This day didn’t load'}
          message={`${getErrorMessage(error)} You can still log a meal.`}
          onRetry={() => void refetch()}
        />
      )}
      <EntryModeButtons date={date} />
      <MealShortcuts date={date} />
      {drafts.map((draft) => (
        <DraftMealCard key={draft.id} meal={draft} />
      ))}
      {meals.length > 0 && (
        <Card padded={false} className="py-2">
          <View role="group" aria-label="Meals">
            {meals.map((meal) => (
              <MealRow key={meal.id} meal={meal} />
            ))}
          </View>
        </Card>
      )}
      {isEmpty && <EmptyDayCard isToday={date === today} />}
      {!isComplete && !error && <MealsSkeleton />}
      {targets && date === today && <MealPlanRow eaten={eaten} targets={targets} />}
    </Screen>
  );
}

function MealsSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading your meals" className="gap-4">
      <RowSkeleton />
      <RowSkeleton />
    </Card>
  );
}

function EmptyDayCard({ isToday }: { isToday: boolean }) {
  return (
    <Card>
      <StatusHeading
        icon="restaurant"
        tone="accent"
        title={isToday ? 'Nothing logged yet' : 'Nothing logged'}
        message="Scan a pack, or say what you ate."
      />
    </Card>
  );
}
