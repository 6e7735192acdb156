import { View } from 'react-native';

import type { PlannedMealResponse } from '@/api/generated';
import { Sheet, Text } from '@/components/ui';
import { sumEntryNutrients } from '@/utils/nutrients';

import { MacroLegend } from './MacroLegend';
import { formatAmount, SLOTS } from './planText';

interface RecipeSheetProps {
  meal: PlannedMealResponse;
  visible: boolean;
  onClose: () => void;
}

export function RecipeSheet({ meal, visible, onClose }: RecipeSheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={meal.name}
      subtitle={`${SLOTS[meal.slot].label} · ${meal.minutes} min · serves 1`}
    >
      <View className="gap-4">
        <MacroLegend nutrients={sumEntryNutrients(meal.entries)} />
        <View className="gap-2.5 rounded-control bg-inset p-4">
          {meal.entries.map((entry) => (
            <View key={entry.name} accessible className="flex-row gap-3">
              <Text className="flex-1">{entry.name}</Text>
              <Text variant="bodyStrong" tabular>
                {formatAmount(entry)}
              </Text>
            </View>
          ))}
        </View>
        <View className="gap-1">
          <Text role="heading" variant="heading">
            Method
          </Text>
          <Text>{meal.method}</Text>
        </View>
      </View>
    </Sheet>
  );
}
