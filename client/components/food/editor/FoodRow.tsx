import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import {
  computeEntryNutrients,
  formatEntryAmount,
  formatGrams,
  formatKcal,
} from '@/utils/nutrients';

import type { MealItem } from './mealInput';

interface FoodRowProps {
  item: Omit<MealItem, 'alternatives'>;
  onPress: () => void;
}

/** A food on offer: a search result, or another match for a parsed item. */
export function FoodRow({ item: { entry, food }, onPress }: FoodRowProps) {
  const nutrients = computeEntryNutrients(entry);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-inset py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {food?.name ?? entry.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {[food?.brand, formatEntryAmount(entry)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {nutrients && (
        <View className="items-end">
          <Text variant="bodyStrong" tabular>
            {formatKcal(nutrients.kcal)} kcal
          </Text>
          <Text variant="caption" color="muted" tabular>
            {formatGrams(nutrients.protein_g)} protein
          </Text>
        </View>
      )}
    </Pressable>
  );
}
