import { View } from 'react-native';

import type { FoodResponse } from '@/api/generated';
import { Chip } from '@/components/ui';

import { createFoodItem, type MealInput } from '../editor/mealInput';

interface CandidatePickerProps {
  candidates: FoodResponse[];
  input: MealInput;
  onChange: (input: MealInput) => void;
}

/** The dish is the first item. Picking a candidate replaces it, and keeps the sides. */
export function CandidatePicker({ candidates, input, onChange }: CandidatePickerProps) {
  const selectedFood = candidates.find(({ id }) => id === input.items[0]?.entry.food_id);

  function selectFood(food: FoodResponse) {
    if (food === selectedFood) return;
    const sides = selectedFood ? input.items.slice(1) : input.items;
    onChange({ ...input, items: [createFoodItem(food), ...sides] });
  }

  return (
    <View role="radiogroup" aria-label="Dish" className="flex-row flex-wrap gap-x-2">
      {candidates.map((food) => (
        <Chip
          key={food.id}
          role="radio"
          label={food.name}
          selected={food === selectedFood}
          onPress={() => selectFood(food)}
        />
      ))}
    </View>
  );
}
