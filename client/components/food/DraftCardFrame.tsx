import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MealResponse } from '@/api/generated';
import { Badge, Button, Card, IconButton, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/utils/dates';
import { findEntryError } from '@/utils/nutrients';

import { openMealEditor } from './openMealEditor';
import { useMealActions } from './useMealActions';

interface DraftCardFrameProps {
  /** Confirm saves it as it is. */
  meal: MealResponse;
  children: ReactNode;
}

export function DraftCardFrame({ meal, children }: DraftCardFrameProps) {
  const { saveMeal, deleteMeal, showError } = useMealActions();
  const today = useToday();
  const canConfirm = meal.entries.length > 0 && !meal.entries.some(findEntryError);

  return (
    <Card highlighted className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Draft · {formatRelativeDate(meal.date, today)}
        </Text>
        <Badge tone="warning" label="Not counted yet" />
      </View>
      {children}
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="trash-outline"
          label="Discard draft"
          shape="square"
          onPress={() => void deleteMeal(meal).catch(showError)}
        />
        <Button
          label={canConfirm ? 'Edit' : 'Review'}
          variant={canConfirm ? 'secondary' : 'primary'}
          size="medium"
          className="flex-1"
          onPress={() => openMealEditor(meal.id)}
        />
        {canConfirm && (
          <Button
            label="Confirm"
            size="medium"
            className="flex-1"
            onPress={() => void saveMeal(meal).catch(showError)}
          />
        )}
      </View>
    </Card>
  );
}
