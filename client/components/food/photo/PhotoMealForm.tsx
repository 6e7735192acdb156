import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui';
import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { goBack } from '@/utils/goBack';

import { EditMealForm } from '../editor/EditMealForm';
import type { MealInput } from '../editor/mealInput';
import { MealTextField } from '../editor/MealTextField';
import { EstimatePanel } from './EstimatePanel';
import { MealPhoto } from './MealPhoto';
import { usePhotoEstimate, type PhotoMeal } from './usePhotoEstimate';

/** Retake deletes the draft, so it is not offered when that would discard the user's input. */
function hasTextOrSides({ text, items }: MealInput): boolean {
  return text.trim() !== '' || items.length > 1;
}

/** Confirms a photo's draft: from its candidates, or as text when there are none. */
export function PhotoMealForm({ meal }: { meal: PhotoMeal }) {
  const { outbox, photoOutbox } = useAccount();
  const showError = useErrorToast();
  const estimate = usePhotoEstimate(meal.photo_storage_key);
  const [isTyping, setIsTyping] = useState(false);
  const { status } = estimate;
  const needsText = status !== 'recognised' && status !== 'loading';

  async function discardDraft() {
    await outbox.deleteMeal(meal);
    await photoOutbox.discardPhoto(meal.photo_storage_key);
  }

  function openCamera() {
    router.replace({ pathname: '/meal', params: { mode: 'photo', date: meal.date } });
  }

  function renderAction(hasItems: boolean) {
    const props = { variant: 'ghost', size: 'medium' } as const;
    if (status === 'offline') {
      return <Button {...props} label="Finish later" icon="time-outline" onPress={goBack} />;
    }
    if (needsText || isTyping) return null;
    const label = hasItems ? 'Add sides' : 'Type it';
    return <Button {...props} label={label} icon="add" onPress={() => setIsTyping(true)} />;
  }

  return (
    <EditMealForm
      meal={meal}
      initialInput={{ text: '', items: status === 'recognised' ? estimate.preselectedItems : [] }}
      renderAction={({ items }) => renderAction(items.length > 0)}
      renderFields={({ input, onChange, closeForm }) => (
        <>
          <MealPhoto storageKey={meal.photo_storage_key}>
            {!hasTextOrSides(input) && (
              <Button
                label="Retake"
                icon="camera-outline"
                variant="overlay"
                size="small"
                className="absolute bottom-2 right-2"
                onPress={() => void discardDraft().then(() => closeForm(openCamera), showError)}
              />
            )}
          </MealPhoto>
          <EstimatePanel estimate={estimate} input={input} onChange={onChange} />
          {(needsText || isTyping) && (
            <MealTextField
              autoFocus={isTyping || status === 'unavailable' || status === 'unrecognised'}
              input={input}
              onChange={(newInput) => {
                // Keeps the field when an estimate arrives later.
                setIsTyping(true);
                onChange(newInput);
              }}
            />
          )}
        </>
      )}
    />
  );
}
