import { View } from 'react-native';

import type { MealEntry } from '@/api/generated';
import { Text } from '@/components/ui';
import { sumEntryNutrients } from '@/utils/nutrients';

import { DaySummaryCard } from './DaySummaryCard';
import { useDayNutrition } from './useDayNutrition';

/** The ring and bars of `date` as they will be once `entries` are logged. */
export function DayPreview({ date, entries }: { date: string; entries: MealEntry[] }) {
  const { meals, targets } = useDayNutrition(date);
  if (!targets) return null;
  const eaten = sumEntryNutrients([...meals.flatMap((meal) => meal.entries), ...entries]);

  return (
    <View className="gap-2">
      <Text role="heading" variant="captionStrong" color="muted" className="px-4 pt-2">
        Your day with this
      </Text>
      <DaySummaryCard eaten={eaten} targets={targets} />
    </View>
  );
}
