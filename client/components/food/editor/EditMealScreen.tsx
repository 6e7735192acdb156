import { useEffect, useState } from 'react';

import type { MealResponse } from '@/api/generated';
import { useMeal, useRecentMealsQuery } from '@/api/meals';
import { UnsavedChangesDialog } from '@/components/settings/UnsavedChangesDialog';
import {
  Banner,
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useOutboxItems } from '@/sync/useOutboxState';
import { formatLongDate } from '@/utils/dates';
import { goBack } from '@/utils/goBack';

import { useMealActions } from '../useMealActions';
import { MealEditor } from './MealEditor';
import { createMealInput, type MealContent, type MealInput } from './mealInput';
import { MealTextField } from './MealTextField';

const CLOSE_BUTTON = { type: 'close', onPress: goBack } as const;

export function EditMealScreen({ mealId }: { mealId: string | undefined }) {
  const meal = useMeal(mealId);
  const { isFetching } = useRecentMealsQuery();
  // The form keeps the meal that it opened with, whatever a sync or a deletion does meanwhile.
  const [openedMeal, setOpenedMeal] = useState(meal);
  if (meal && !openedMeal) setOpenedMeal(meal);

  if (openedMeal) return <EditMealForm meal={openedMeal} />;
  return (
    <Screen header={<ScreenHeader title="Edit meal" navigation={CLOSE_BUTTON} />}>
      {isFetching ? (
        <ListSkeleton label="Loading the meal" rowCount={3} />
      ) : (
        <EmptyState
          icon="restaurant-outline"
          title="We can’t find that meal"
          message="It may have been deleted. Older meals are on the Food tab, under their day."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}

function EditMealForm({ meal }: { meal: MealResponse }) {
  const { saveMeal, deleteMeal, showError } = useMealActions();
  const [changedInput, setChangedInput] = useState<MealInput | null>(null);
  const [initialInput] = useState(() => createMealInput(meal));
  const [isClosing, setIsClosing] = useState(false);
  const problem = useOutboxItems().find(({ id }) => id === meal.id)?.problem;
  const input = changedInput ?? initialInput;
  const isDraft = meal.status === 'draft';

  // Navigates after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing]);

  async function handleSave(content: MealContent) {
    await saveMeal({ ...meal, ...content, text: content.text ?? meal.text });
    setIsClosing(true);
  }

  function handleDelete() {
    deleteMeal(meal).then(() => setIsClosing(true), showError);
  }

  return (
    <MealEditor
      header={
        <ScreenHeader
          title={isDraft ? 'Confirm meal' : 'Edit meal'}
          subtitle={formatLongDate(meal.date)}
          navigation={CLOSE_BUTTON}
          actions={
            <IconButton
              icon="trash-outline"
              label="Delete meal"
              color="danger"
              onPress={handleDelete}
            />
          }
        />
      }
      input={input}
      onChange={setChangedInput}
      saveLabel={isDraft ? 'Confirm' : 'Save'}
      onSave={handleSave}
    >
      {problem && <Banner tone="warning" title="Needs attention" message={problem.message} />}
      <MealTextField input={input} onChange={setChangedInput} />
      <UnsavedChangesDialog hasUnsavedChanges={changedInput !== null && !isClosing} />
    </MealEditor>
  );
}
