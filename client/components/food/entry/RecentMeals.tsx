import type { MealEntry } from '@/api/generated';
import { useRepeatableMeals } from '@/api/meals';
import { Icon, ListGroup, ListRow } from '@/components/ui';
import { formatKcal, getMealTitle, sumEntryNutrients } from '@/utils/nutrients';

import { formatMacros } from '../macros';

const MAX_MEAL_COUNT = 4;

/** Offers recent meals as the start of a new one. Renders nothing without any. */
export function RecentMeals({ onSelect }: { onSelect: (entries: MealEntry[]) => void }) {
  const meals = useRepeatableMeals().slice(0, MAX_MEAL_COUNT);
  if (meals.length === 0) return null;

  return (
    <ListGroup title="Or start from a recent meal">
      {meals.map(({ meal }) => {
        const total = sumEntryNutrients(meal.entries);
        return (
          <ListRow
            key={meal.id}
            title={getMealTitle(meal)}
            subtitle={`${formatKcal(total.kcal)} kcal · ${formatMacros(total)}`}
            trailing={<Icon name="add-circle" size={26} color="accent" />}
            onPress={() => onSelect(meal.entries)}
          />
        );
      })}
    </ListGroup>
  );
}
