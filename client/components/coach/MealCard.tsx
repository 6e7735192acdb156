import { View } from 'react-native';

import type { MealCardResponse, MealEntry } from '@/api/generated';
import { useMeal } from '@/api/meals';
import { NutrientTotals } from '@/components/food/editor/NutrientTotals';
import { openMealEditor } from '@/components/food/openMealEditor';
import { Badge, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { mergeMealCard } from '@/sync/mergeLogCards';
import { useOutboxItems } from '@/sync/useOutboxState';
import {
  computeEntryNutrients,
  findEntryError,
  formatEntryAmount,
  formatKcal,
  sumEntryNutrients,
} from '@/utils/nutrients';

import { LogCard } from './LogCard';

export function MealCard({ card }: { card: MealCardResponse }) {
  const { outbox } = useAccount();
  const { meal, status } = mergeMealCard(card, useOutboxItems());
  // The editor cannot open a saved meal that is older than the cached days.
  const isEditable = useMeal(meal.id) !== undefined;

  return (
    <LogCard
      title="Meal"
      record={meal}
      status={status}
      saveLabel="Log meal"
      validationError={meal.entries.map(findEntryError).find((error) => error !== null)}
      onSave={() => outbox.saveMeal({ ...meal, status: 'saved' })}
      onDiscard={() => outbox.deleteMeal(meal)}
      onEdit={isEditable ? () => openMealEditor(meal.id) : undefined}
    >
      {meal.entries.map((entry, index) => (
        <EntryRow key={index} entry={entry} />
      ))}
      <View className="rounded-control bg-inset py-2">
        <NutrientTotals nutrients={sumEntryNutrients(meal.entries)} />
      </View>
    </LogCard>
  );
}

function EntryRow({ entry }: { entry: MealEntry }) {
  const nutrients = computeEntryNutrients(entry);
  const amount = formatEntryAmount(entry);

  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.name}
        </Text>
        {amount && (
          <Text variant="caption" color="muted">
            {amount}
          </Text>
        )}
      </View>
      {nutrients ? (
        <Text color="muted">{formatKcal(nutrients.kcal)} kcal</Text>
      ) : (
        <Badge label="No match" tone="warning" icon="help-circle-outline" />
      )}
    </View>
  );
}
