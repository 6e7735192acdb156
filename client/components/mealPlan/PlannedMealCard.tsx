import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { PlannedMealResponse } from '@/api/generated';
import { useMealActions } from '@/components/food/useMealActions';
import { Button, Card, Icon, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useErrorToast } from '@/hooks/useErrorToast';
import { joinClassNames } from '@/utils/joinClassNames';
import { sumEntryNutrients } from '@/utils/nutrients';

import { MacroLegend } from './MacroLegend';
import { SLOTS } from './planText';
import { RecipeSheet } from './RecipeSheet';

interface PlannedMealCardProps {
  meal: PlannedMealResponse;
  /** A future meal cannot be logged, and the next meal has the primary button. */
  status: 'logged' | 'next' | 'later' | 'future';
  isSwapping: boolean;
  isDisabled: boolean;
  onSwap: () => void;
}

export function PlannedMealCard(props: PlannedMealCardProps) {
  const { meal, status, isSwapping, isDisabled, onSwap } = props;
  const { logMeal } = useMealActions();
  const showError = useErrorToast();
  const [isRecipeVisible, setIsRecipeVisible] = useState(false);
  const [isLogging, setIsLogging] = useState(false);
  const isLogged = status === 'logged';
  const slot = SLOTS[meal.slot];
  const tone = TONES[isLogged ? 'accent' : slot.tone];

  function handleLog() {
    setIsLogging(true);
    void logMeal({ method: 'plan', recipe_name: meal.name, entries: meal.entries })
      .catch(showError)
      .finally(() => setIsLogging(false));
  }

  return (
    <Card role="group" aria-label={slot.label} className="gap-3">
      <Pressable
        role="button"
        accessibilityHint="Shows the recipe"
        onPress={() => setIsRecipeVisible(true)}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <View
          className={joinClassNames(
            'h-12 w-12 items-center justify-center rounded-control',
            tone.background,
          )}
        >
          <Icon name={isLogged ? 'checkmark' : slot.icon} size={24} color={tone.foreground} />
        </View>
        <View className="flex-1">
          <Text variant="captionStrong" color={isLogged ? 'accent' : 'muted'}>
            {slot.label} · {isLogged ? 'logged' : `${meal.minutes} min`}
          </Text>
          <Text role="heading" variant="heading">
            {meal.name}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Pressable>
      {!isLogged && (
        <>
          <MacroLegend nutrients={sumEntryNutrients(meal.entries)} />
          <View className="flex-row gap-2">
            <Button
              label="Swap"
              icon="swap-horizontal"
              variant="secondary"
              size="medium"
              className="flex-1"
              loading={isSwapping}
              disabled={isDisabled && !isSwapping}
              onPress={onSwap}
            />
            {status !== 'future' && (
              <Button
                label="Log"
                icon="checkmark"
                variant={status === 'next' ? 'primary' : 'secondary'}
                size="medium"
                className="flex-1"
                disabled={isDisabled || isLogging}
                onPress={handleLog}
              />
            )}
          </View>
        </>
      )}
      <RecipeSheet
        meal={meal}
        visible={isRecipeVisible}
        onClose={() => setIsRecipeVisible(false)}
      />
    </Card>
  );
}
