import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { MealResponse } from '@/api/generated';
import { useMeal, useRecentMealsQuery } from '@/api/meals';
import { EmptyState, ErrorState, ListSkeleton, Screen, ScreenHeader } from '@/components/ui';
import { goBack } from '@/utils/goBack';

import { MealPhoto } from '../photo/MealPhoto';
import { PhotoMealForm } from '../photo/PhotoMealForm';
import { isPhotoDraft } from '../photo/usePhotoEstimate';
import { EditMealForm } from './EditMealForm';
import { createMealInput } from './mealInput';
import { MealTextField } from './MealTextField';

const CLOSE_BUTTON = { type: 'close', onPress: goBack } as const;

export function EditMealScreen({ mealId }: { mealId: string | undefined }) {
  const meal = useMeal(mealId);
  const { error, isFetching, refetch } = useRecentMealsQuery();
  // The form keeps the meal that it opened with, whatever a sync or a deletion does meanwhile.
  const [openedMeal, setOpenedMeal] = useState(meal);
  if (meal && !openedMeal) setOpenedMeal(meal);

  if (openedMeal && isPhotoDraft(openedMeal)) return <PhotoMealForm meal={openedMeal} />;
  if (openedMeal) return <TextMealForm meal={openedMeal} />;
  function renderPlaceholder() {
    if (isFetching) return <ListSkeleton label="Loading the meal" rowCount={3} />;
    if (error)
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    return (
      <EmptyState
        icon="restaurant-outline"
        title="We can’t find that meal"
        message="It may have been deleted. Older meals are on the Food tab, under their day."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Edit meal" navigation={CLOSE_BUTTON} />}>
      {renderPlaceholder()}
    </Screen>
  );
}

function TextMealForm({ meal }: { meal: MealResponse }) {
  const [initialInput] = useState(() => createMealInput(meal));

  return (
    <EditMealForm
      meal={meal}
      initialInput={initialInput}
      renderFields={({ input, onChange }) => (
        <>
          {meal.photo_storage_key && <MealPhoto storageKey={meal.photo_storage_key} />}
          <MealTextField input={input} onChange={onChange} />
        </>
      )}
    />
  );
}
