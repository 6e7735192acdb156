import { Pressable, View } from 'react-native';

import type { MealEntry } from '@/api/generated';
import { Icon, IconButton, Text } from '@/components/ui';
import {
  computeEntryNutrients,
  findEntryError,
  formatEntryAmount,
  formatKcal,
} from '@/utils/nutrients';

import { formatMacros } from '../macros';
import { isNamedDifferently } from '../mealText';

interface ItemRowProps {
  entry: MealEntry;
  onPress: () => void;
  onRemove: () => void;
}

export function ItemRow({ entry, onPress, onRemove }: ItemRowProps) {
  const nutrients = computeEntryNutrients(entry);
  const isOverLimit = findEntryError(entry) !== null;

  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        accessibilityHint="Changes the food or the amount"
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {entry.name}
          </Text>
          {isNamedDifferently(entry) && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              For “{entry.source_text}”
            </Text>
          )}
          {nutrients ? (
            <Text variant="caption" color={isOverLimit ? 'danger' : 'muted'}>
              {formatEntryAmount(entry) ?? formatMacros(nutrients)}
            </Text>
          ) : (
            <Text variant="captionStrong" color="warning">
              Not recognised. Tap to find it.
            </Text>
          )}
        </View>
        {nutrients ? (
          <Text variant="value" color={isOverLimit ? 'danger' : 'text'} tabular>
            {formatKcal(nutrients.kcal)}
          </Text>
        ) : (
          <Icon name="help-circle" size={24} color="warning" />
        )}
      </Pressable>
      <IconButton
        icon="close"
        label={`Remove ${entry.name}`}
        variant="ghost"
        color="muted"
        onPress={onRemove}
      />
    </View>
  );
}
