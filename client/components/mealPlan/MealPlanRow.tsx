import { router } from 'expo-router';

import type { Nutrients } from '@/api/generated';
import { Card, ListRow } from '@/components/ui';
import { formatKcal } from '@/utils/nutrients';

// The server plans nothing for less.
const MIN_PLANNED_KCAL = 100;

function describeRow(eaten: Nutrients, targets: Nutrients) {
  const kcal = targets.kcal - eaten.kcal;
  if (kcal < MIN_PLANNED_KCAL) {
    return { title: 'Meal plan', subtitle: 'Today is covered. Get ahead on tomorrow.' };
  }
  const protein = Math.round(targets.protein_g - eaten.protein_g);
  return {
    title: eaten.kcal > 0 ? 'Plan the rest of today' : 'Plan today’s meals',
    subtitle: `Meals that fit ${formatKcal(kcal)} kcal${protein > 0 ? ` and ${protein} g protein` : ''}`,
  };
}

export function MealPlanRow({ eaten, targets }: { eaten: Nutrients; targets: Nutrients }) {
  return (
    <Card padded={false} className="py-1">
      <ListRow
        icon="sparkles"
        {...describeRow(eaten, targets)}
        onPress={() => router.push('/meal-plan')}
      />
    </Card>
  );
}
