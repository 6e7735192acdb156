import { getErrorMessage } from '@/api/errors';
import type { MealResponse } from '@/api/generated';
import { createMeal } from '@/api/meals';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

import { describeLoggedMeal } from './mealText';

/** Each action confirms with a toast, and rejects only if the phone's storage fails. */
export function useMealActions() {
  const { outbox, photoOutbox } = useAccount();
  const { clock, haptics } = useServices();
  const showToast = useToast();

  function showError(error: unknown) {
    showToast({ type: 'error', message: getErrorMessage(error) });
  }

  function showUndoToast(message: string, undo: () => Promise<unknown>) {
    showToast({ message, action: { label: 'Undo', onPress: () => void undo().catch(showError) } });
  }

  /** A refused photo is never uploaded, so it leaves the queue when its draft is settled. */
  async function dropRefusedPhoto(meal: MealResponse): Promise<MealResponse> {
    const photo = photoOutbox.queue.findItem(meal.photo_storage_key ?? '');
    if (!photo?.refusal) return meal;
    await photoOutbox.discardPhoto(photo.id);
    return { ...meal, photo_storage_key: null };
  }

  return {
    showError,

    async logMeal(values: Parameters<typeof createMeal>[0]) {
      const meal = createMeal(values, clock.now());
      await outbox.saveMeal(meal);
      haptics.play('success');
      showUndoToast(describeLoggedMeal(meal), () => outbox.deleteMeal(meal));
    },

    /** Saves the changes to `meal`, which confirms it if it is a draft. */
    async saveMeal(meal: MealResponse) {
      await outbox.saveMeal({ ...(await dropRefusedPhoto(meal)), status: 'saved' });
      haptics.play('success');
      showToast({ message: describeLoggedMeal(meal) });
    },

    async deleteMeal(meal: MealResponse) {
      const deletedMeal = await dropRefusedPhoto(meal);
      await outbox.deleteMeal(deletedMeal);
      haptics.play('impact');
      showUndoToast('Meal deleted', () => outbox.saveMeal(deletedMeal));
    },
  };
}
