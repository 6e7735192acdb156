import { View } from 'react-native';

import { Text } from '@/components/ui';

import { FoodRow } from './FoodRow';
import { correctItem, type MealItem } from './mealInput';

const MAX_ALTERNATIVE_COUNT = 3;

interface AlternativesProps {
  item: MealItem;
  onSelect: (correctedItem: MealItem) => void;
}

/** The parser's other matches for `item`. Renders nothing without any. */
export function Alternatives({ item, onSelect }: AlternativesProps) {
  if (item.alternatives.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="captionStrong" color="muted" className="pt-1">
        Did you mean
      </Text>
      {item.alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map((alternative) => (
        <FoodRow
          key={alternative.food.id}
          item={alternative}
          onPress={() => onSelect(correctItem(item, alternative))}
        />
      ))}
    </View>
  );
}
