import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MealEntry, MealResponse } from '@/api/generated';
import { Badge, Button, Card, IconButton, Text } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/utils/dates';
import { findEntryError } from '@/utils/nutrients';

import { openMealEditor } from './openMealEditor';
import { useMealActions } from './useMealActions';

interface DraftCardFrameProps {
  meal: MealResponse;
  /** The entries that Confirm saves. Defaults to `meal.entries`. */
  entries?: MealEntry[];
  children: ReactNode;
}

export function DraftCardFrame({ meal, entries = meal.entries, children }: DraftCardFrameProps) {
  const { saveMeal, deleteMeal } = useMealActions();
  const showError = useErrorToast();
  const today = useToday();
  const canConfirm = entries.length > 0 && !entries.some(findEntryError);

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
            onPress={() => void saveMeal(meal, { entries }).catch(showError)}
          />
        )}
      </View>
    </Card>
  );
}
