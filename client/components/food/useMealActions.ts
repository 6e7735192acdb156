import type { MealResponse } from '@/api/generated';
import { createMeal } from '@/api/meals';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useUndoToast } from '@/hooks/useUndoToast';

import type { MealContent } from './editor/mealInput';
import { describeLoggedMeal } from './mealText';

/** Each action confirms with an Undo toast, and rejects only if the phone's storage fails. */
export function useMealActions() {
  const { outbox, photoOutbox } = useAccount();
  const { clock, haptics } = useServices();
  const showUndoToast = useUndoToast();

  /** A refused photo is never uploaded, so it leaves the queue when its draft is settled. */
  async function dropRefusedPhoto(meal: MealResponse): Promise<MealResponse> {
    const photo = photoOutbox.queue.findItem(meal.photo_storage_key ?? '');
    if (!photo?.refusal) return meal;
    await photoOutbox.discardPhoto(photo.id);
    return { ...meal, photo_storage_key: null };
  }

  return {
    async logMeal(values: Parameters<typeof createMeal>[0]) {
      const meal = createMeal(values, clock.now());
      await outbox.saveMeal(meal);
      haptics.play('success');
      showUndoToast(describeLoggedMeal(meal), () => outbox.deleteMeal(meal));
    },

    /** Saves `changes` to `meal`, which confirms it if it is a draft. */
    async saveMeal(meal: MealResponse, changes: Partial<MealContent & { date: string }>) {
      const previousMeal = await dropRefusedPhoto(meal);
      const savedMeal: MealResponse = { ...previousMeal, ...changes, status: 'saved' };
      await outbox.saveMeal(savedMeal);
      haptics.play('success');
      showUndoToast(describeLoggedMeal(savedMeal), () => outbox.saveMeal(previousMeal));
    },

    async deleteMeal(meal: MealResponse) {
      const deletedMeal = await dropRefusedPhoto(meal);
      await outbox.deleteMeal(deletedMeal);
      haptics.play('impact');
      showUndoToast('Meal deleted', () => outbox.saveMeal(deletedMeal));
    },
  };
}
